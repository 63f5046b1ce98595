import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { createValhallaEngine } from '../../src/gateways/valhallaEngine.js';
import { startHttpStub, startUnresponsiveStub } from '../support/httpStub.js';

const PICKUP = [55.79, 49.12];
const FIRST_DROPOFF = [55.8, 49.11];
const SECOND_DROPOFF = [55.82, 49.13];
const POINTS = [PICKUP, FIRST_DROPOFF, SECOND_DROPOFF].map(([lat, lon]) => ({ lat, lon }));
const TRIP = {
  summary: { time: 600.2, length: 5.432 },
  legs: [
    { shape: polyline.encode([PICKUP, FIRST_DROPOFF], 6) },
    { shape: polyline.encode([FIRST_DROPOFF, SECOND_DROPOFF], 6) },
  ],
};

async function createEngine(responseBody, status = 200) {
  const { url, requests } = await startHttpStub((request, response) =>
    response.status(status).send(responseBody),
  );
  return { engine: createValhallaEngine({ url, timeoutMs: 10_000 }), requests };
}

describe('Valhalla engine', () => {
  it('sends only the coordinates of an address', async () => {
    const { engine, requests } = await createEngine({ trip: TRIP });

    await engine.findRoute([{ ...POINTS[0], text: 'улица Пушкина, 52' }, POINTS[1]]);

    expect(requests[0].body.locations).toEqual([
      { lat: 55.79, lon: 49.12, search_cutoff: 1000 },
      { lat: 55.8, lon: 49.11, search_cutoff: 1000 },
    ]);
  });

  it('multiplies the driving time by the traffic factor', async () => {
    const { engine } = await createEngine({ trip: TRIP });

    expect(await engine.findRoute(POINTS)).toMatchObject({ durationSeconds: 960 });
  });

  it('converts the length to meters', async () => {
    const { engine } = await createEngine({ trip: TRIP });

    expect(await engine.findRoute(POINTS)).toMatchObject({ distanceMeters: 5432 });
  });

  it('joins the legs into one polyline of precision 5', async () => {
    const { engine } = await createEngine({ trip: TRIP });

    const route = await engine.findRoute(POINTS);

    const expectedCoordinates = [PICKUP, FIRST_DROPOFF, FIRST_DROPOFF, SECOND_DROPOFF];
    expect(polyline.decode(route.polyline, 5)).toEqual(expectedCoordinates);
  });

  it.each([170, 171, 442])('finds no route on error_code %i', async (errorCode) => {
    const { engine } = await createEngine({ error_code: errorCode }, 400);

    expect(await engine.findRoute(POINTS)).toBeNull();
  });

  it.each([
    [503, { error_code: 102 }, 'status 503, error_code 102'],
    [502, '<h1>Bad Gateway</h1>', 'status 502, error_code absent'],
  ])('rejects on status %i', async (status, responseBody, expectedMessage) => {
    const { engine } = await createEngine(responseBody, status);

    await expect(engine.findRoute(POINTS)).rejects.toThrow(expectedMessage);
  });

  it('rejects after timeoutMs', async () => {
    const { url } = await startUnresponsiveStub();
    const engine = createValhallaEngine({ url, timeoutMs: 50 });

    await expect(engine.findRoute(POINTS)).rejects.toThrow('no response within 50 ms');
  });
});
