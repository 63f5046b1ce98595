import { getStops } from './stops';

/** @import { Order, OrderAddress } from '../api/schema' */

/**
 * @param {Order[]} orders Newest first.
 * @returns {OrderAddress[]} Each address once, most recently visited first, with its latest details.
 */
export function getRecentAddresses(orders) {
  const addressByText = new Map();
  for (const order of orders) {
    for (const address of getStops(order).reverse()) {
      if (!addressByText.has(address.text)) addressByText.set(address.text, address);
    }
  }
  return [...addressByText.values()];
}
