import { createHmac, hash } from 'node:crypto';

/**
 * Returns the SHA-256 of a value that is too random to enumerate, such as a session token.
 * @param {string} text
 * @returns {string}
 */
export function hashText(text) {
  return hash('sha256', text, 'base64url');
}

/**
 * Returns the HMAC-SHA-256 of a value that could be enumerated, such as a phone number or a code.
 * @param {string} secret
 * @param {string} text
 * @returns {string}
 */
export function hashWithSecret(secret, text) {
  return createHmac('sha256', secret).update(text).digest('base64url');
}
