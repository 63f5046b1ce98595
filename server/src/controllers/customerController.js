import { deleteAccount } from '../services/accountDeletionService.js';
import * as customerService from '../services/customerService.js';
import * as pushService from '../services/pushService.js';
import { isCreditApplicable, listCredits } from '../services/referralService.js';

/** @import { RequestHandler } from 'express' */

/** @type {RequestHandler} */
export async function createCustomer({ context, session, input }, res) {
  res.status(201).json(await customerService.createCustomer(context, session, input.body));
}

/** @type {RequestHandler} */
export async function getCustomer({ context, session }, res) {
  res.json(await customerService.getCustomer(context.db, session.customerId));
}

/** @type {RequestHandler} */
export async function updateCustomer({ context, session, input }, res) {
  res.json(await customerService.updateCustomer(context, session.customerId, input.body));
}

/** @type {RequestHandler} */
export async function deleteCustomer({ context, session }, res) {
  await deleteAccount(context, session.customerId);
  res.status(204).end();
}

/** @type {RequestHandler} */
export async function getReferrals({ context, session }, res) {
  const { referralCode } = await customerService.getCustomer(context.db, session.customerId);
  const credits = await listCredits(context.db, session.customerId);
  res.json({
    referralCode,
    invitedCount: credits.length,
    availableCreditCount: credits.filter(isCreditApplicable).length,
    credits: credits.map((credit) => ({
      ...credit,
      usedOnOrderId: credit.state === 'used' ? credit.order.id : null,
    })),
  });
}

/** @type {RequestHandler} */
export async function registerDevice({ context, session, input }, res) {
  await pushService.registerDevice(context.db, session, input.body);
  res.status(204).end();
}
