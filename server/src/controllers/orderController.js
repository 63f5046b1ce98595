import * as customerActions from '../services/order/customerActions.js';
import * as orderCreation from '../services/order/orderCreation.js';
import * as orderPages from '../services/order/orderPages.js';
import * as orderQueries from '../services/order/orderQueries.js';
import * as trackingService from '../services/trackingService.js';
import { serializeOrder } from './orderSerializer.js';

/** @import { RequestHandler } from 'express' */

function readOrderAction({ input, session }) {
  return { ...input.body, orderId: input.params.id, customerId: session.customerId };
}

/** @type {RequestHandler} */
export async function createOrder({ context, session, input }, res) {
  const order = await orderCreation.createOrder(context, {
    customerId: session.customerId,
    idempotencyKey: input.headers['idempotency-key'],
    request: input.body,
  });
  res.status(201).json(serializeOrder(order, context.clock.getCurrentTime()));
}

/** @type {RequestHandler} */
export async function listOrders({ context, session, input }, res) {
  const page = await orderPages.listCustomerOrders(context.db, session.customerId, input.query);
  const now = context.clock.getCurrentTime();
  res.json({ ...page, orders: page.orders.map((order) => serializeOrder(order, now)) });
}

/** @type {RequestHandler} */
export async function getOrder({ context, session, input }, res) {
  const order = await orderQueries.getOrder(context.db, input.params.id);
  orderQueries.assertOrderOwner(order, session.customerId);
  res.json(serializeOrder(order, context.clock.getCurrentTime()));
}

/** @type {RequestHandler} */
export async function cancelOrder(req, res) {
  const order = await customerActions.cancelOrder(req.context, readOrderAction(req));
  res.json(serializeOrder(order, req.context.clock.getCurrentTime()));
}

/** @type {RequestHandler} */
export async function rateOrder(req, res) {
  const order = await customerActions.rateOrder(req.context, readOrderAction(req));
  res.json(serializeOrder(order, req.context.clock.getCurrentTime()));
}

/** @type {RequestHandler} */
export async function createTrackingLink(req, res) {
  const url = await trackingService.createTrackingLink(req.context, readOrderAction(req));
  res.status(201).json({ url });
}
