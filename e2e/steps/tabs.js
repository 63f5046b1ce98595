/** @import { Locator, Page } from '@playwright/test' */
/** @import { TFunction } from 'i18next' */
/** @import { Order } from '../../src/api/schema' */

/**
 * @param {Page} page
 * @param {TFunction} t
 * @param {'Home' | 'Orders' | 'Tariffs' | 'Invite' | 'Profile'} routeName
 * @returns {Promise<void>}
 */
export async function openTab(page, t, routeName) {
  await page.getByRole('tab', { name: t(`tabs.${routeName}`) }).click();
}

/**
 * @param {Page} page
 * @param {TFunction} t
 * @param {Order} order
 * @returns {Locator} The order's card on the Orders tab.
 */
export function getOrderCard(page, t, order) {
  const name = t('orders.number', { number: order.orderNumber });
  return page.getByTestId('order-list').getByRole('button', { name });
}

/**
 * Opens an ended order from the Orders tab.
 * @param {Page} page
 * @param {TFunction} t
 * @param {Order} order
 * @returns {Promise<Locator>} The scrolling body of Order details.
 */
export async function openOrderDetails(page, t, order) {
  await openTab(page, t, 'Orders');
  await getOrderCard(page, t, order).click();
  const details = page.getByTestId('order-details');
  await details.waitFor();
  return details;
}

/**
 * @param {Locator} scrollView
 * @returns {Promise<void>}
 */
export async function scrollToEnd(scrollView) {
  await scrollView.evaluate((element) => {
    element.scrollTop = element.scrollHeight;
  });
}
