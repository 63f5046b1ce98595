import { getOrderButton } from './steps/home.js';
import { createCancelledOrder, createCompletedOrder } from './steps/orderHistory.js';
import { getOrderCard, openOrderDetails, openTab, scrollToEnd } from './steps/tabs.js';
import { api, dispatch, expect, test } from './support/index.js';

test('acceptance 11: a completed order shows its bill and times', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  await createCompletedOrder(await api.createCustomer({ referralCode: customer.referralCode }));
  const order = await createCompletedOrder(customer);
  await app.launch({ customer });

  const details = await openOrderDetails(page, t, order);

  await expect(details).toContainText('Billed hours: 2.5 h');
  await expect(details).toContainText('Vehicle, Medium2.5 h × 900 ₽2,250 ₽');
  await expect(details).toContainText('Movers2 × 2.5 h × 550 ₽2,750 ₽');
  await expect(details).toContainText('Suburb, 0 km0 ₽');
  await expect(details).toContainText('Referral discount, 10%−500 ₽');
  await expect(details).toContainText('Total4,500 ₽');
  await expect(details).toContainText('30 min longer than estimated: +900 ₽');
  await expect(details.getByRole('listitem')).toHaveText([
    /Order created.*\d\d:\d\d/,
    /Search started.*\d\d:\d\d/,
    /Crew assigned.*\d\d:\d\d/,
    /Crew en route.*\d\d:\d\d/,
    /Crew arrived.*\d\d:\d\d/,
    /Work started.*\d\d:\d\d/,
    /Order completed.*\d\d:\d\d/,
  ]);
});

test('a rating is visible to dispatch', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  const order = await createCompletedOrder(customer);
  await app.launch({ customer });
  await openOrderDetails(page, t, order);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment (optional)').fill('Аккуратно и быстро');
  await page.getByRole('button', { name: 'Send rating' }).click();

  await expect(page.getByRole('heading', { name: 'Your rating' })).toBeVisible();
  const { rating } = await dispatch.getOrder(order);
  expect(rating).toEqual({ starCount: 4, comment: 'Аккуратно и быстро' });
});

test('Repeat order opens Home with the same job priced', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  const order = await createCancelledOrder(customer);
  await app.launch({ customer });
  await openOrderDetails(page, t, order);

  await page.getByRole('button', { name: 'Repeat order' }).click();

  await expect(page.getByRole('button', { name: 'улица Адоратского, 25' }).first()).toBeVisible();
  await expect(getOrderButton(page, t)).toContainText('1,800 ₽');
});

test('scrolling reaches an order on the second page', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  const oldestOrder = await createCancelledOrder(customer);
  for (let orderIndex = 0; orderIndex < 20; orderIndex += 1) {
    await createCancelledOrder(customer);
  }
  await app.launch({ customer });

  await openTab(page, t, 'Orders');

  await expect
    .poll(async () => {
      await scrollToEnd(page.getByTestId('order-list'));
      return getOrderCard(page, t, oldestOrder).isVisible();
    })
    .toBe(true);
});
