import { screen } from '@testing-library/react-native';

import { useDraftStore } from '../../stores/draftStore';
import { createErrorResponse } from '../../testing/fakeApi';
import { createCost, createOrder } from '../../testing/fixtures';
import { advanceTime } from '../../testing/renderApp';
import { renderActiveOrder } from '../../testing/renderLiveOrder';

const NEW_ORDER = createOrder({ id: 'order-2', orderNumber: 1049 });

function createEstimates(totalRub) {
  return {
    estimates: [
      {
        vehicleClass: 'medium',
        moverCount: 2,
        cost: createCost({ totalRub }),
        extraHalfHourRub: 1000,
      },
    ],
    route: { durationSeconds: 840, distanceMeters: 6100, polyline: '', isApproximate: false },
    discountPercent: 0,
  };
}

function renderNoCrew(overrides) {
  return renderActiveOrder(createOrder({ status: 'no_crew', canCancel: false, ...overrides }), {
    'GET /estimates': createEstimates(4200),
    'POST /orders': NEW_ORDER,
    'GET /orders/order-2': NEW_ORDER,
  });
}

async function pressRetry(user) {
  await user.press(screen.getByRole('button', { name: /Retry/ }));
  await advanceTime(0);
}

it('retries at the current price, which the button shows', async () => {
  const { api, user } = await renderNoCrew();
  expect(screen.getByRole('button', { name: /Retry/ })).toHaveTextContent(/4,200/);

  await pressRetry(user);

  expect(api.getRequests('POST /orders')).toMatchObject([
    { body: { pickup: { text: 'улица Пушкина, 52' }, moverCount: 2, expectedEstimateRub: 4200 } },
  ]);
});

it('follows the new order after Retry', async () => {
  const { user } = await renderNoCrew();

  await pressRetry(user);

  expect(screen.getByRole('heading', { name: 'Searching for a crew' })).toBeVisible();
});

it('retries a scheduled order as an immediate one', async () => {
  const { api, user } = await renderNoCrew({
    mode: 'scheduled',
    scheduledAt: '2027-01-09T11:15:00.000Z',
  });

  await pressRetry(user);

  expect(api.getRequests('POST /orders')[0].body.mode).toBe('now');
});

it('shows the new price when it changed before Retry', async () => {
  const { api, user } = await renderNoCrew();
  api.routes['POST /orders'] = createErrorResponse(409, 'estimate_changed');
  api.routes['GET /estimates'] = createEstimates(4400);

  await pressRetry(user);

  expect(screen.getByRole('alert')).toHaveTextContent(/The price has changed/);
  expect(screen.getByRole('button', { name: /Retry/ })).toHaveTextContent(/4,400/);
});

it('leads to the active order that blocks Retry', async () => {
  const { api, user } = await renderNoCrew();
  api.routes['POST /orders'] = createErrorResponse(409, 'active_order_exists', {
    orderId: 'order-2',
  });
  await pressRetry(user);

  await user.press(screen.getByRole('button', { name: /You already have an active/ }));

  expect(await screen.findByRole('heading', { name: 'Searching for a crew' })).toBeVisible();
});

it('copies the order to a scheduled draft on Schedule', async () => {
  const { user } = await renderNoCrew();

  await user.press(screen.getByRole('button', { name: 'Schedule' }));
  await advanceTime(0);

  expect(useDraftStore.getState()).toMatchObject({
    mode: 'scheduled',
    dropoffs: [{ text: 'Чистопольская улица, 33' }],
  });
});
