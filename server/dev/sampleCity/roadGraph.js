import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { getDistanceMeters, getSegments, movePosition } from './geometry.js';
import { createSegmentIndex } from './segmentIndex.js';

/** @import { Position } from './geometry.js' */
/** @import { Shape } from './schematic.js' */

// A route prefers main roads: a meter of any other road costs more.
const COST_PER_METER = { major: 1, street: 1.25, minor: 2 };
// Roads with houses have nodes between junctions too, so that a route starts in front of its house.
const NODE_SPACING_METERS = 30;

/**
 * @param {Shape[]} roads
 * @returns {{ findPath: (start: Position, end: Position) => Position[] }} A path runs straight from
 *   `start` to the nearest node, along the roads, and straight to `end`.
 */
export function createRoadGraph(roads) {
  const graph = createGraph();
  const index = createSegmentIndex(roads);
  for (const road of roads) {
    for (const { start, end, lengthMeters } of getSegments(listNodePositions(road, index))) {
      const startNode = graph.addNode(getNodeId(start), start);
      const endNode = graph.addNode(getNodeId(end), end);
      graph.addLink(startNode.id, endNode.id, lengthMeters * COST_PER_METER[road.kind]);
    }
  }
  const pathFinder = aStar(graph, {
    distance: (_startNode, _endNode, link) => link.data,
    heuristic: (startNode, endNode) => getDistanceMeters(startNode.data, endNode.data),
  });

  function findPath(start, end) {
    const nodes = pathFinder.find(findNearestNodeId(graph, start), findNearestNodeId(graph, end));
    // ngraph.path lists the nodes from the end to the start.
    return [start, ...nodes.map((node) => node.data).reverse(), end];
  }

  return { findPath };
}

function listNodePositions(road, index) {
  return getSegments(road.positions).flatMap((segment) => {
    const { start, end, angle, lengthMeters } = segment;
    const positions = [start, end, ...index.findCrossings(segment).map(({ position }) => position)];
    if (road.houses) {
      for (let meters = 0; meters < lengthMeters; meters += NODE_SPACING_METERS) {
        positions.push(movePosition(start, angle, meters));
      }
    }
    return positions.sort(
      (first, second) => getDistanceMeters(start, first) - getDistanceMeters(start, second),
    );
  });
}

function getNodeId([x, y]) {
  return `${Math.round(x)}:${Math.round(y)}`;
}

function findNearestNodeId(graph, position) {
  let nearest = { distanceMeters: Infinity };
  graph.forEachNode((node) => {
    const distanceMeters = getDistanceMeters(position, node.data);
    if (distanceMeters < nearest.distanceMeters) {
      nearest = { id: node.id, distanceMeters };
    }
  });
  return nearest.id;
}
