import { screen } from '@testing-library/react-native';

import { createErrorResponse, NETWORK_FAILURE } from '../../testing/fakeApi';
import { createOrder } from '../../testing/fixtures';
import { createCrewOrder } from '../../testing/orderFixtures';
import { advanceTime, pressControl } from '../../testing/renderApp';
import { renderActiveOrder } from '../../testing/renderLiveOrder';

const CANCEL_ROUTE = 'POST /orders/order-1/cancel';
const CANCELLED_ORDER = createOrder({
  status: 'cancelled',
  version: 9,
  canCancel: false,
  cancelledBy: 'customer',
});

async function openCancelSheet(order, cancelResponse = CANCELLED_ORDER) {
  const app = await renderActiveOrder(order, { [CANCEL_ROUTE]: cancelResponse });
  await pressControl(app.user, 'Cancel');
  return app;
}

it('sends the chosen reason', async () => {
  const { api, user } = await openCancelSheet(createOrder());

  await user.press(screen.getByRole('radio', { name: 'Plans changed' }));
  await pressControl(user, 'Cancel order');

  expect(api.getRequests(CANCEL_ROUTE)).toMatchObject([
    { body: { reason: 'Plans changed', expectedFeeRub: 0 } },
  ]);
});

it('sends nothing when the customer keeps the order', async () => {
  const { api, user } = await openCancelSheet(createOrder());

  await pressControl(user, 'Keep order');

  expect(screen.queryByText('Cancel the order?')).toBeNull();
  expect(api.getRequests(CANCEL_ROUTE)).toEqual([]);
});

it('warns of the fee once a crew is assigned', async () => {
  await openCancelSheet(createCrewOrder('assigned'));

  expect(
    screen.getByText(
      'A crew is already assigned. A fee of 450 ₽, equal to 30 minutes of the vehicle rate, may apply',
    ),
  ).toBeVisible();
});

it('accepts exactly the fee on the button', async () => {
  const { api, user } = await openCancelSheet(createCrewOrder('assigned'));

  await pressControl(user, 'Cancel for 450 ₽');

  expect(api.getRequests(CANCEL_ROUTE)).toMatchObject([{ body: { expectedFeeRub: 450 } }]);
});

it('shows the warning when a crew is assigned while the sheet is open', async () => {
  const { server } = await openCancelSheet(createOrder());

  await server.publishOrder(createCrewOrder('assigned'));

  expect(screen.getByText(/A crew was assigned while you were cancelling/)).toBeVisible();
});

it('asks again when the server refuses a free cancellation', async () => {
  const refusal = createErrorResponse(409, 'cancellation_fee_changed', { cancellationFeeRub: 450 });
  const { api, server, user } = await openCancelSheet(createOrder(), refusal);
  server.order = createCrewOrder('assigned');

  await pressControl(user, 'Cancel order');

  expect(screen.getByRole('button', { name: 'Cancel for 450 ₽' })).toBeEnabled();
  expect(api.getRequests(CANCEL_ROUTE)).toMatchObject([{ body: { expectedFeeRub: 0 } }]);
});

it('becomes free when the promised arrival time passes', async () => {
  const { server } = await openCancelSheet(createCrewOrder('en_route'));
  await server.setTime('2027-01-09T11:29:00.000Z');
  server.order = createCrewOrder('en_route', { cancellationFeeRub: 0 });

  await server.setTime('2027-01-09T11:30:01.000Z');

  expect(screen.getByText('Cancelling is free right now')).toBeVisible();
});

it('offers support instead when the crew arrives while the sheet is open', async () => {
  const { server } = await openCancelSheet(createCrewOrder('en_route'));

  await server.publishOrder(createCrewOrder('arrived'));

  expect(screen.getByText(/can no longer be cancelled in the app/)).toBeVisible();
});

it('shows a failure and keeps the chosen reason', async () => {
  const { user } = await openCancelSheet(createOrder(), createErrorResponse(500, 'internal_error'));
  await user.press(screen.getByRole('radio', { name: 'Plans changed' }));

  await pressControl(user, 'Cancel order');

  expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Try again');
  expect(screen.getByRole('radio', { name: 'Plans changed' })).toBeChecked();
});

it('does not queue a cancellation that could not be sent', async () => {
  const { api, user } = await openCancelSheet(createOrder(), NETWORK_FAILURE);

  await pressControl(user, 'Cancel order');
  await advanceTime(10_000);

  expect(api.getRequests(CANCEL_ROUTE)).toHaveLength(1);
});

it('has no Cancel button once the crew has arrived', async () => {
  await renderActiveOrder(createCrewOrder('arrived'));

  expect(screen.getByRole('heading', { name: 'The crew has arrived' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});
