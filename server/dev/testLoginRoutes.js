import { json, Router } from 'express';
import { ApiError } from '../src/errors.js';
import { createSession } from '../src/services/sessionService.js';
import { formatSignInSms } from '../src/texts/smsTexts.js';
import { TEST_LOGINS } from './settings.js';

const RESEND_AFTER_SECONDS = 60;

/**
 * Answers the sign-in requests of the test logins, with their fixed codes and without rate limits.
 * Any other phone number continues to the production routes.
 * @returns {Router}
 */
export function createTestLoginRouter() {
  return Router()
    .post('/auth/code', json(), skipUnlessTestLogin, sendFixedCode)
    .post('/auth/verify', json(), skipUnlessTestLogin, verifyFixedCode);
}

function skipUnlessTestLogin(req, res, next) {
  res.locals.testLogin = TEST_LOGINS.find((login) => login.phoneE164 === req.body?.phoneE164);
  next(res.locals.testLogin ? undefined : 'router');
}

async function sendFixedCode(req, res) {
  const { phoneE164, code } = res.locals.testLogin;
  await req.context.smsGateway.sendSms({ phoneE164, text: formatSignInSms(code) });
  res.json({ resendAfterSeconds: RESEND_AFTER_SECONDS });
}

async function verifyFixedCode(req, res) {
  const { phoneE164, code } = res.locals.testLogin;
  if (req.body.code !== code) {
    throw new ApiError('invalid_code', `The code of this test login is ${code}`);
  }
  res.json(await createSession(req.context, { phoneE164 }));
}
