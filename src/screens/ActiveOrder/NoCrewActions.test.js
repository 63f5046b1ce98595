import { screen } from '@testing-library/react-native';

import { useDraftStore } from '../../stores/draftStore';
import { createEstimateList } from '../../testing/estimateFixtures';
import { createErrorResponse } from '../../testing/fakeApi';
import { createOrder } from '../../testing/fixtures';
import { pressControl } from '../../testing/renderApp';
import { renderActiveOrder } from '../../testing/renderLiveOrder';

const NEW_ORDER = createOrder({ id: 'order-2', orderNumber: 1049 });

function renderNoCrew(overrides) {
  return renderActiveOrder(createOrder({ status: 'no_crew', canCancel: false, ...overrides }), {
    'GET /estimates': createEstimateList({ totalRub: 4200 }),
    'POST /orders': NEW_ORDER,
    'GET /orders/order-2': NEW_ORDER,
  });
}

it('retries at the current price, which the button shows', async () => {
  const { api, user } = await renderNoCrew();
  expect(screen.getByRole('button', { name: /Retry/ })).toHaveTextContent(/4,200/);

  await pressControl(user, /Retry/);

  expect(api.getRequests('POST /orders')).toMatchObject([
    { body: { pickup: { text: 'улица Пушкина, 52' }, moverCount: 2, expectedEstimateRub: 4200 } },
  ]);
});

it('follows the new order after Retry', async () => {
  const { user } = await renderNoCrew();

  await pressControl(user, /Retry/);

  expect(screen.getByRole('heading', { name: 'Searching for a crew' })).toBeVisible();
});

it('retries a scheduled order as an immediate one', async () => {
  const { api, user } = await renderNoCrew({
    mode: 'scheduled',
    scheduledAt: '2027-01-09T11:15:00.000Z',
  });

  await pressControl(user, /Retry/);

  expect(api.getRequests('POST /orders')[0].body.mode).toBe('now');
});

it('shows the new price when it changed before Retry', async () => {
  const { api, user } = await renderNoCrew();
  api.routes['POST /orders'] = createErrorResponse(409, 'estimate_changed');
  api.routes['GET /estimates'] = createEstimateList({ totalRub: 4400 });

  await pressControl(user, /Retry/);

  expect(screen.getByRole('alert')).toHaveTextContent(/The price has changed/);
  expect(screen.getByRole('button', { name: /Retry/ })).toHaveTextContent(/4,400/);
});

it('leads to the active order that blocks Retry', async () => {
  const { api, user } = await renderNoCrew();
  api.routes['POST /orders'] = createErrorResponse(409, 'active_order_exists', {
    orderId: 'order-2',
  });
  await pressControl(user, /Retry/);

  await user.press(screen.getByRole('button', { name: /You already have an active/ }));

  expect(await screen.findByRole('heading', { name: 'Searching for a crew' })).toBeVisible();
});

it('copies the order to a scheduled draft on Schedule', async () => {
  const { user } = await renderNoCrew();

  await pressControl(user, 'Schedule');

  expect(useDraftStore.getState()).toMatchObject({
    mode: 'scheduled',
    dropoffs: [{ text: 'Чистопольская улица, 33' }],
  });
});
