import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { useDraftStore } from '../../stores/draftStore';
import { createEstimateList, PRICED_DRAFT } from '../../testing/estimateFixtures';
import { createErrorResponse, createOrderRoutes, NETWORK_FAILURE } from '../../testing/fakeApi';
import { createOrder, CUSTOMER } from '../../testing/fixtures';
import { advanceTime, renderApp } from '../../testing/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const UUID_PATTERN = /^[\da-f-]{36}$/;

async function renderOrderForm({ response = createOrder(), draft, customer = CUSTOMER } = {}) {
  const { api, user } = await renderApp({
    customer,
    draft: { ...PRICED_DRAFT, ...draft },
    routes: {
      'GET /estimates': createEstimateList(),
      'GET /customers/me': customer,
      'POST /orders': response,
    },
  });

  async function pressOrder() {
    await user.press(screen.getByRole('button', { name: /^Order/ }));
    // Long enough for the connectivity probe that follows a lost response.
    await advanceTime(3_000);
  }

  return { api, user, pressOrder };
}

function getIdempotencyKeys(api) {
  return api.getRequests('POST /orders').map((request) => request.headers['Idempotency-Key']);
}

it('sends the price on the button as the expected estimate', async () => {
  const { api, pressOrder } = await renderOrderForm();

  await pressOrder();

  expect(api.getRequests('POST /orders')[0].body.expectedEstimateRub).toBe(4000);
});

it("converts the scheduled time from the city's timezone", async () => {
  const { api, pressOrder } = await renderOrderForm({
    customer: { ...CUSTOMER, cityId: 'vladivostok' },
    draft: { mode: 'scheduled', scheduledLocalTime: '2027-01-16T10:00' },
  });

  await pressOrder();

  expect(api.getRequests('POST /orders')[0].body.scheduledAt).toBe('2027-01-16T00:00:00.000Z');
});

it('stores the idempotency key before it sends the request', async () => {
  let storedDraft;
  const response = async () => {
    storedDraft = JSON.parse(await AsyncStorage.getItem('kuzovok.draft')).state;
    return createOrder();
  };
  const { api, pressOrder } = await renderOrderForm({ response });

  await pressOrder();

  expect(getIdempotencyKeys(api)).toEqual([storedDraft.idempotencyKey]);
});

it.each([
  ['a lost response', NETWORK_FAILURE],
  ['a 503', createErrorResponse(503, 'database_unavailable')],
])('repeats the idempotency key after %s', async (_title, response) => {
  const { api, pressOrder } = await renderOrderForm({ response });

  await pressOrder();
  await pressOrder();

  const [firstKey, secondKey] = getIdempotencyKeys(api);
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

it('replaces the idempotency key after a refusal', async () => {
  const { api, pressOrder } = await renderOrderForm({
    response: createErrorResponse(409, 'estimate_changed'),
  });

  await pressOrder();
  await pressOrder();

  expect(new Set(getIdempotencyKeys(api)).size).toBe(2);
});

it('orders again with a new key if the stored key belongs to an ended order', async () => {
  const response = ({ headers }) =>
    createOrder({ status: headers['Idempotency-Key'] === 'old-key' ? 'completed' : 'searching' });
  const { api, pressOrder } = await renderOrderForm({
    response,
    draft: { idempotencyKey: 'old-key' },
  });

  await pressOrder();

  expect(getIdempotencyKeys(api)).toEqual(['old-key', expect.stringMatching(UUID_PATTERN)]);
});

it('shows the new price when the estimate has changed', async () => {
  const { api, pressOrder } = await renderOrderForm({
    response: createErrorResponse(409, 'estimate_changed'),
  });
  api.routes['GET /estimates'] = createEstimateList({ totalRub: 4200 });

  await pressOrder();

  expect(screen.getByText(/The price has changed/)).toBeOnTheScreen();
  expect(screen.getByText('≈ 4,200 ₽ for 2 h')).toBeOnTheScreen();
});

it('explains the refusal of a second immediate order', async () => {
  const { pressOrder } = await renderOrderForm({
    response: createErrorResponse(409, 'active_order_exists'),
  });

  await pressOrder();

  expect(screen.getByText(/You already have an active immediate order/)).toBeOnTheScreen();
});

it('removes a refusal once the form changes', async () => {
  const { user, pressOrder } = await renderOrderForm({
    response: createErrorResponse(409, 'active_order_exists'),
  });
  await pressOrder();

  await user.press(screen.getByLabelText('Add a mover'));

  expect(screen.queryByText(/You already have an active immediate order/)).toBeNull();
});

describe('after a lost response', () => {
  async function submitWithLostResponse(serverOrders) {
    const { api, pressOrder } = await renderOrderForm({ response: NETWORK_FAILURE });
    Object.assign(api.routes, createOrderRoutes(serverOrders));
    await pressOrder();
  }

  const createdOrder = createOrder({ createdAt: '2027-01-09T11:00:01.000Z' });

  it('opens the order that the server created', async () => {
    await submitWithLostResponse([createdOrder]);

    expect(screen.getByRole('heading', { name: 'Searching for a crew' })).toBeOnTheScreen();
  });

  it('deletes the draft of the order that the server created', async () => {
    await submitWithLostResponse([createdOrder]);

    expect(useDraftStore.getState()).toMatchObject({ dropoffs: [], idempotencyKey: null });
  });

  it.each([
    ['no order', []],
    ['an identical earlier order', [createOrder({ createdAt: '2027-01-09T10:59:00.000Z' })]],
    ['a different order from another phone', [{ ...createdOrder, moverCount: 1 }]],
  ])('asks to press Order again if the server has %s', async (_description, serverOrders) => {
    await submitWithLostResponse(serverOrders);

    expect(screen.getByText(/Press Order again/)).toBeOnTheScreen();
  });
});

describe('when the stored key was used with a different body', () => {
  async function submitWithUsedKey(existingOrder) {
    const refusal = createErrorResponse(409, 'idempotency_key_reused', { orderId: 'order-1' });
    const { api, pressOrder } = await renderOrderForm({
      response: ({ headers }) =>
        headers['Idempotency-Key'] === 'old-key' ? refusal : createOrder({ id: 'order-2' }),
      draft: { idempotencyKey: 'old-key' },
    });
    api.routes['GET /orders/order-1'] = existingOrder;
    await pressOrder();
    return api;
  }

  it('opens the existing order if only the price differs', async () => {
    const api = await submitWithUsedKey(createOrder({ estimateRub: 3600 }));

    expect(screen.getByRole('heading', { name: 'Searching for a crew' })).toBeOnTheScreen();
    expect(getIdempotencyKeys(api)).toEqual(['old-key']);
  });

  it('reports the existing order if the form was edited', async () => {
    const api = await submitWithUsedKey(createOrder({ moverCount: 1 }));

    expect(screen.getByText(/Your previous order went through/)).toBeOnTheScreen();
    expect(getIdempotencyKeys(api)).toEqual(['old-key']);
  });

  it('orders with a new key if the existing order has ended', async () => {
    const api = await submitWithUsedKey(createOrder({ moverCount: 1, status: 'no_crew' }));

    expect(getIdempotencyKeys(api)).toEqual(['old-key', expect.stringMatching(UUID_PATTERN)]);
  });
});
