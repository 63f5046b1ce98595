import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { orders } from '../../src/models/order.js';
import { createCustomer } from '../support/accounts.js';
import { SCHEDULED_FOR_NOON } from '../support/fixtures.js';
import { createOrder, earnCredit, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer();

/** Writes to the table directly, past the checks of the services. */
function updateOrderRow(order, changes) {
  return server.db.update(orders).set(changes).where(eq(orders.id, order.id)).execute();
}

it('the database refuses a second active immediate order', async () => {
  const customer = await createCustomer(server);
  await createOrder(customer);
  const scheduledOrder = await createOrder(customer, SCHEDULED_FOR_NOON);

  await expect(updateOrderRow(scheduledOrder, { mode: 'now' })).rejects.toMatchObject({
    cause: { constraint: 'orders_active_immediate_unique' },
  });
});

it('the database refuses one credit on two orders', async () => {
  const customer = await createCustomer(server);
  await earnCredit(server, customer);
  const { referralCreditId } = await createOrder(customer);
  const otherOrder = await createOrder(customer, SCHEDULED_FOR_NOON);

  await expect(updateOrderRow(otherOrder, { referralCreditId })).rejects.toMatchObject({
    cause: { constraint: 'orders_referral_credit_unique' },
  });
});
