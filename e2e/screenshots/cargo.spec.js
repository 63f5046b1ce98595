import { chooseRoute } from '../steps/home.js';
import { api, expect, test } from '../support/index.js';

test('cargo', async ({ app, page, t, captureState }) => {
  await app.launch({ customer: await api.createCustomer() });
  await chooseRoute(page, t);
  await page.getByRole('button', { name: t('home.cargo') }).click();
  await expect(page.getByText(t('cargo.prompt'))).toBeVisible();
  await captureState('cargo-empty');

  await page.getByRole('radio', { name: t('cargo.presets.studio') }).click();
  await expect(page.getByText(t('cargo.recommended'))).toBeVisible();
  await captureState('cargo-recommendation');

  await page.getByRole('radio', { name: t('cargo.presets.twoRooms') }).click();
  await page.getByLabel(t('cargo.add', { item: t('cargo.items.sofa') })).click();
  await expect(page.getByText(t('cargo.nothingFitsTitle'))).toBeVisible();
  await captureState('cargo-nothing-fits');
});
