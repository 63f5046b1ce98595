import { describe, expect, it } from 'vitest';
import { createCustomer } from '../support/accounts.js';
import { PICKUP, SCHEDULED_FOR_NOON } from '../support/fixtures.js';
import { createOrder, createOrderInStatus, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer();

/** Follows nextCursor to the end, and returns the order ids of each page. */
async function listPages(client, path, query) {
  const pages = [];
  let cursor;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    pages.push(body.orders.map((order) => order.id));
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

async function createOrderIds(customer, count) {
  const ids = [];
  while (ids.length < count) {
    ids.push((await createOrder(customer, SCHEDULED_FOR_NOON)).id);
  }
  return ids;
}

describe('GET /orders', () => {
  it("leaves out other customers' orders", async () => {
    await createOrderInStatus(server, 'searching');
    const { client } = await createCustomer(server);

    expect(await listPages(client, '/orders')).toEqual([[]]);
  });

  it('pages from the newest order to the oldest', async () => {
    const customer = await createCustomer(server);
    const [first, second, third, fourth] = await createOrderIds(customer, 4);

    const pages = await listPages(customer.client, '/orders', { limit: 2 });

    expect(pages).toEqual([
      [fourth, third],
      [second, first],
    ]);
  });

  it('lists only active orders on request', async () => {
    const { customer } = await createOrderInStatus(server, 'completed');
    const activeOrder = await createOrder(customer);

    expect(await listPages(customer.client, '/orders', { isActive: true })).toEqual([
      [activeOrder.id],
    ]);
  });

  it("keeps an order's city when the customer changes theirs", async () => {
    const { customer } = await createOrderInStatus(server, 'searching');

    await customer.client.patch('/customers/me').send({ cityId: 'ufa' }).expect(200);

    expect((await customer.client.get('/orders')).body.orders).toMatchObject([{ cityId: 'kazan' }]);
  });
});

describe('GET /dispatch/orders', () => {
  async function listOrderIds(query) {
    return (await listPages(server.dispatchClient, '/dispatch/orders', query)).flat();
  }

  it('pages through orders with equal update times without a gap or a repeat', async () => {
    const ids = await createOrderIds(await createCustomer(server), 5);

    const listedIds = await listOrderIds({ limit: 2 });

    expect(listedIds.filter((id) => ids.includes(id))).toEqual(ids);
  });

  it.each([
    { query: { status: 'searching', cityId: 'kazan' }, isListed: true },
    { query: { status: 'assigned' }, isListed: false },
    { query: { cityId: 'ufa' }, isListed: false },
    { query: { updatedSince: '2027-03-01T12:00:00+03:00' }, isListed: true },
    { query: { updatedSince: '2027-03-01T12:00:01+03:00' }, isListed: false },
  ])('filters by $query', async ({ query, isListed }) => {
    const { order } = await createOrderInStatus(server, 'searching');

    expect((await listOrderIds(query)).includes(order.id)).toBe(isListed);
  });
});

it('gives dispatch the customer, the address details and the cargo', async () => {
  const details = {
    entrance: '2',
    floor: '5',
    apartment: '48',
    lift: 'freight',
    contactName: 'Мама',
    contactPhoneE164: '+79051234567',
  };
  const cargoItems = [{ itemId: 'fridge', name: 'Холодильник', count: 1 }];
  const { customer, order } = await createOrderInStatus(server, 'searching', {
    pickup: { ...PICKUP, details },
    cargoItems,
  });

  const response = await server.dispatchClient.get(`/dispatch/orders/${order.id}`);

  expect(response.body).toMatchObject({
    customer: { name: 'Алия', phoneE164: customer.phoneE164 },
    pickup: { details },
    cargoItems,
  });
});
