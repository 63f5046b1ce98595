import { readFileSync } from 'node:fs';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';
import { polygonSmooth } from '@turf/polygon-smooth';
import { parse } from 'csv-parse/sync';
import { randomLcg, randomUniform } from 'd3-random';

import {
  getDistanceMeters,
  getLengthMeters,
  getSegments,
  movePosition,
  RIGHT_ANGLE,
} from './geometry.js';

/** @import { Position } from './geometry.js' */
/** @typedef {{ kind: string, name?: string, houses?: string, positions: Position[] }} Shape */

const MAX_JUNCTION_GAP_METERS = 60;
const MAX_BLOCK_PERIMETER_METERS = 1800;

const getRandomJitter = randomUniform.source(randomLcg(1))(-0.08, 0.08);
const shapes = parse(readFileSync(new URL('schematic.csv', import.meta.url)), {
  columns: true,
  comment: '#',
}).map(({ points, ...row }) => ({
  ...row,
  positions: points.split(' ').map((pair) => pair.split(':').map(Number)),
}));

export const urbanAreas = selectShapes('urban').map(createArea);
export const naturalAreas = selectShapes('park', 'water').map(createArea);
export const canals = selectShapes('canal');
export const mainRoads = joinRoads(selectShapes('major', 'street').map(roundCorners));

/**
 * @param {Shape[]} areas
 * @param {Position} position
 * @returns {Shape | undefined} The first of `areas` that contains `position`.
 */
export function findArea(areas, position) {
  return areas.find((area) => booleanPointInPolygon(position, area.polygon));
}

function selectShapes(...kinds) {
  return shapes.filter((shape) => kinds.includes(shape.kind));
}

function createArea(shape) {
  const ring = [...shape.positions, shape.positions[0]];
  // A small area fills a city block, so it keeps its straight edges.
  const positions = getLengthMeters(ring) < MAX_BLOCK_PERIMETER_METERS ? ring : smoothOutline(ring);
  const xs = positions.map(([x]) => x);
  const ys = positions.map(([, y]) => y);
  const bbox = [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  return { ...shape, positions, polygon: polygon([positions], {}, { bbox }) };
}

function smoothOutline(ring) {
  const positions = getSegments(ring).flatMap(({ start, angle, lengthMeters }) =>
    [0, 1 / 3, 2 / 3].map((ratio) => {
      const jitterMeters = ratio === 0 ? 0 : getRandomJitter() * lengthMeters;
      const position = movePosition(start, angle, lengthMeters * ratio);
      return movePosition(position, angle + RIGHT_ANGLE, jitterMeters);
    }),
  );
  const { features } = polygonSmooth(polygon([[...positions, positions[0]]]), { iterations: 3 });
  return features[0].geometry.coordinates[0];
}

function roundCorners(road) {
  return { ...road, positions: cutCorners(cutCorners(road.positions, 120), 40) };
}

function cutCorners(positions, maxCutMeters) {
  const cuts = getSegments(positions).flatMap(({ start, end, angle, lengthMeters }) => {
    const cutMeters = Math.min(lengthMeters / 4, maxCutMeters);
    return [movePosition(start, angle, cutMeters), movePosition(end, angle, -cutMeters)];
  });
  return [positions[0], ...cuts.slice(1, -1), positions.at(-1)];
}

/** Moves each road's ends onto the roads listed before it, so that junctions need not be exact. */
function joinRoads(roads) {
  const segments = [];
  return roads.map((road) => {
    const positions = road.positions
      .with(0, snapToSegments(road.positions[0], segments))
      .with(-1, snapToSegments(road.positions.at(-1), segments));
    segments.push(...getSegments(positions));
    return { ...road, positions };
  });
}

function snapToSegments(position, segments) {
  const [nearest] = segments
    .map((segment) => projectOntoSegment(position, segment))
    .filter((candidate) => getDistanceMeters(position, candidate) < MAX_JUNCTION_GAP_METERS)
    .sort(
      (first, second) => getDistanceMeters(position, first) - getDistanceMeters(position, second),
    );
  return nearest ?? position;
}

function projectOntoSegment([x, y], { start, angle, lengthMeters }) {
  const offsetMeters = (x - start[0]) * Math.cos(angle) + (y - start[1]) * Math.sin(angle);
  return movePosition(start, angle, Math.min(Math.max(offsetMeters, 0), lengthMeters));
}
