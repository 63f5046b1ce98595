import * as fc from 'fast-check';

import { calculateViewport, getVisibleCenter } from './viewport';

const SIZE = { width: 408, height: 800 };
const NO_PADDING = { top: 0, bottom: 0 };
const SHEET_PADDING = { top: 100, bottom: 400 };
const KAZAN = { lat: 55.782, lon: 49.124 };

describe('calculateViewport', () => {
  it.each([
    [undefined, 14],
    [16, 16],
  ])('shows a single point with zoom %s at zoom %s', (zoom, expectedZoom) => {
    expect(calculateViewport({ points: [KAZAN], zoom }, NO_PADDING, SIZE).zoom).toBe(expectedZoom);
  });

  it('centres the view south of a point, which lifts the point above the sheet', () => {
    const { center } = calculateViewport({ points: [KAZAN] }, SHEET_PADDING, SIZE);

    expect(center).toEqual({ lat: expect.closeTo(55.7784, 4), lon: expect.closeTo(49.124, 4) });
  });

  it('fits a wide route between the side margins', () => {
    const points = [
      { lat: 0, lon: 0 },
      { lat: 0, lon: 45 },
    ];

    expect(calculateViewport({ points }, NO_PADDING, SIZE).zoom).toBe(2);
  });

  it('fits a tall route inside the padding and the label margins', () => {
    const points = [KAZAN, { ...KAZAN, lat: 55.819 }];

    expect(calculateViewport({ points }, SHEET_PADDING, SIZE).zoom).toBeCloseTo(11, 1);
  });

  it('limits the zoom when the points coincide', () => {
    expect(calculateViewport({ points: [KAZAN, KAZAN] }, NO_PADDING, SIZE).zoom).toBe(15);
  });

  it('keeps a finite zoom when the sheet covers the whole map', () => {
    const points = [KAZAN, { ...KAZAN, lat: 55.819 }];

    expect(calculateViewport({ points }, { top: 100, bottom: 800 }, SIZE).zoom).toBeCloseTo(8.7, 1);
  });
});

describe('getVisibleCenter', () => {
  it('returns the point that the viewport was calculated for', async () => {
    const points = fc.record({
      lat: fc.double({ min: 40, max: 70, noNaN: true }),
      lon: fc.double({ min: 20, max: 170, noNaN: true }),
    });
    const paddings = fc.record({ top: fc.nat(200), bottom: fc.nat(600) });

    await fc.assert(
      fc.property(points, paddings, (point, padding) => {
        const viewport = calculateViewport({ points: [point] }, padding, SIZE);

        expect(getVisibleCenter(viewport, padding)).toMatchObject({
          lat: expect.closeTo(point.lat, 8),
          lon: expect.closeTo(point.lon, 8),
        });
      }),
      { seed: 1 },
    );
  });
});
