import { chooseRoute, getOrderButton } from './steps/home.js';
import { api, dispatch, expect, test } from './support/index.js';

test('the recommended vehicle and the cargo list reach dispatch', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  await app.launch({ customer });
  await chooseRoute(page, t);

  await page.getByRole('button', { name: 'Cargo' }).click();
  await page.getByRole('button', { name: 'Add: Fridge' }).click();
  await expect(page.getByText('The fridge does not fit upright in Medium')).toBeVisible();
  await page.getByRole('button', { name: 'Choose' }).click();

  expect(await placeOrderAndGetDispatchView(page, t, customer)).toMatchObject({
    vehicleClass: 'large',
    moverCount: 2,
    cargoItems: [{ itemId: 'fridge', name: 'Холодильник', count: 1 }],
  });
});

test('address details reach dispatch', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  await app.launch({ customer });
  await chooseRoute(page, t);

  await page.getByRole('button', { name: 'Entrance, floor and contact' }).click();
  await page.getByRole('textbox', { name: 'Entrance' }).fill('2');
  await page.getByRole('textbox', { name: 'Floor' }).fill('7');
  await page.getByRole('textbox', { name: 'Apartment' }).fill('114');
  await page.getByRole('radio', { name: 'Freight' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Мама');
  await page.getByRole('textbox', { name: 'Phone' }).fill('8 (917) 555-01-02');
  await page.getByRole('button', { name: 'Done' }).click();

  const order = await placeOrderAndGetDispatchView(page, t, customer);
  expect(order.pickup.details).toEqual({
    entrance: '2',
    floor: '7',
    apartment: '114',
    lift: 'freight',
    contactName: 'Мама',
    contactPhoneE164: '+79175550102',
  });
});

test('a returning customer orders in two taps from launch', async ({ app, page, t }) => {
  const customer = await api.createCustomer();
  await dispatch.completeOrder(await api.createOrder(customer, { vehicleClass: 'large' }));
  await app.launch({ customer });

  await page.getByRole('button', { name: 'Repeat order' }).click();

  expect(await placeOrderAndGetDispatchView(page, t, customer)).toMatchObject({
    status: 'searching',
    vehicleClass: 'large',
    pickup: { text: 'улица Пушкина, 52' },
    dropoffs: [{ text: 'Чистопольская улица, 33' }],
  });
});

test('a recent address brings its details', async ({ app, page }) => {
  const customer = await api.createCustomer();
  const address = await api.findAddress(customer, 'Баумана 19');
  await api.createOrder(customer, { pickup: { ...address, details: { floor: '9' } } });
  await app.launch({ customer });

  await page.getByRole('button', { name: 'Pickup address' }).click();
  await page.getByRole('button', { name: 'улица Баумана, 19 floor 9' }).click();

  await expect(page.getByRole('button', { name: 'Entrance, floor and contact' })).toHaveText(
    'floor 9',
  );
});

async function placeOrderAndGetDispatchView(page, t, customer) {
  await getOrderButton(page, t).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  const [order] = await api.getOrders(customer);
  return dispatch.getOrder(order);
}
