import { devServer } from '../support/index.js';
import { openTab } from './tabs.js';

/** @import { Page } from '@playwright/test' */
/** @import { TFunction } from 'i18next' */

/**
 * Fills in and submits the first step of Sign-in.
 * @param {Page} page
 * @param {TFunction} t
 * @param {string} phoneText
 * @returns {Promise<void>}
 */
export async function submitPhone(page, t, phoneText) {
  await page.getByLabel(t('signIn.phoneLabel')).fill(phoneText);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: t('signIn.getCode') }).click();
}

/**
 * Signs in with the code from the dev server's outbox.
 * @param {Page} page
 * @param {TFunction} t
 * @param {string} phoneE164
 * @returns {Promise<void>}
 */
export async function signIn(page, t, phoneE164) {
  await submitPhone(page, t, phoneE164);
  const codeInput = page.getByLabel(t('signIn.code.label'));
  await codeInput.waitFor();
  await codeInput.fill(await devServer.getSmsCode(phoneE164));
}

/**
 * Fills in and submits Profile setup, choosing Kazan from the list.
 * @param {Page} page
 * @param {TFunction} t
 * @param {string} name
 * @returns {Promise<void>}
 */
export async function submitProfile(page, t, name) {
  await page.getByLabel(t('profile.name')).fill(name);
  await page.getByRole('button', { name: t('profileSetup.cityPlaceholder') }).click();
  await page.getByLabel(t('cityPicker.search')).fill('Kazan');
  await page.getByRole('radio').click();
  await page.getByRole('button', { name: t('profileSetup.submit') }).click();
}

/**
 * @param {Page} page
 * @param {TFunction} t
 * @returns {Promise<void>}
 */
export async function signOut(page, t) {
  const name = t('profile.signOut.action');
  await openTab(page, t, 'Profile');
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
