import { findCityAtPoint } from './cityDetection';

// The suburbs of these two cities overlap.
const CITIES = [
  { id: 'samara', centerLat: 53.199, centerLon: 50.114, bbox: [49.75, 53.09, 50.39, 53.55] },
  { id: 'tolyatti', centerLat: 53.515, centerLon: 49.408, bbox: [49.19, 53.45, 49.78, 53.6] },
].map((city) => ({ ...city, suburbRadiusKm: 50 }));

it.each([
  ['in the centre of Samara', { lat: 53.2, lon: 50.11 }, 'samara'],
  ['in Samara, but nearer to the centre of Tolyatti', { lat: 53.5, lon: 49.8 }, 'samara'],
  ['in the suburbs of both, nearer to Tolyatti', { lat: 53.4, lon: 49.5 }, 'tolyatti'],
  ['beyond all suburbs', { lat: 52, lon: 48 }, undefined],
])('resolves a point %s', (_description, point, expectedCityId) => {
  expect(findCityAtPoint(CITIES, point)?.id).toBe(expectedCityId);
});
