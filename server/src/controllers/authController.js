import { revokeSession } from '../services/sessionService.js';
import { sendSignInCode, verifySignInCode } from '../services/signInService.js';

/** @import { RequestHandler } from 'express' */

/** @type {RequestHandler} */
export async function requestCode({ context, input, ip }, res) {
  res.json(await sendSignInCode(context, { ...input.body, ipAddress: ip }));
}

/** @type {RequestHandler} */
export async function verifyCode({ context, input }, res) {
  res.json(await verifySignInCode(context, input.body));
}

/** @type {RequestHandler} */
export async function signOut({ context, session }, res) {
  await revokeSession(context.db, session.id);
  res.status(204).end();
}
