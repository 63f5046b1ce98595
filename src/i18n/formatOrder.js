import { getOrderAmount } from '../domain/orderAmount';
import { isOrderActive } from '../domain/orderStatus';
import { getOrderTime } from '../domain/orderTimes';
import { getStops } from '../domain/stops';
import { i18n } from '.';
import { formatApproximateRub, formatRub, formatVehicleAndMovers } from './format';
import { formatInCity } from './formatDate';

/** @import { City, Order } from '../api/schema' */

/**
 * @param {Order} order
 * @returns {string} For example `4 500 ₽` or, while the amount can change, `≈ 3 600 ₽`.
 */
export function formatOrderAmount(order) {
  const { totalRub } = getOrderAmount(order);
  return isOrderActive(order) ? formatApproximateRub(totalRub) : formatRub(totalRub);
}

/**
 * @param {Order} order
 * @param {City} city
 * @returns {string} The text to share. It leaves out apartment numbers, contacts and the comment.
 */
export function formatOrderSummary(order, city) {
  const orderTitle = i18n.t('common.orderNumber', { number: order.orderNumber });
  const amountLabel = i18n.t(`orderDetails.amount.${getOrderAmount(order).kind}`);
  return [
    `${i18n.t('appName')} · ${orderTitle} · ${i18n.t(`orderStatus.${order.status}`)}`,
    formatInCity(getOrderTime(order), city, 'd MMMM yyyy, HH:mm'),
    getStops(order)
      .map((stop) => stop.text)
      .join(' → '),
    formatVehicleAndMovers(order),
    `${amountLabel}: ${formatOrderAmount(order)}`,
  ].join('\n');
}
