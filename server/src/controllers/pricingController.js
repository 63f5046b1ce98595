import { getCity } from '../services/cityService.js';
import * as estimateService from '../services/estimateService.js';
import * as routeService from '../services/routeService.js';
import { addTariffVersions, listCurrentTariffs } from '../services/tariffService.js';

/** @import { RequestHandler } from 'express' */

/** @type {RequestHandler} */
export async function listTariffs({ context, input }, res) {
  const city = await getCity(context.db, input.query.cityId);
  res.json({ tariffs: await listCurrentTariffs(context, city) });
}

/** @type {RequestHandler} */
export async function addTariffs({ context, input }, res) {
  res.status(201).json({ tariffs: await addTariffVersions(context.db, input.body.tariffs) });
}

/** @type {RequestHandler} */
export async function getRoute({ context, input }, res) {
  const city = await getCity(context.db, input.query.cityId);
  res.json(await routeService.getRoute(context, city, input.query.points));
}

/** @type {RequestHandler} */
export async function listEstimates({ context, session, input }, res) {
  res.json(await estimateService.listEstimates(context, session.customerId, input.query));
}
