import { ApiError } from '../errors.js';
import { isActiveStatus } from './orderStatus.js';

/** @import { Worker } from '../models/worker.js' */

/**
 * Checks that the workers are vetted, and are one driver and `moverCount` movers.
 * @param {Worker[]} workers
 * @param {number} moverCount
 * @returns {Worker[]} The crew, with the driver first.
 */
export function buildCrew(workers, moverCount) {
  const workerIds = workers.filter((worker) => !worker.vetted).map((worker) => worker.id);
  if (workerIds.length > 0) {
    throw new ApiError('worker_not_vetted', `Workers not vetted: ${workerIds.join(', ')}`, {
      workerIds,
    });
  }

  const drivers = workers.filter((worker) => worker.role === 'driver');
  const movers = workers.filter((worker) => worker.role === 'mover');
  if (drivers.length !== 1 || movers.length !== moverCount) {
    throw new ApiError(
      'crew_mismatch',
      `Expected 1 driver and ${moverCount} movers, received ${drivers.length} and ${movers.length}`,
    );
  }
  return [...drivers, ...movers];
}

/**
 * Returns an order's crew as the customer sees it: with positions, and with a phone number only for
 * the driver of an active order.
 * @param {{ status: string, crew: Worker[], locationsByWorkerId: object | null }} order
 * @returns {object[]}
 */
export function describeCrew({ status, crew, locationsByWorkerId }) {
  return crew.map((worker) => ({
    ...worker,
    phoneE164: worker.role === 'driver' && isActiveStatus(status) ? worker.phoneE164 : null,
    location: locationsByWorkerId?.[worker.id] ?? null,
  }));
}

/**
 * Returns the socket event that carries an order's current crew.
 * @param {import('../models/order.js').Order} order
 * @returns {object}
 */
export function createCrewEvent(order) {
  return { type: 'crew', orderId: order.id, crew: describeCrew(order), version: order.version };
}
