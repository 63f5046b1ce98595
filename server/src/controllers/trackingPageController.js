import { getCity } from '../services/cityService.js';
import { findTrackedOrder } from '../services/trackingService.js';
import { renderExpiredPage, renderOrderPage } from '../trackingPage/renderPage.js';

/** @type {import('express').RequestHandler} */
export async function showTrackingPage(req, res) {
  const { context } = req;
  const locale = req.acceptsLanguages('ru', 'en') || 'ru';
  const order = await findTrackedOrder(context, req.params.token);
  if (!order) {
    res.status(404).send(renderExpiredPage(locale));
    return;
  }
  const { timezone } = await getCity(context.db, order.cityId);
  res.send(renderOrderPage(order, { locale, timezone, now: context.clock.getCurrentTime() }));
}
