import { expect, it } from 'vitest';
import { createCustomer, signIn } from '../support/accounts.js';
import { dumpDatabase } from '../support/database.js';
import { createFakePushGateway } from '../support/fakes.js';
import {
  advanceOrder,
  createOrder,
  createOrderInStatus,
  getOrder,
  postCancellation,
  setUpOrderServer,
} from '../support/orders.js';

const server = setUpOrderServer({ pushGateway: createFakePushGateway() });

const PERSONAL_ORDER = {
  pickup: {
    text: 'Секретная улица, 7',
    lat: 55.712345,
    lon: 49.187654,
    details: { apartment: '917Ж', contactName: 'Гульнара', contactPhoneE164: '+79377654321' },
  },
  dropoffs: [{ text: 'Тайный переулок, 3', lat: 55.854321, lon: 49.076543 }],
  comment: 'Домофон сломан',
  cargoItems: [{ itemId: 'piano', name: 'Бабушкино пианино', count: 1 }],
};

/** Uses every feature that stores personal data, and returns the stored values. */
async function createPersonalData() {
  const customer = await createCustomer(server, { name: 'Зульфия' });
  const { client, phoneE164 } = customer;
  await server.publicClient.post('/auth/code').send({ phoneE164 }).expect(200);
  await client.post('/devices').send({ token: 'personal-push-token', platform: 'ios' }).expect(204);

  const order = await createOrder(customer, PERSONAL_ORDER);
  await advanceOrder(server, order, 'completed');
  await client
    .put(`/orders/${order.id}/rating`)
    .send({ starCount: 4, comment: 'Поцарапали шкаф' })
    .expect(200);
  const cancelledOrder = await createOrder(customer, PERSONAL_ORDER);
  await postCancellation(customer, cancelledOrder, { reason: 'Уехала к сестре' }).expect(200);

  const personalValues = [
    phoneE164.slice(2),
    order.routePolyline,
    'Зульфия',
    'personal-push-token',
    'Секретная',
    '55.712345',
    '49.187654',
    '917Ж',
    'Гульнара',
    '9377654321',
    'Тайный',
    '55.854321',
    'Домофон',
    'Бабушкино',
    'Поцарапали',
    'сестре',
  ];
  return { customer, personalValues };
}

async function findStoredValues(values) {
  const dump = await dumpDatabase(server.db);
  return values.filter((value) => dump.includes(value));
}

function deleteAccount({ client }) {
  return client.delete('/customers/me');
}

it("leaves none of the customer's personal data in any table", async () => {
  const { customer, personalValues } = await createPersonalData();
  expect(await findStoredValues(personalValues)).toEqual(personalValues);

  await deleteAccount(customer).expect(204);

  expect(await findStoredValues([...personalValues, customer.token])).toEqual([]);
});

it('keeps the city, dates and amounts of past orders', async () => {
  const { customer, order } = await createOrderInStatus(server, 'completed');

  await deleteAccount(customer).expect(204);

  const response = await server.dispatchClient.get(`/dispatch/orders/${order.id}`);
  expect(response.body).toMatchObject({
    cityId: 'kazan',
    createdAt: '2027-03-01T09:00:00.000Z',
    finalRub: 5000,
    customer: { name: null, phoneE164: null },
  });
});

it.each(['created', 'searching', 'in_progress'])(
  'is refused with an order in status %s',
  async (status) => {
    const { customer } = await createOrderInStatus(server, status);

    expect(await deleteAccount(customer)).toMatchObject({
      status: 409,
      body: { code: 'active_orders_exist' },
    });
  },
);

it('revokes the sessions on other devices', async () => {
  const customer = await createCustomer(server);
  const otherSession = await signIn(server, customer.phoneE164);

  await deleteAccount(customer).expect(204);

  expect(await otherSession.client.get('/customers/me')).toMatchObject({ status: 401 });
});

it('disables tracking links', async () => {
  const { customer, order } = await createOrderInStatus(server, 'completed');
  const { url } = (await customer.client.post(`/orders/${order.id}/tracking-link`)).body;

  await deleteAccount(customer).expect(204);

  expect(await server.publicClient.get(new URL(url).pathname)).toMatchObject({ status: 404 });
});

it('invalidates the referral code', async () => {
  const customer = await createCustomer(server);
  await deleteAccount(customer).expect(204);
  const { client } = await signIn(server);

  const response = await client
    .post('/customers')
    .send({ name: 'Тимур', cityId: 'kazan', referralCode: customer.referralCode });

  expect(response.body.code).toBe('unknown_referral_code');
});

it('lets the phone register again, without the old history', async () => {
  const { customer } = await createOrderInStatus(server, 'completed');
  await deleteAccount(customer).expect(204);
  const { client } = await signIn(server, customer.phoneE164);

  await client.post('/customers').send({ name: 'Алия', cityId: 'kazan' }).expect(201);

  expect((await client.get('/orders')).body.orders).toEqual([]);
});

it('does not affect another customer', async () => {
  const { customer, order } = await createOrderInStatus(server, 'searching');

  await deleteAccount(await createCustomer(server)).expect(204);

  expect(await getOrder(customer, order)).toEqual(order);
});
