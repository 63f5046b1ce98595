import RBush from 'rbush';

import { findIntersection, getDistanceMeters, getSegments } from './geometry.js';

/** @import { Position, Segment } from './geometry.js' */
/** @import { Shape } from './schematic.js' */

/**
 * Creates a spatial index of the outlines of `shapes`. Crossings are sorted nearest first.
 * @param {Shape[]} shapes
 * @returns {{
 *   addShape: (shape: Shape) => void,
 *   findCrossings: (segment: Segment) => { position: Position, distanceMeters: number, shape: Shape }[],
 * }}
 */
export function createSegmentIndex(shapes) {
  const tree = new RBush();

  function addShape(shape) {
    for (const segment of getSegments(shape.positions)) {
      tree.insert(Object.assign(getBoundingBox(segment), { segment, shape }));
    }
  }

  function findCrossings(segment) {
    const crossings = [];
    for (const entry of tree.search(getBoundingBox(segment))) {
      const position = findIntersection(segment, entry.segment);
      if (position) {
        const distanceMeters = getDistanceMeters(segment.start, position);
        crossings.push({ position, distanceMeters, shape: entry.shape });
      }
    }
    return crossings.sort((first, second) => first.distanceMeters - second.distanceMeters);
  }

  shapes.forEach(addShape);
  return { addShape, findCrossings };
}

function getBoundingBox({ start, end }) {
  return {
    minX: Math.min(start[0], end[0]) - 1,
    minY: Math.min(start[1], end[1]) - 1,
    maxX: Math.max(start[0], end[0]) + 1,
    maxY: Math.max(start[1], end[1]) + 1,
  };
}
