import { createCompletedOrder } from '../steps/orderHistory.js';
import { openTab } from '../steps/tabs.js';
import { api, expect, test } from '../support/index.js';

const API_PATH_BY_TAB = { Orders: '/orders', Tariffs: '/tariffs', Invite: '/referrals' };

for (const [routeName, apiPath] of Object.entries(API_PATH_BY_TAB)) {
  const screenName = routeName.toLowerCase();

  test(`${screenName} without data`, async ({ app, network, page, t, captureState }) => {
    await network.failRequests('GET', apiPath);
    const resumeRequests = await network.pauseRequests('GET', apiPath);
    await app.launch({ customer: await api.createCustomer() });
    await openTab(page, t, routeName);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureState(`${screenName}-loading`);

    resumeRequests();
    await expect(page.getByRole('heading', { name: t('loadError.title') })).toBeVisible();
    await captureState(`${screenName}-error`);

    await network.goOffline();
    await expect(page.getByRole('heading', { name: t('offline.title') })).toBeVisible();
    await captureState(`${screenName}-offline`);
  });
}

test('empty tabs', async ({ app, network, page, t, captureState }) => {
  await network.failRequests('GET', '/tariffs', { status: 200, json: { tariffs: [] } });
  const customer = await api.createCustomer({ cityId: 'naberezhnye-chelny' });
  await app.launch({ customer });
  await openTab(page, t, 'Orders');
  await expect(page.getByText(t('orders.emptyTitle'))).toBeVisible();
  await captureState('orders-empty');

  await openTab(page, t, 'Tariffs');
  await expect(page.getByText(t('tariffs.emptyTitle'))).toBeVisible();
  await captureState('tariffs-none');

  await openTab(page, t, 'Invite');
  await expect(page.getByText(t('invite.steps.share.title'))).toBeVisible();
  await captureState('invite-no-invitees');
  await captureState('invite-code-copied', {
    prepare: () => page.getByText(customer.referralCode).click(),
  });
});

test('tariffs', async ({ app, network, page, t, captureState }) => {
  await app.launch({ customer: await api.createCustomer() });
  await openTab(page, t, 'Tariffs');
  await expect(page.getByText(t('tariffs.moverHint'))).toBeVisible();
  await captureState('tariffs-loaded');

  await network.goOffline();
  await expect(page.getByText(t('tariffs.cached', { time: '' }))).toBeVisible();
  await captureState('tariffs-cached');
});

test('credits in each state', async ({ app, page, t, captureState }) => {
  const customer = await api.createCustomer();
  const inviteFriend = () => api.createCustomer({ referralCode: customer.referralCode });
  await inviteFriend();
  for (let friendIndex = 0; friendIndex < 3; friendIndex += 1) {
    await createCompletedOrder(await inviteFriend());
  }
  await createCompletedOrder(customer);
  await api.createOrder(customer);
  await app.launch({ customer });
  await openTab(page, t, 'Invite');
  const usedBadge = page.getByText(t('invite.credit.used.label'), { exact: true });
  await expect(usedBadge).toBeVisible();
  await captureState('invite-credits');
  await captureState('invite-credits-end', { prepare: () => usedBadge.scrollIntoViewIfNeeded() });
});

test('profile settings', async ({ app, page, t, captureState }) => {
  await app.launch({ customer: await api.createCustomer(), pushPermission: 'granted' });
  await openTab(page, t, 'Profile');
  await captureState('profile-view');

  await page.getByRole('button', { name: t('profile.city') }).click();
  await expect(page.getByLabel(t('cityPicker.search'))).toBeInViewport();
  await captureState('profile-city');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('profile.language') }).click();
  await expect(page.getByRole('radio', { name: 'English' })).toBeInViewport();
  await captureState('profile-language');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('profile.name') }).click();
  await page.getByRole('textbox').fill('Алия Галеева');
  await captureState('profile-name');

  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByText(t('discardChanges.title'))).toBeVisible();
  await captureState('profile-name-unsaved');
});

test('profile account', async ({ app, page, t, captureState }) => {
  const customer = await api.createCustomer({
    name: 'Константин Константинович Рождественский',
    cityId: 'naberezhnye-chelny',
  });
  await api.createOrder(customer);
  await app.launch({ customer, pushPermission: 'denied' });
  await openTab(page, t, 'Profile');
  await captureState('profile-notifications-denied', {
    prepare: () => page.getByText(t('profile.notifications.deniedHint')).scrollIntoViewIfNeeded(),
  });

  await page.getByRole('button', { name: t('profile.signOut.action') }).click();
  await expect(page.getByText(t('profile.signOut.message'))).toBeVisible();
  await captureState('profile-sign-out');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('profile.deletion.action') }).click();
  await expect(page.getByText(t('profile.deletion.message'))).toBeVisible();
  await captureState('profile-delete');

  await page.getByRole('button', { name: t('profile.deletion.confirm') }).click();
  await expect(page.getByText(t('profile.deletion.refusedTitle'))).toBeVisible();
  await captureState('profile-deletion-refused');
});
