import { requestCode, signOut, verifyCode } from '../controllers/authController.js';
import {
  codeRequestSchema,
  codeResponseSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from '../schemas/authSchemas.js';

/** @type {import('./router.js').Route[]} */
export const authRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: codeRequestSchema,
    responses: { 200: codeResponseSchema },
    errors: ['rate_limited', 'sms_unavailable'],
    handler: requestCode,
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: verifyRequestSchema,
    responses: { 200: verifyResponseSchema },
    errors: ['invalid_code', 'expired_code', 'too_many_attempts'],
    handler: verifyCode,
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the session and its push token',
    access: 'session',
    responses: { 204: null },
    handler: signOut,
  },
];
