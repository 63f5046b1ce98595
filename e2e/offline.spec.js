import { signOut } from './steps/account.js';
import { chooseRoute, getOrderButton } from './steps/home.js';
import { createCancelledOrder, createCompletedOrder } from './steps/orderHistory.js';
import { openOrderDetails, openTab } from './steps/tabs.js';
import { api, expect, test } from './support/index.js';

// The app writes its cache a moment after the responses arrive.
async function relaunchOffline({ app, network, page }) {
  await page.waitForFunction(() => {
    const cacheText = localStorage.getItem('kuzovok.queryCache') ?? '';
    return cacheText.includes('"orderHistory"') && cacheText.includes('"tariffs"');
  });
  await network.goOffline();
  await app.relaunch();
}

test('acceptance 10: orders and tariffs are readable offline', async ({
  app,
  network,
  page,
  t,
}) => {
  const customer = await api.createCustomer();
  const pastOrders = [
    { order: await createCompletedOrder(customer), expectedText: 'Total5,000 ₽' },
    { order: await createCancelledOrder(customer), expectedText: 'Reason: Изменились планы' },
  ];
  await app.launch({ customer });
  await chooseRoute(page, t);

  await relaunchOffline({ app, network, page });

  await expect(page.getByText('No internet connection')).toBeVisible();
  await expect(getOrderButton(page, t)).toBeDisabled();

  for (const { order, expectedText } of pastOrders) {
    const details = await openOrderDetails(page, t, order);
    await expect(details).toContainText('No internet connection. Showing saved data');
    await expect(details).toContainText(expectedText);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await openTab(page, t, 'Tariffs');
  await expect(page.getByText('No internet connection. As of')).toBeVisible();
  await expect(page.getByText('550 ₽/h')).toBeVisible();
});

test.describe('after a cold start with no network', () => {
  test.beforeEach(async ({ app, network, page }) => {
    await app.launch({ customer: await api.createCustomer() });
    await relaunchOffline({ app, network, page });
  });

  test('support can be called', async ({ app, page, t }) => {
    await openTab(page, t, 'Profile');

    await page.getByRole('button', { name: 'Call support' }).click();

    await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:+78000000000']);
  });

  test('the customer can sign out', async ({ page, t }) => {
    await signOut(page, t);

    await expect(page.getByLabel('Phone number')).toBeVisible();
  });

  test('a screen with nothing cached loads once online', async ({ network, page, t }) => {
    await openTab(page, t, 'Invite');
    await expect(page.getByRole('heading', { name: 'No internet connection' })).toBeVisible();

    await network.goOnline();

    await expect(page.getByRole('button', { name: 'Share the code' })).toBeVisible();
  });
});
