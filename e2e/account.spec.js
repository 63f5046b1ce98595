import { signIn, signOut, submitProfile } from './steps/account.js';
import { createCompletedOrder } from './steps/orderHistory.js';
import { openTab } from './steps/tabs.js';
import { api, devServer, expect, sendRequest, test } from './support/index.js';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function deleteAccount(page, t) {
  await openTab(page, t, 'Profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
}

test('acceptance 1: a new customer sees Kazan and no orders', async ({ app, page, t }) => {
  await app.launch();

  await signIn(page, t, api.createPhoneNumber());
  await submitProfile(page, t, 'Алия');

  await expect(page.getByTestId('map')).toHaveAttribute('data-center-lat', /^55\.[78]/);
  await expect(page.getByTestId('map')).toHaveAttribute('data-center-lon', /^49\.1/);
  await openTab(page, t, 'Orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
});

test('a returning customer skips Profile setup', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  await devServer.advanceClock({ minutes: 1 });
  await app.launch();

  await signIn(page, t, customer.phoneE164);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a second customer on the phone finds nothing of the first', async ({ app, page, t }) => {
  const firstCustomer = await api.createCustomer({ name: 'Гульнара' });
  await createCompletedOrder(firstCustomer);
  const { name, phoneE164, referralCode, token } = firstCustomer;
  const privateValues = [name, phoneE164, referralCode, token, 'Чистопольская'];
  async function findStoredValues() {
    const storageText = await readStorage(page);
    return privateValues.filter((value) => storageText.includes(value));
  }
  await app.launch({ customer: firstCustomer });
  await page.getByRole('button', { name: 'Repeat order' }).click();
  await openTab(page, t, 'Invite');
  await expect.poll(() => readStorage(page)).toContain('invitedCount');
  expect(await findStoredValues()).toEqual(privateValues);

  await signOut(page, t);
  await signIn(page, t, api.createPhoneNumber());
  await submitProfile(page, t, 'Марат');
  await openTab(page, t, 'Orders');

  await expect(page.getByText('No orders yet')).toBeVisible();
  await expect(page.getByText('Чистопольская')).toHaveCount(0);
  await expect.poll(findStoredValues).toEqual([]);
});

test('a 401 signs the customer out', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  await app.launch({ customer });
  await openTab(page, t, 'Orders');
  await expect(page.getByText('No orders yet')).toBeVisible();

  await sendRequest('POST', '/auth/logout', { token: customer.token });
  await app.relaunch();

  await expect(page.getByText('Your session has ended. Sign in again')).toBeVisible();
  expect(await readStorage(page)).not.toContain(customer.token);
});

test('the phone number of a deleted account signs up as new', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  await createCompletedOrder(customer);
  await app.launch({ customer });

  await deleteAccount(page, t);
  await signIn(page, t, customer.phoneE164);
  await submitProfile(page, t, 'Алия');

  await openTab(page, t, 'Orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
});

test('an account with an active order is not deleted', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  await api.createOrder(customer);
  await app.launch({ customer });

  await deleteAccount(page, t);

  await expect(page.getByText('Finish or cancel your active orders first')).toBeVisible();
});
