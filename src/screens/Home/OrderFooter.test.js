import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createEstimateList, PRICED_DRAFT } from '../../testing/estimateFixtures';
import { createErrorResponse, NETWORK_FAILURE } from '../../testing/fakeApi';
import { createOrder, CUSTOMER } from '../../testing/fixtures';
import { advanceTime, renderApp } from '../../testing/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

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

  expect(getIdempotencyKeys(api)).toEqual(['old-key', expect.not.stringMatching('old-key')]);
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
