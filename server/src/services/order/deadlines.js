import { and, eq, lte } from 'drizzle-orm';
import { runTransaction } from '../../db/connection.js';
import { LIMITS } from '../../domain/limits.js';
import { addMinutes } from '../../domain/time.js';
import { orders } from '../../models/order.js';
import { changeOrderStatus } from './statusChange.js';

/** SKIP LOCKED lets every instance run this at once, while each order is changed by only one. */
async function changeDueOrders(context, isDue, status) {
  let changedOrder;
  do {
    changedOrder = await runTransaction(context.db, async (tx) => {
      const [order] = await tx
        .select()
        .from(orders)
        .where(isDue)
        .limit(1)
        .for('no key update', { skipLocked: true });
      return order && changeOrderStatus(context, tx, order, { status, cause: 'deadline' });
    });
  } while (changedOrder);
}

/**
 * Starts the search for scheduled orders that are near their time, and ends expired searches.
 * @param {import('../../app.js').Context} context
 * @returns {Promise<void>}
 */
export async function processDeadlines(context) {
  const now = context.clock.getCurrentTime();
  const latestScheduledAt = addMinutes(now, LIMITS.scheduledSearchLeadMinutes);
  const isSearchDue = and(eq(orders.status, 'created'), lte(orders.scheduledAt, latestScheduledAt));
  const isSearchExpired = and(eq(orders.status, 'searching'), lte(orders.searchDeadlineAt, now));

  await changeDueOrders(context, isSearchDue, 'searching');
  await changeDueOrders(context, isSearchExpired, 'no_crew');
}
