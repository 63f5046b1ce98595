import * as addressSearch from '../services/addressSearch/index.js';

/** @import { RequestHandler } from 'express' */

/** @type {RequestHandler} */
export async function searchAddresses({ context, input }, res) {
  const { cityId, q } = input.query;
  res.json({ addresses: await addressSearch.searchAddresses(context.db, cityId, q) });
}

/** @type {RequestHandler} */
export async function reverseGeocodePoint({ context, input }, res) {
  const { cityId, ...point } = input.query;
  res.json(await addressSearch.reverseGeocodePoint(context.db, cityId, point));
}
