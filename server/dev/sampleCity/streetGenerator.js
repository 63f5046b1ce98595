import { randomLcg } from 'd3-random';

import { getLengthMeters, locateAlongLine, movePosition, RIGHT_ANGLE } from './geometry.js';
import { canals, findArea, mainRoads, naturalAreas, urbanAreas } from './schematic.js';
import { createSegmentIndex } from './segmentIndex.js';

/** @import { Shape } from './schematic.js' */

const RANDOM_SEED = 7;
const MAX_STEP_COUNT = 7;
const MIN_STREET_LENGTH_METERS = 60;
const BARRIER_MARGIN_METERS = 25;
const CROSSROADS_PROBABILITY = 0.55;
const CURVE_PROBABILITY = 0.25;
const LAWN_PROBABILITY = 0.22;
const DRIVEWAY_RADIUS_METERS = 7000;
const BARRIERS = new Set([...naturalAreas, ...canals]);

/**
 * Fills the urban areas with minor streets. Each road sprouts streets at right angles, which sprout
 * their own, so every street is connected and a district follows the direction of its main road.
 * @returns {{ minorStreets: Shape[], driveways: Shape[], lawns: Shape[] }}
 */
export function generateStreets() {
  const context = {
    index: createSegmentIndex([...mainRoads, ...BARRIERS]),
    getRandom: randomLcg(RANDOM_SEED),
  };
  const roads = [...mainRoads];
  // The loop also visits the streets that it appends.
  for (const road of roads) {
    for (const branch of listBranches(road, context)) {
      const street = { kind: 'minor', positions: traceStreet(branch, context) };
      if (getLengthMeters(street.positions) >= MIN_STREET_LENGTH_METERS) {
        context.index.addShape(street);
        roads.push(street);
      }
    }
  }
  return { minorStreets: roads.slice(mainRoads.length), ...fillBlocks(roads, context) };
}

function getBlockSizeMeters(position) {
  return Math.min(130 + (Math.hypot(...position) / 650) ** 2, 320);
}

function listBranches(road, { getRandom }) {
  const branches = [];
  const lengthMeters = getLengthMeters(road.positions);
  let offsetMeters = getBlockSizeMeters(road.positions[0]) * (0.5 + getRandom() / 2);
  while (offsetMeters < lengthMeters) {
    const { position, angle } = locateAlongLine(road.positions, offsetMeters);
    if (findArea(urbanAreas, position) && !findArea(naturalAreas, position)) {
      branches.push({ position, angle: angle + RIGHT_ANGLE });
      branches.push({ position, angle: angle - RIGHT_ANGLE });
    }
    offsetMeters += getBlockSizeMeters(position) * (0.7 + getRandom());
  }
  return branches;
}

function castRay(index, position, angle, lengthMeters) {
  const start = movePosition(position, angle, 1);
  return index.findCrossings({ start, end: movePosition(start, angle, lengthMeters) })[0];
}

/** Extends a street block by block, until it ends at a road, a barrier or a parallel street. */
function traceStreet(branch, { index, getRandom }) {
  const blockMeters = getBlockSizeMeters(branch.position);
  const turnAngle = getRandom() < CURVE_PROBABILITY ? (getRandom() - 0.5) / 2 : 0;
  const positions = [branch.position];
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex += 1) {
    const start = positions.at(-1);
    const angle = branch.angle + turnAngle * stepIndex;
    const hit = castRay(index, start, angle, blockMeters * 1.6);
    const stepMeters = hit?.distanceMeters ?? blockMeters;
    const midpoint = movePosition(start, angle, stepMeters / 2);
    if (!hasClearance(index, midpoint, angle, blockMeters * 0.55)) {
      break;
    }
    if (BARRIERS.has(hit?.shape)) {
      if (stepMeters > 2 * BARRIER_MARGIN_METERS) {
        positions.push(movePosition(start, angle, stepMeters - BARRIER_MARGIN_METERS));
      }
      break;
    }
    positions.push(hit?.position ?? movePosition(start, angle, stepMeters));
    if (hit && getRandom() > CROSSROADS_PROBABILITY) {
      break;
    }
  }
  return positions;
}

function hasClearance(index, position, angle, clearanceMeters) {
  const start = movePosition(position, angle - RIGHT_ANGLE, clearanceMeters);
  return !castRay(index, start, angle + RIGHT_ANGLE, 2 * clearanceMeters);
}

function fillBlocks(roads, context) {
  const { index, getRandom } = context;
  const driveways = [];
  const lawns = [];
  // Most candidates do not fit their block, so each road is tried three times.
  const branches = [...roads, ...roads, ...roads].flatMap((road) => listBranches(road, context));
  for (const { position, angle } of branches) {
    const blockMeters = getBlockSizeMeters(position);
    const depthMeters = blockMeters * (0.25 + getRandom() * 0.4);
    const widthMeters = blockMeters * (0.2 + getRandom() * 0.5);
    const sideAngle = angle + (getRandom() < 0.5 ? RIGHT_ANGLE : -RIGHT_ANGLE);
    const corner = movePosition(position, angle, depthMeters);
    if (
      castRay(index, position, angle, depthMeters + 20) ||
      !hasClearance(index, corner, angle, widthMeters + 10)
    ) {
      continue;
    }
    const positions = [position, corner, movePosition(corner, sideAngle, widthMeters)];
    if (getRandom() < LAWN_PROBABILITY) {
      positions.push(movePosition(position, sideAngle, widthMeters), position);
      lawns.push({ kind: 'park', positions });
      index.addShape(lawns.at(-1));
    } else if (Math.hypot(...position) < DRIVEWAY_RADIUS_METERS) {
      driveways.push({ kind: 'driveway', positions });
      index.addShape(driveways.at(-1));
    }
  }
  return { driveways, lawns };
}
