import { expect } from '../support/index.js';

/** @import { Locator, Page } from '@playwright/test' */
/** @import { TFunction } from 'i18next' */

/**
 * Types into the open address search and chooses the first suggestion that contains `title`.
 * @param {Page} page
 * @param {string} query
 * @param {string} title
 * @returns {Promise<void>}
 */
export async function chooseSuggestion(page, query, title) {
  await page.getByRole('textbox').fill(query);
  await page.getByRole('button', { name: title }).first().click();
}

/**
 * Sets the pickup to улица Пушкина, 52.
 * @param {Page} page
 * @param {TFunction} t
 * @returns {Promise<void>}
 */
export async function choosePickup(page, t) {
  await page.getByRole('button', { name: t('home.pickup') }).click();
  await chooseSuggestion(page, 'Пушкина 52', 'улица Пушкина, 52');
}

/**
 * Sets the first drop-off.
 * @param {Page} page
 * @param {TFunction} t
 * @param {string} query
 * @param {string} title
 * @returns {Promise<void>}
 */
export async function chooseDropoff(page, t, query, title) {
  await page
    .getByRole('button', { name: t('home.dropoff') })
    .first()
    .click();
  await chooseSuggestion(page, query, title);
}

/**
 * Sets the route from улица Пушкина, 52 to Чистопольская улица, 33 and waits for its price.
 * @param {Page} page
 * @param {TFunction} t
 * @returns {Promise<void>}
 */
export async function chooseRoute(page, t) {
  await choosePickup(page, t);
  await chooseDropoff(page, t, 'Чистопольская 33', 'Чистопольская улица, 33');
  await expect(getOrderButton(page, t)).toBeEnabled();
}

/**
 * @param {Page} page
 * @param {TFunction} t
 * @param {number} moverCount
 * @returns {Promise<void>}
 */
export async function addMovers(page, t, moverCount) {
  for (let clickIndex = 0; clickIndex < moverCount; clickIndex += 1) {
    await page.getByRole('button', { name: t('home.addMover') }).click();
  }
}

/**
 * @param {Page} page
 * @param {TFunction} t
 * @returns {Locator} The Order button, with or without its price.
 */
export function getOrderButton(page, t) {
  return page.getByRole('button').filter({ has: page.getByText(t('home.order'), { exact: true }) });
}
