import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import polyline from '@mapbox/polyline';
import { beforeAll, describe, expect, it } from 'vitest';
import { createValhallaEngine } from '../../src/gateways/valhallaEngine.js';
import { startHttpStub } from '../support/httpStub.js';
import { buildValhallaActor, createRouteHandler } from './valhallaService.js';

const MAP_PATH = join(import.meta.dirname, 'fixtures/roads.opl');
const NODE_1 = { lat: 55.8, lon: 49.1 };
const NODE_2 = { lat: 55.8, lon: 49.12 };
const NODE_6 = { lat: 55.81, lon: 49.12 };
const NODE_11 = { lat: 55.799, lon: 49.1 };
const NODE_12 = { lat: 55.799, lon: 49.12 };
const NODE_13 = { lat: 55.799, lon: 49.14 };
const NODE_14 = { lat: 55.799, lon: 49.16 };

let actor;

beforeAll(async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'kuzovok-valhalla-'));
  actor = await buildValhallaActor(MAP_PATH, outputDirectory);
  return () => rm(outputDirectory, { recursive: true });
});

async function findRoute(points) {
  const { url } = await startHttpStub(createRouteHandler(actor));
  return createValhallaEngine({ url, timeoutMs: 30_000 }).findRoute(points);
}

describe('Valhalla engine against Valhalla', () => {
  it.each([
    ['ignores a ban on heavy trucks', NODE_11, NODE_12, 1470],
    ['avoids a 2.5 m underpass', NODE_12, NODE_13, 3700],
    ['avoids a 2 t bridge', NODE_13, NODE_14, 3700],
  ])('%s', async (title, origin, destination, expectedMeters) => {
    const route = await findRoute([origin, destination]);

    expect(route.distanceMeters).toBeCloseTo(expectedMeters, -2);
  });

  it('applies the traffic factor to a 75 s drive', async () => {
    const route = await findRoute([NODE_1, NODE_2]);

    expect(route.durationSeconds).toBe(120);
  });

  it('draws the route through every stop in order', async () => {
    const route = await findRoute([NODE_1, NODE_2, NODE_6]);

    const points = polyline.decode(route.polyline).map(([lat, lon]) => ({ lat, lon }));
    expect(points).toEqual([NODE_1, NODE_2, NODE_2, NODE_6]);
  });

  it('accepts a pickup and five drop-offs', async () => {
    const route = await findRoute([NODE_1, NODE_2, NODE_1, NODE_2, NODE_1, NODE_2]);

    expect(route.distanceMeters).toBeCloseTo(6250, -2);
  });

  it('finds no route to a point 3 km from the nearest road', async () => {
    expect(await findRoute([NODE_1, { lat: 55.773, lon: 49.12 }])).toBeNull();
  });

  it('finds no route to an unconnected road', async () => {
    expect(await findRoute([NODE_1, { lat: 55.81, lon: 49.21 }])).toBeNull();
  });
});
