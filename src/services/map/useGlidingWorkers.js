import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { GLIDE_DURATION_MS } from './mapProps';

/** @import { Worker } from './mapProps' */

/**
 * Returns `workers` at the points where they are drawn now: each one glides to its latest point.
 * @param {Worker[]} workers
 * @returns {Worker[]}
 */
export function useGlidingWorkers(workers) {
  const isMotionReduced = useReducedMotion();
  const [drawnWorkers, setDrawnWorkers] = useState(workers);
  const getDrawnWorkers = useEffectEvent(() => drawnWorkers);

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const startWorkers = getDrawnWorkers();
    const startTimeMs = Date.now();
    const hasMoved = workers.some((worker) => {
      const start = findStartPoint(startWorkers, worker);
      return start.lat !== worker.lat || start.lon !== worker.lon;
    });
    let frameId = requestAnimationFrame(drawFrame);

    function drawFrame() {
      const progress = hasMoved ? (Date.now() - startTimeMs) / GLIDE_DURATION_MS : 1;
      if (progress >= 1) {
        setDrawnWorkers(workers);
        return;
      }
      setDrawnWorkers(interpolateWorkers(startWorkers, workers, progress));
      frameId = requestAnimationFrame(drawFrame);
    }

    return () => cancelAnimationFrame(frameId);
  }, [workers, isMotionReduced]);

  return isMotionReduced ? workers : drawnWorkers;
}

function findStartPoint(startWorkers, worker) {
  return startWorkers.find(({ id }) => id === worker.id) ?? worker;
}

function interpolateWorkers(startWorkers, endWorkers, progress) {
  return endWorkers.map((worker) => {
    const start = findStartPoint(startWorkers, worker);
    return {
      ...worker,
      lat: start.lat + (worker.lat - start.lat) * progress,
      lon: start.lon + (worker.lon - start.lon) * progress,
    };
  });
}
