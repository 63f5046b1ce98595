import { launchActiveOrder, postPositionAt } from './steps/tracking.js';
import { api, devServer, dispatch, expect, test } from './support/index.js';

test('acceptance 5: the marker moves, and greys out after 60 s with no update', async ({
  app,
  page,
}) => {
  const activeOrder = await launchActiveOrder(app, { status: 'assigned' });
  const marker = page.getByTestId('worker-marker');
  await expect(page.getByText('Рустам, driver')).toBeVisible();
  await postPositionAt(activeOrder, 'проспект Победы, 141');
  await expect(marker).toBeVisible();

  const { lat } = await postPositionAt(activeOrder, 'улица Баумана, 44');
  await expect(marker).toHaveAttribute('data-lat', String(lat), { timeout: 10_000 });
  await expect(marker).toHaveAttribute('data-stale', 'false');

  await devServer.advanceClock({ seconds: 61 });
  await expect(marker).toHaveAttribute('data-stale', 'true');
  await expect(marker).toHaveText('Location updating…');
});

test('acceptance 6: offers Retry and Schedule when no crew is assigned for 10 minutes', async ({
  app,
  page,
}) => {
  await launchActiveOrder(app);
  await expect(page.getByRole('heading', { name: 'Searching for a crew' })).toBeVisible();

  await devServer.advanceClock({ minutes: 10 });

  await expect(page.getByRole('heading', { name: 'No crew found' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Schedule' })).toBeEnabled();
});

test('acceptance 8: warns of the fee, then cancels an assigned order', async ({ app, page }) => {
  const { customer } = await launchActiveOrder(app, { status: 'assigned' });

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(
    page.getByText('A fee of 450 ₽, equal to 30 minutes of the vehicle rate, may apply'),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Plans changed' }).click();
  await page.getByRole('button', { name: 'Cancel for 450 ₽' }).click();

  await expect(page.getByText('Cancelled', { exact: true }).first()).toBeVisible();
  expect(await api.getOrders(customer)).toMatchObject([
    { status: 'cancelled', cancellationFeeRub: 450, cancelReason: 'Plans changed' },
  ]);
});

test("labels the times of an order in a timezone other than the phone's", async ({ app, page }) => {
  await launchActiveOrder(app, { cityId: 'vladivostok' });

  await expect(page.getByText('Local time in Vladivostok').filter({ visible: true })).toBeVisible();
});

test('Retry after no crew places a new order at the price on the button', async ({ app, page }) => {
  const { customer } = await launchActiveOrder(app);
  await devServer.advanceClock({ minutes: 10 });

  await page.getByRole('button', { name: 'Retry ≈ 4,000 ₽' }).click();

  await expect(page.getByRole('heading', { name: 'Searching for a crew' })).toBeVisible();
  expect(await api.getOrders(customer)).toMatchObject([
    { status: 'searching', estimateRub: 4000 },
    { status: 'no_crew' },
  ]);
});

test('charges no fee for a crew that the customer has not been told about', async ({
  app,
  page,
}) => {
  // The socket connects to nothing, so the app cannot learn of the assignment.
  await page.routeWebSocket(/\/ws\?orderId=/, () => {});
  const { customer, order } = await launchActiveOrder(app);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await dispatch.assignCrew(order);

  await page.getByRole('button', { name: 'Cancel order' }).click();

  await expect(page.getByText('A crew was assigned while you were cancelling')).toBeVisible();
  expect(await api.getOrders(customer)).toMatchObject([{ status: 'assigned' }]);
});

test('the amount so far in the fifth half hour equals the bill for 2.5 hours', async ({
  app,
  page,
}) => {
  const { customer, order } = await launchActiveOrder(app, { status: 'in_progress' });
  const accruedAmount = page.getByText('Amount so far').locator('..');
  await expect(accruedAmount).toContainText('4,000 ₽');

  await devServer.advanceClock({ minutes: 145 });
  await expect(accruedAmount).toContainText('5,000 ₽');

  await dispatch.completeOrder(order, { billedHours: 2.5 });
  await expect(page.getByRole('heading', { name: `Order No. ${order.orderNumber}` })).toBeVisible();
  await expect(page.getByText('5,000 ₽').filter({ visible: true }).first()).toBeVisible();
  expect(await api.getOrders(customer)).toMatchObject([{ finalRub: 5000 }]);
});

test('cancelling is free once the promised arrival time has passed', async ({ app, page }) => {
  const { customer } = await launchActiveOrder(app, { status: 'en_route' });
  await expect(page.getByText(/^Promised by\s\d\d:\d\d/)).toBeVisible();

  await devServer.advanceClock({ minutes: 30 });
  await expect(page.getByRole('button', { name: /we are late.*Call\ssupport/ })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: 'Cancel order' }).click();

  await expect
    .poll(() => api.getOrders(customer))
    .toMatchObject([{ status: 'cancelled', cancellationFeeRub: 0 }]);
});

test('the shared tracking link opens a page with the crew and no phone number', async ({
  app,
  page,
}) => {
  await launchActiveOrder(app, { status: 'en_route' });

  await page.getByRole('button', { name: 'Share' }).click();
  await expect.poll(() => app.getSharedMessages()).toHaveLength(1);
  const [message] = await app.getSharedMessages();
  await page.goto(message.match(/http\S+/)[0]);

  await expect(page.getByText('Рустам')).toBeVisible();
  await expect(page.locator('body')).toContainText('482');
  expect(await page.content()).not.toContain('9000000100');
});
