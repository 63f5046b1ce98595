import { getServerTime } from '../../api/serverClock';
import { isOrderActive } from '../../domain/orderStatus';
import { getOrderTime } from '../../domain/orderTimes';
import { formatInCity } from '../../i18n/formatDate';

/** @import { City, Order } from '../../api/schema' */

const compareByTime = (first, second) =>
  Date.parse(getOrderTime(first)) - Date.parse(getOrderTime(second));

/**
 * Groups orders for the list: those under way, the upcoming ones, then the ended ones by month.
 * @param {Order[]} orders May hold several versions of an order; the highest is kept.
 * @param {{ cities: City[], t: import('i18next').TFunction }} options
 * @returns {{ key: string, title: string, data: Order[] }[]}
 */
export function createOrderSections(orders, { cities, t }) {
  const sortedOrders = removeOlderVersions(orders).sort(compareByTime);
  const activeOrders = sortedOrders.filter(isOrderActive);
  const ordersByTitle = new Map([
    [t('orders.current'), activeOrders.filter((order) => order.status !== 'created')],
    [t('orders.scheduled'), activeOrders.filter((order) => order.status === 'created')],
  ]);

  for (const endedOrder of sortedOrders.filter((order) => !isOrderActive(order)).reverse()) {
    const city = cities.find(({ id }) => id === endedOrder.cityId);
    const title = formatMonth(getOrderTime(endedOrder), city);
    if (!ordersByTitle.has(title)) ordersByTitle.set(title, []);
    ordersByTitle.get(title).push(endedOrder);
  }

  return [...ordersByTitle]
    .map(([title, data]) => ({ key: title, title, data }))
    .filter((section) => section.data.length > 0);
}

function removeOlderVersions(orders) {
  const ascendingOrders = [...orders].sort((first, second) => first.version - second.version);
  return [...new Map(ascendingOrders.map((order) => [order.id, order])).values()];
}

function formatMonth(time, city) {
  const [month, year] = formatInCity(time, city, 'LLLL yyyy').split(' ');
  const monthName = month[0].toUpperCase() + month.slice(1);
  const isCurrentYear = year === formatInCity(getServerTime(), city, 'yyyy');
  return isCurrentYear ? monthName : `${monthName} ${year}`;
}
