import * as cityService from '../services/cityService.js';

/** @import { RequestHandler } from 'express' */

function serializeCity({ sortIndex, ...city }, config) {
  return { ...city, supportPhone: city.supportPhone ?? config.supportPhone };
}

/** @type {RequestHandler} */
export async function listCities({ context }, res) {
  const cities = await cityService.listCities(context.db);
  res.json({ cities: cities.map((city) => serializeCity(city, context.config)) });
}

/** @type {RequestHandler} */
export async function updateCity({ context, input }, res) {
  const city = await cityService.updateCity(context.db, input.params.id, input.body);
  res.json(serializeCity(city, context.config));
}
