import { createCancelledOrder, createCompletedOrder } from '../steps/orderHistory.js';
import { getOrderCard, openOrderDetails, openTab, scrollToEnd } from '../steps/tabs.js';
import { api, devServer, dispatch, expect, test } from '../support/index.js';

async function createSuburbOrder(customer) {
  const details = { entrance: '2', floor: '3', apartment: '14', lift: 'freight' };
  return createCompletedOrder(customer, {
    pickup: { ...(await api.findAddress(customer, 'проспект Победы, 141')), details },
    dropoffs: [
      await api.findAddress(customer, 'улица Баумана, 19'),
      await api.findAddress(customer, 'Осиново, Озёрная улица, 18'),
    ],
    vehicleClass: 'large',
    moverCount: 3,
    comment: 'Заезд со двора, шлагбаум откроет охрана',
    cargoItems: [
      { itemId: 'sofa', name: 'Диван', count: 1 },
      { itemId: 'fridge', name: 'Холодильник', count: 1 },
      { itemId: 'box', name: 'Коробка', count: 12 },
    ],
  });
}

test('orders list', async ({ app, network, page, t, captureState }) => {
  const customer = await api.createCustomer();
  await createCancelledOrder(customer);
  await createCompletedOrder(customer, {
    pickup: await api.findAddress(customer, 'проспект Победы, 141'),
  });
  const activeOrder = await api.createOrder(customer);
  await dispatch.advanceOrder(activeOrder, 'en_route');
  await dispatch.postPosition(activeOrder, { lat: 55.78, lon: 49.14, etaSeconds: 420 });
  await app.launch({ customer });
  await openTab(page, t, 'Orders');
  await expect(getOrderCard(page, t, activeOrder)).toBeVisible();
  await captureState('orders-list');

  await network.goOffline();
  await expect(page.getByText(t('offline.savedData'))).toBeVisible();
  await captureState('orders-cached');
});

test('orders next page', async ({ app, network, page, t, captureState }) => {
  const customer = await api.createCustomer();
  for (let orderIndex = 0; orderIndex < 21; orderIndex += 1) {
    await createCancelledOrder(customer);
  }
  await app.launch({ customer });
  await openTab(page, t, 'Orders');
  const list = page.getByTestId('order-list');
  await expect(list).toBeVisible();
  await network.pauseRequests('GET', '/orders');

  async function scrollToSkeleton() {
    await scrollToEnd(list);
    await expect(list.getByRole('progressbar').last()).toBeInViewport({ timeout: 1_000 });
  }
  await captureState('orders-next-page', { prepare: () => expect(scrollToSkeleton).toPass() });
});

test('completed order and its rating', async ({ app, page, t, captureState }) => {
  const customer = await api.createCustomer();
  const order = await createCompletedOrder(customer);
  await app.launch({ customer });
  const details = await openOrderDetails(page, t, order);
  await captureState('order-details-completed');

  await page.getByRole('radio', { name: t('rating.stars', { count: 5 }) }).click();
  await page.getByLabel(t('rating.commentLabel')).fill('Приехали вовремя, всё довезли целым');
  await captureState('rating-form');

  await page.getByRole('button', { name: t('rating.submit') }).click();
  await page.getByRole('button', { name: t('rating.saved') }).click();
  await captureState('order-details-rated', {
    prepare: () => details.getByText('Приехали вовремя').scrollIntoViewIfNeeded(),
  });
});

test('order with a discount and a suburb', async ({ app, page, t, captureState }) => {
  const customer = await api.createCustomer();
  await createCompletedOrder(await api.createCustomer({ referralCode: customer.referralCode }));
  const order = await createSuburbOrder(customer);
  await app.launch({ customer });
  const details = await openOrderDetails(page, t, order);
  await captureState('order-details-discount');

  const cargoLabel = details.getByText(t('orderDetails.cargo'), { exact: true });
  await captureState('order-details-route', {
    prepare: () => cargoLabel.evaluate((element) => element.scrollIntoView({ block: 'center' })),
  });
  await captureState('order-details-status-times', { prepare: () => scrollToEnd(details) });
});

test.describe(() => {
  test.use({ timezoneId: 'Asia/Yekaterinburg' });

  test('orders not carried out, from another timezone', async ({ app, page, t, captureState }) => {
    const customer = await api.createCustomer();
    const cancelledOrder = await createCancelledOrder(customer);
    const unassignedOrder = await api.createOrder(customer);
    await devServer.advanceClock({ minutes: 10 });
    await app.launch({ customer });
    await openOrderDetails(page, t, cancelledOrder);
    await captureState('order-details-cancelled');

    await page.getByRole('button', { name: t('common.back') }).click();
    await openOrderDetails(page, t, unassignedOrder);
    await captureState('order-details-no-crew');
  });
});
