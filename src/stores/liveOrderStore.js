import { create } from 'zustand';

/** @import { ConnectionState } from '../api/orderSocket' */
/** @import { WorkerLocation } from '../api/schema' */

/**
 * @typedef {object} LiveOrder
 * @property {ConnectionState} connectionState
 * @property {Record<string, WorkerLocation>} locationByWorkerId
 */

/** @type {LiveOrder} */
const INITIAL_LIVE_ORDER = { connectionState: 'connecting', locationByWorkerId: {} };

// Keyed by order id. Positions stay out of the query cache, where each would re-render the screen.
const useLiveOrderStore = create(() => ({}));

/**
 * @template Value
 * @param {string} orderId
 * @param {(liveOrder: LiveOrder) => Value} selectValue
 * @returns {Value}
 */
export function useLiveOrder(orderId, selectValue) {
  return useLiveOrderStore((state) => selectValue(state[orderId] ?? INITIAL_LIVE_ORDER));
}

/**
 * @param {string} orderId
 * @param {ConnectionState} connectionState
 * @returns {void}
 */
export function setConnectionState(orderId, connectionState) {
  updateLiveOrder(orderId, (liveOrder) => ({ ...liveOrder, connectionState }));
}

/**
 * @param {WorkerLocation} location
 * @returns {void}
 */
export function setWorkerLocation(location) {
  updateLiveOrder(location.orderId, (liveOrder) => ({
    ...liveOrder,
    locationByWorkerId: { ...liveOrder.locationByWorkerId, [location.workerId]: location },
  }));
}

/**
 * @param {string} orderId
 * @returns {void}
 */
export function deleteLiveOrder(orderId) {
  useLiveOrderStore.setState({ [orderId]: undefined });
}

function updateLiveOrder(orderId, applyChange) {
  useLiveOrderStore.setState((state) => ({
    [orderId]: applyChange(state[orderId] ?? INITIAL_LIVE_ORDER),
  }));
}
