import { createRouteCollection, decodePolyline } from './geometry';

describe('decodePolyline', () => {
  it('decodes precision 5', () => {
    expect(decodePolyline('_p~iF~ps|U_ulLnnqC')).toEqual([
      { lat: 38.5, lon: -120.2 },
      { lat: 40.7, lon: -120.95 },
    ]);
  });
});

describe('createRouteCollection', () => {
  it.each([
    ['no route', null],
    ['a route of one point', '_p~iF~ps|U'],
  ])('is empty for %s', (_description, polyline) => {
    expect(createRouteCollection(polyline).features).toEqual([]);
  });
});
