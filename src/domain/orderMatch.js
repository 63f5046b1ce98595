import { shallow } from 'zustand/shallow';

import { getStops } from './stops';

/** @import { Order, OrderRequest } from '../api/schema' */

/**
 * Compares what the customer entered. The price is ignored, because an order that takes a referral
 * credit raises the next estimate.
 * @param {Order} order
 * @param {OrderRequest} request
 * @returns {boolean}
 */
export function matchesOrderRequest(order, request) {
  return (
    order.vehicleClass === request.vehicleClass &&
    order.moverCount === request.moverCount &&
    order.scheduledAt === (request.scheduledAt ?? null) &&
    order.comment === request.comment &&
    areListsEqual(getStops(order), getStops(request), areStopsEqual) &&
    areListsEqual(order.cargoItems, request.cargoItems, shallow)
  );
}

function areStopsEqual(first, second) {
  return (
    first.text === second.text &&
    first.lat === second.lat &&
    first.lon === second.lon &&
    Object.keys({ ...first.details, ...second.details }).every(
      (key) => first.details?.[key] === second.details?.[key],
    )
  );
}

function areListsEqual(firstList, secondList, areItemsEqual) {
  return (
    firstList.length === secondList.length &&
    firstList.every((item, index) => areItemsEqual(item, secondList[index]))
  );
}
