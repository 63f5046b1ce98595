import { expect, it } from 'vitest';
import { postStatus } from '../support/dispatch.js';
import {
  advanceOrder,
  createOrderInStatus,
  getOrder,
  postCancellation,
  setUpOrderServer,
} from '../support/orders.js';

const server = setUpOrderServer();

const FEES = [
  { status: 'created', cancellationFeeRub: 0 },
  { status: 'searching', cancellationFeeRub: 0 },
  { status: 'assigned', cancellationFeeRub: 450 },
  { status: 'en_route', cancellationFeeRub: 450 },
];

it.each(FEES)(
  'quotes $cancellationFeeRub RUB in status $status',
  async ({ status, cancellationFeeRub }) => {
    const { customer, order } = await createOrderInStatus(server, status);

    expect(await getOrder(customer, order)).toMatchObject({ canCancel: true, cancellationFeeRub });
  },
);

it.each(FEES)(
  'cancels for $cancellationFeeRub RUB in status $status',
  async ({ status, cancellationFeeRub }) => {
    const { customer, order } = await createOrderInStatus(server, status);

    const response = await postCancellation(customer, order, { expectedFeeRub: 450 });

    expect(response.body).toMatchObject({
      status: 'cancelled',
      canCancel: false,
      cancellationFeeRub,
    });
  },
);

it.each(['arrived', 'in_progress', 'completed', 'cancelled', 'no_crew'])(
  'is refused in status %s',
  async (status) => {
    const { customer, order } = await createOrderInStatus(server, status);

    expect(await postCancellation(customer, order)).toMatchObject({
      status: 409,
      body: { code: 'order_not_cancellable' },
    });
  },
);

it("records the customer's reason", async () => {
  const { customer, order } = await createOrderInStatus(server, 'searching');

  const response = await postCancellation(customer, order, { reason: 'Изменились планы' });

  expect(response.body).toMatchObject({
    cancelledBy: 'customer',
    cancelReason: 'Изменились планы',
  });
});

it.each([
  { seconds: 0, expectedFeeRub: 450 },
  { seconds: 1, expectedFeeRub: 0 },
])(
  'costs $expectedFeeRub RUB $seconds s after the promised arrival',
  async ({ seconds, expectedFeeRub }) => {
    const { customer, order } = await createOrderInStatus(server, 'en_route');
    server.clock.advance({ minutes: 30, seconds });

    const response = await postCancellation(customer, order);

    expect(response.body.cancellationFeeRub).toBe(expectedFeeRub);
  },
);

it('asks again when a crew was assigned after the customer saw no fee', async () => {
  const { customer, order } = await createOrderInStatus(server, 'searching');
  await advanceOrder(server, order, 'assigned');

  const response = await postCancellation(customer, order, { expectedFeeRub: 0 });

  expect(response.body).toMatchObject({
    code: 'cancellation_fee_changed',
    details: { cancellationFeeRub: 450 },
  });
});

it('is free when dispatch cancels', async () => {
  const { order } = await createOrderInStatus(server, 'en_route');

  const response = await postStatus(server, order, 'cancelled', { cancelReason: 'Поломка' });

  expect(response.body).toMatchObject({
    cancelledBy: 'dispatch',
    cancelReason: 'Поломка',
    cancellationFeeRub: 0,
  });
});
