import { deleteExpiredSessions } from '../services/sessionService.js';
import { deleteExpiredCodes } from '../services/signInService.js';
import { deleteExpiredLinks } from '../services/trackingService.js';

/**
 * Deletes expired sign-in codes, sessions and tracking links. Worker positions need no cleanup:
 * they are deleted in the transaction that ends their order.
 * @param {import('../app.js').Context} context
 * @returns {Promise<void>}
 */
export async function deleteExpiredData(context) {
  await deleteExpiredCodes(context);
  await deleteExpiredSessions(context);
  await deleteExpiredLinks(context);
}
