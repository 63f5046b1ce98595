import { choosePickup } from '../steps/home.js';
import { api, expect, test } from '../support/index.js';

test('address search', async ({ app, network, page, t, captureState }) => {
  await app.launch({ customer: await api.createCustomer() });
  await page.getByRole('button', { name: t('home.dropoff') }).click();
  await expect(page.getByText(t('addressSearch.promptTitle'))).toBeVisible();
  await captureState('address-search-empty');

  const resumeSearch = await network.pauseRequests('GET', '/geocode');
  await page.getByRole('textbox').fill('чист 33');
  await captureState('address-search-loading');

  resumeSearch();
  await expect(page.getByText(t('addressSearch.suburb')).first()).toBeVisible();
  await captureState('address-search-results');

  await page.getByRole('textbox').fill('Набережные Челны Баумана 19');
  await expect(page.getByText(t('addressSearch.outside'))).toBeVisible();
  await captureState('address-search-outside-area');

  await page.getByRole('textbox').fill('Несуществующая 1');
  await expect(page.getByText(t('addressSearch.emptyTitle'))).toBeVisible();
  await captureState('address-search-no-results');

  await network.failRequests('GET', '/geocode');
  await page.getByRole('textbox').fill('Баумана 19');
  await expect(page.getByText(t('loadError.title'))).toBeVisible();
  await captureState('address-search-error');

  await network.goOffline();
  await expect(page.getByText(t('offline.message'))).toBeVisible();
  await captureState('address-search-offline');
});

test('recent addresses and the map', async ({ app, page, t, captureState }) => {
  const customer = await api.createCustomer();
  const address = await api.findAddress(customer, 'Победы 141');
  await api.createOrder(customer, {
    pickup: { ...address, details: { entrance: '2', floor: '7', apartment: '114' } },
  });
  await app.launch({ customer });
  await choosePickup(page, t);
  await page.getByRole('button', { name: t('home.dropoff') }).click();
  await expect(page.getByText(t('addressSearch.recent'))).toBeVisible();
  await captureState('address-search-recent');

  await page.getByRole('button', { name: t('addressSearch.pickOnMap') }).click();
  await expect(page.getByRole('button', { name: t('pickOnMap.confirm') })).toBeEnabled();
  await captureState('address-pick-on-map');
});

test('address details', async ({ app, page, t, captureState }) => {
  await app.launch({ customer: await api.createCustomer() });
  await choosePickup(page, t);
  await page.getByRole('button', { name: t('home.stopDetails') }).click();
  await page.getByRole('textbox', { name: t('addressDetails.entrance') }).fill('2');
  await page.getByRole('textbox', { name: t('addressDetails.floor') }).fill('3');
  await page.getByRole('radio', { name: t('addressDetails.liftOptions.freight') }).click();
  await captureState('address-details');

  await page.getByRole('textbox', { name: t('addressDetails.contactPhone') }).fill('917 55');
  await page.getByRole('button', { name: t('common.done') }).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureState('address-details-invalid');
});
