import { createOrder, DROPOFF, PICKUP } from '../testing/fixtures';
import { matchesOrderRequest } from './orderMatch';

const REQUEST = {
  pickup: PICKUP,
  dropoffs: [DROPOFF],
  vehicleClass: 'medium',
  moverCount: 2,
  comment: '',
  cargoItems: [],
};

it.each([
  ['another price', { expectedEstimateRub: 3600 }],
  ['empty address details', { pickup: { ...PICKUP, details: { floor: undefined } } }],
])('matches a request with %s', (_description, changes) => {
  expect(matchesOrderRequest(createOrder(), { ...REQUEST, ...changes })).toBe(true);
});

it.each([
  ['class', { vehicleClass: 'large' }],
  ['mover count', { moverCount: 3 }],
  ['time', { scheduledAt: '2027-01-10T07:00:00.000Z' }],
  ['comment', { comment: 'Ring twice' }],
  ['pickup point', { pickup: { ...PICKUP, lat: 55.795 } }],
  ['floor', { pickup: { ...PICKUP, details: { floor: '3' } } }],
  ['drop-off count', { dropoffs: [DROPOFF, PICKUP] }],
  ['cargo', { cargoItems: [{ itemId: 'box', name: 'Коробка', count: 1 }] }],
])('does not match a request with another %s', (_description, changes) => {
  expect(matchesOrderRequest(createOrder(), { ...REQUEST, ...changes })).toBe(false);
});
