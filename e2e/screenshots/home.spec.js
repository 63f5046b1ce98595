import {
  addMovers,
  chooseDropoff,
  choosePickup,
  chooseRoute,
  chooseSuggestion,
  getOrderButton,
} from '../steps/home.js';
import { getLocalTimeAfter } from '../steps/localTime.js';
import { api, dispatch, expect, test } from '../support/index.js';

let customer;

test.beforeEach(async () => {
  customer = await api.createCustomer();
});

test('from an empty form to a price', async ({ app, network, page, t, captureState }) => {
  await app.launch({ customer });
  await expect(page.getByText(t('home.title'))).toBeVisible();
  await captureState('home-empty');

  await choosePickup(page, t);
  const resumeEstimates = await network.pauseRequests('GET', '/estimates');
  await chooseDropoff(page, t, 'Чистопольская 33', 'Чистопольская улица, 33');
  await expect(page.getByText(t('home.calculating'))).toBeVisible();
  await captureState('home-calculating');

  resumeEstimates();
  await expect(getOrderButton(page, t)).toBeEnabled();
  await captureState('home-no-movers');

  await addMovers(page, t, 2);
  await captureState('home-priced');

  await network.pauseRequests('POST', '/orders');
  await getOrderButton(page, t).click();
  await expect(getOrderButton(page, t)).toHaveAttribute('aria-busy', 'true');
  await captureState('home-submitting');
});

test('a returning customer', async ({ app, page, t, captureState }) => {
  const friend = await api.createCustomer({ referralCode: customer.referralCode });
  const pickup = await api.findAddress(customer, 'Победы 141');
  await dispatch.completeOrder(await api.createOrder(customer, { pickup }));
  await dispatch.completeOrder(await api.createOrder(friend));
  await app.launch({ customer });
  await choosePickup(page, t);
  await captureState('home-no-dropoff');

  await page.getByRole('button', { name: 'Чистопольская улица, 33' }).click();
  await addMovers(page, t, 2);
  const discountLink = page.getByRole('button', { name: t('home.discount', { amount: 400 }) });
  await expect(discountLink).toBeVisible();
  await captureState('home-discount');

  await discountLink.click();
  await expect(page.getByText(t('cost.total'))).toBeInViewport();
  await captureState('home-breakdown');

  await dispatch.advanceOrder(await api.createOrder(customer), 'en_route');
  await app.launch({ customer });
  await expect(page.getByText(t('orderStatus.en_route'))).toBeVisible();
  await captureState('home-active-order');
});

test('five drop-offs', async ({ app, page, t, captureState }) => {
  await app.launch({ customer });
  await chooseRoute(page, t);
  for (const title of [
    'улица Адоратского, 25',
    'проспект Победы, 141',
    'улица Баумана, 19',
    'Чистая улица, 33',
  ]) {
    await page.getByRole('button', { name: t('home.addDropoff') }).click();
    await chooseSuggestion(page, title, title);
  }
  await expect(getOrderButton(page, t)).toBeEnabled();
  await captureState('home-five-dropoffs');

  await page.getByLabel(t('home.stopMenu', { address: 'улица Адоратского, 25' })).click();
  await expect(page.getByText(t('home.removeStop'))).toBeInViewport();
  await captureState('home-dropoff-menu');
});

test('refused addresses', async ({ app, page, t, captureState }) => {
  await app.launch({ customer });
  await choosePickup(page, t);
  await chooseDropoff(page, t, 'Набережные Челны Баумана 19', t('addressSearch.outside'));
  await expect(page.getByText(t('errors.address_outside_service_area'))).toBeVisible();
  await captureState('home-outside-area');

  await chooseDropoff(page, t, 'Пушкина 52', 'улица Пушкина, 52');
  await expect(page.getByText(t('errors.dropoff_too_close'))).toBeVisible();
  await captureState('home-too-close');
});

test('scheduling', async ({ app, page, t, captureState }) => {
  await app.launch({ customer: await api.createCustomer({ cityId: 'vladivostok' }) });
  await chooseRoute(page, t);
  await addMovers(page, t, 2);
  await page.getByRole('radio', { name: t('home.scheduled') }).click();
  await app.pickDateTime(await getLocalTimeAfter(3 * 24 * 60, 'Asia/Vladivostok'));
  await captureState('home-schedule-picker');

  await page.getByRole('button', { name: t('common.done') }).click();
  await captureState('home-scheduled');

  await page.getByRole('button', { name: t('schedule.change') }).click();
  await app.pickDateTime(await getLocalTimeAfter(30, 'Asia/Vladivostok'));
  await page.getByRole('button', { name: t('common.done') }).click();
  await expect(getOrderButton(page, t)).toBeDisabled();
  await captureState('home-time-out-of-range');
});

test('comment', async ({ app, page, t, captureState }) => {
  await app.launch({ customer });
  await chooseRoute(page, t);
  await page.getByRole('button', { name: t('home.comment') }).click();
  await page
    .getByRole('textbox')
    .fill('Заезд со двора. Диван разобран, шкаф нужно обернуть плёнкой.');
  await captureState('home-comment');

  await page.getByRole('textbox').fill('Осторожно, стекло. '.repeat(28));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('home-comment-too-long');
});

test('failures', async ({ app, network, page, t, captureState }) => {
  await app.launch({ customer });
  await chooseRoute(page, t);
  await addMovers(page, t, 2);
  await network.failRequests('POST', '/orders', {
    status: 409,
    json: { code: 'estimate_changed' },
  });
  await getOrderButton(page, t).click();
  await expect(page.getByText(t('errors.estimate_changed'))).toBeVisible();
  await captureState('home-price-changed');

  await network.goOffline();
  await expect(page.getByText(t('offline.title'))).toBeVisible();
  await captureState('home-offline');

  await network.goOnline();
  const restoreMap = await network.failRequests('GET', '/dev/base-map');
  await app.launch({ customer });
  await choosePickup(page, t);
  await expect(page.getByText(t('map.failed'))).toBeVisible();
  await captureState('home-map-failed');

  await restoreMap();
  await network.failRequests('GET', '/tariffs', { status: 200, json: { tariffs: [] } });
  await app.launch({ customer });
  await expect(page.getByText(t('errors.tariff_unavailable'))).toBeVisible();
  await captureState('home-no-tariff');
});
