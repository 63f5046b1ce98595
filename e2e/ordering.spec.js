import {
  addMovers,
  chooseDropoff,
  choosePickup,
  chooseRoute,
  chooseSuggestion,
  getOrderButton,
} from './steps/home.js';
import { getLocalTimeAfter } from './steps/localTime.js';
import { api, expect, test } from './support/index.js';

let customer;

test.beforeEach(async ({ app }) => {
  customer = await api.createCustomer();
  await app.launch({ customer });
});

test('acceptance 2: the estimate applies the minimum hours', async ({ page, t }) => {
  await chooseRoute(page, t);

  await page.getByRole('radio', { name: 'Medium' }).click();
  await addMovers(page, t, 2);

  await expect(getOrderButton(page, t)).toContainText('4,000 ₽ for 2 h');
});

test('acceptance 3: a drop-off 200 km away disables Order', async ({ page, t }) => {
  await choosePickup(page, t);

  await chooseDropoff(page, t, 'Набережные Челны Баумана 19', 'Out of area');

  await expect(page.getByRole('alert')).toHaveText('Address outside service area');
  await expect(getOrderButton(page, t)).toBeDisabled();
});

test('acceptance 4: Order creates a searching order and opens it', async ({ page, t }) => {
  await chooseRoute(page, t);

  await getOrderButton(page, t).click();

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  expect(await api.getOrders(customer)).toMatchObject([{ status: 'searching', mode: 'now' }]);
});

test('acceptance 7: a time 30 minutes ahead is refused', async ({ app, page, t }) => {
  await chooseRoute(page, t);

  await page.getByRole('radio', { name: 'Scheduled' }).click();
  await app.pickDateTime(await getLocalTimeAfter(30));
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getOrderButton(page, t).click({ force: true });

  await expect(page.getByRole('alert')).toContainText(['at least 60 minutes ahead']);
  await expect(getOrderButton(page, t)).toBeDisabled();
  expect(await api.getOrders(customer)).toEqual([]);
});

test('reprices a new class and mover count without a request', async ({ page, t }) => {
  await chooseRoute(page, t);
  const requestedUrls = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') requestedUrls.push(request.url());
  });

  await page.getByRole('radio', { name: 'Large' }).click();
  await addMovers(page, t, 3);

  await expect(getOrderButton(page, t)).toContainText('5,500 ₽');
  expect(requestedUrls).toEqual([]);
});

test('a double tap creates one scheduled order', async ({ page, t }) => {
  await chooseRoute(page, t);
  await acceptSuggestedTime(page);

  await getOrderButton(page, t).dblclick();

  await expect(page).toHaveURL(/orders\//);
  expect(await api.getOrders(customer)).toHaveLength(1);
});

test('a lost response and a relaunch create no second order', async ({ app, network, page, t }) => {
  await chooseRoute(page, t);
  await acceptSuggestedTime(page);
  // With no order list, only the idempotency key can prevent a second order.
  await network.failRequests('GET', '/orders');
  const restoreResponses = await network.dropResponses('POST', '/orders');
  await getOrderButton(page, t).click();
  await expect(page.getByText('it will not create a second order')).toBeVisible();
  await restoreResponses();
  await app.relaunch();

  await getOrderButton(page, t).click();

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  expect(await api.getOrders(customer)).toHaveLength(1);
});

test('an order whose response was lost opens without a second press', async ({
  network,
  page,
  t,
}) => {
  await chooseRoute(page, t);
  await acceptSuggestedTime(page);
  await network.dropResponses('POST', '/orders');

  await getOrderButton(page, t).click();

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  expect(await api.getOrders(customer)).toHaveLength(1);
});

test('orders while the map fails to load', async ({ app, network, page, t }) => {
  await network.failRequests('GET', '/dev/base-map');
  await app.relaunch();
  await expect(page.getByText('The map did not load')).toBeVisible();
  await chooseRoute(page, t);

  await getOrderButton(page, t).click();

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
});

test('schedules in the time of Vladivostok from a phone in Moscow', async ({ app, page, t }) => {
  await page.getByRole('button', { name: 'City: Kazan' }).click();
  await page.getByRole('textbox').fill('vlad');
  await page.getByRole('radio', { name: 'Vladivostok' }).click();
  await expect(page.getByRole('button', { name: 'City: Vladivostok' })).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
  await chooseRoute(page, t);
  const [localDate] = (await getLocalTimeAfter(48 * 60, 'Asia/Vladivostok')).split('T');

  await page.getByRole('radio', { name: 'Scheduled' }).click();
  await app.pickDateTime(`${localDate}T15:00`);
  await page.getByRole('button', { name: 'Done' }).click();
  await getOrderButton(page, t).click();

  await expect
    .poll(() => api.getOrders(customer))
    .toMatchObject([{ cityId: 'vladivostok', scheduledAt: `${localDate}T05:00:00.000Z` }]);
});

test('a house missing from the address data is set on the map', async ({ page, t }) => {
  await choosePickup(page, t);
  await page.getByRole('button', { name: 'Drop-off address' }).click();

  await chooseSuggestion(page, 'Чистопольская 987', 'set the house on the map');
  await page.getByRole('button', { name: 'Use this point' }).click();

  await expect(
    page.getByRole('button', { name: 'Drop-off address: Чистопольская улица, 987' }),
  ).toBeVisible();
  await expect(getOrderButton(page, t)).toBeEnabled();
});

test('moving the map sets the pickup under the pin', async ({ page }) => {
  await expect(page.getByTestId('map')).toHaveAttribute('data-idle', 'true');

  await page.mouse.move(200, 200);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Pickup address: .+/ })).toBeVisible();
});

async function acceptSuggestedTime(page) {
  await page.getByRole('radio', { name: 'Scheduled' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}
