import { randomUUID } from 'expo-crypto';

import { getServerTime } from '../api/serverClock';
import { getStops } from '../domain/stops';
import { createPersistedStore } from './persistedStore';

/** @import { AddressDetails, Order } from '../api/schema' */

/**
 * @typedef {object} Stop
 * @property {string} text
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} [inServiceArea]
 * @property {AddressDetails} [details]
 */

/**
 * The order that the customer is filling in. A `stopIndex` of 0 is the pickup.
 * @typedef {object} Draft
 * @property {Stop | null} pickup
 * @property {Stop[]} dropoffs
 * @property {Order['vehicleClass']} vehicleClass
 * @property {number} moverCount
 * @property {Order['mode']} mode
 * @property {string | null} scheduledLocalTime `yyyy-MM-ddTHH:mm` in the city's timezone.
 * @property {string} comment
 * @property {Record<string, number>} cargoCounts Item counts by catalogue id.
 * @property {string | null} idempotencyKey Set while the outcome of an order request is unknown.
 * @property {string | null} submittedAt The server's time when `idempotencyKey` was first sent.
 */

const EMPTY_FIELDS = {
  pickup: null,
  dropoffs: [],
  vehicleClass: 'medium',
  moverCount: 0,
  mode: 'now',
  scheduledLocalTime: null,
  comment: '',
  cargoCounts: {},
};

const EMPTY_SUBMISSION = { idempotencyKey: null, submittedAt: null };

/** @type {Draft} */
const EMPTY_DRAFT = { ...EMPTY_FIELDS, ...EMPTY_SUBMISSION };

export const useDraftStore = createPersistedStore(EMPTY_DRAFT, {
  name: 'kuzovok.draft',
  version: 1,
});

/**
 * @param {Partial<Draft>} changes
 * @returns {void}
 */
export function updateDraft(changes) {
  useDraftStore.setState(changes);
}

/**
 * @param {Draft} draft
 * @param {number} stopIndex
 * @returns {Stop | null}
 */
export function getStop(draft, stopIndex) {
  return getStops(draft)[stopIndex] ?? null;
}

/**
 * Replaces a stop, or appends a drop-off if `stopIndex` is one past the last. Choosing the same
 * address again keeps its details.
 * @param {number} stopIndex
 * @param {Stop} address
 * @returns {void}
 */
export function setStop(stopIndex, address) {
  const previousStop = getStop(useDraftStore.getState(), stopIndex);
  const details = previousStop?.text === address.text ? previousStop.details : undefined;
  updateStops((stops) => stops.splice(stopIndex, 1, createStop({ details, ...address })));
}

/**
 * @param {number} stopIndex
 * @returns {void}
 */
export function removeStop(stopIndex) {
  updateStops((stops) => stops.splice(stopIndex, 1));
}

/**
 * Swaps a stop with the one before it.
 * @param {number} stopIndex
 * @returns {void}
 */
export function moveStopUp(stopIndex) {
  updateStops((stops) => stops.splice(stopIndex - 1, 2, stops[stopIndex], stops[stopIndex - 1]));
}

/**
 * @param {string} itemId
 * @param {number} count
 * @returns {void}
 */
export function setCargoCount(itemId, count) {
  const { [itemId]: _previousCount, ...otherCounts } = useDraftStore.getState().cargoCounts;
  updateDraft({ cargoCounts: count > 0 ? { ...otherCounts, [itemId]: count } : otherCounts });
}

/**
 * Fills the draft with the route, vehicle and cargo of an earlier order.
 * @param {Order} order
 * @returns {void}
 */
export function copyOrderToDraft(order) {
  updateDraft({
    ...EMPTY_FIELDS,
    pickup: createStop(order.pickup),
    dropoffs: order.dropoffs.map(createStop),
    vehicleClass: order.vehicleClass,
    moverCount: order.moverCount,
    comment: order.comment,
    cargoCounts: Object.fromEntries(order.cargoItems.map((item) => [item.itemId, item.count])),
  });
}

/** @returns {void} */
export function clearDraftAddresses() {
  updateDraft({ pickup: null, dropoffs: [] });
}

/** @returns {void} */
export function deleteDraft() {
  updateDraft(EMPTY_DRAFT);
}

/** @returns {Promise<string>} The draft's key, once it is written to the phone's storage. */
export async function reserveIdempotencyKey() {
  const draft = useDraftStore.getState();
  const idempotencyKey = draft.idempotencyKey ?? randomUUID();
  const submittedAt = draft.submittedAt ?? getServerTime().toISOString();
  await useDraftStore.setState({ idempotencyKey, submittedAt });
  return idempotencyKey;
}

/**
 * Does nothing if the draft has another key, which then belongs to a request in flight.
 * @param {string} idempotencyKey
 * @returns {void}
 */
export function releaseIdempotencyKey(idempotencyKey) {
  if (useDraftStore.getState().idempotencyKey === idempotencyKey) updateDraft(EMPTY_SUBMISSION);
}

function createStop({ text, lat, lon, inServiceArea = true, details }) {
  return { text, lat, lon, inServiceArea, details };
}

function updateStops(mutateStops) {
  const draft = useDraftStore.getState();
  const stops = getStops(draft);
  mutateStops(stops);
  updateDraft({ pickup: stops[0], dropoffs: stops.slice(1).filter(Boolean) });
}
