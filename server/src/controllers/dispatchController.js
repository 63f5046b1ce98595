import * as locationService from '../services/locationService.js';
import * as dispatchActions from '../services/order/dispatchActions.js';
import * as orderPages from '../services/order/orderPages.js';
import * as orderQueries from '../services/order/orderQueries.js';
import * as workerService from '../services/workerService.js';
import { serializeOrder } from './orderSerializer.js';

/** @import { RequestHandler } from 'express' */

function serializeDispatchOrder(order, clock) {
  return { ...serializeOrder(order, clock.getCurrentTime()), customer: order.customer };
}

async function loadDispatchOrder({ db, clock }, orderId) {
  return serializeDispatchOrder(await orderQueries.getDispatchOrder(db, orderId), clock);
}

/** @type {RequestHandler} */
export async function listDispatchOrders({ context, input }, res) {
  const page = await orderPages.listDispatchOrders(context.db, input.query);
  const orders = page.orders.map((order) => serializeDispatchOrder(order, context.clock));
  res.json({ ...page, orders });
}

/** @type {RequestHandler} */
export async function getDispatchOrder({ context, input }, res) {
  res.json(await loadDispatchOrder(context, input.params.id));
}

/** @type {RequestHandler} */
export async function assignCrew({ context, input }, res) {
  await dispatchActions.assignCrew(context, input.params.id, input.body.workerIds);
  res.json(await loadDispatchOrder(context, input.params.id));
}

/** @type {RequestHandler} */
export async function withdrawCrew({ context, input }, res) {
  await dispatchActions.withdrawCrew(context, input.params.id);
  res.json(await loadDispatchOrder(context, input.params.id));
}

/** @type {RequestHandler} */
export async function reportStatus({ context, input }, res) {
  await dispatchActions.reportStatus(context, input.params.id, input.body);
  res.json(await loadDispatchOrder(context, input.params.id));
}

/** @type {RequestHandler} */
export async function saveWorker({ context, input }, res) {
  res.json(await workerService.saveWorker(context, { id: input.params.id, ...input.body }));
}

/** @type {RequestHandler} */
export async function recordLocations({ context, input }, res) {
  res.json({ storedCount: await locationService.recordLocations(context, input.body.locations) });
}
