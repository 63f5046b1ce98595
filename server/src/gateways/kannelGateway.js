import { sendGatewayRequest } from './gatewayRequest.js';

const DEFAULT_TIMEOUT_MS = 5000;
const ACCEPTED_STATUS = 202;
const UCS2_CODING = '2';
// Kannel queues messages while its SMS centre is offline. An expired code is not worth delivering.
const VALIDITY_MINUTES = 5;

const FAILURE_REASONS = {
  400: 'a parameter is missing or the recipient is denied',
  403: 'wrong username or password, or no route to the recipient',
  404: 'the URL path is not the sendsms URL',
  503: 'temporary failure',
};

/**
 * @typedef {object} SmsGateway
 * @property {(message: { phoneE164: string, text: string }) => Promise<void>} sendSms
 *   Rejects unless the gateway accepted the message.
 */

/**
 * Creates an SMS gateway over Kannel's `sendsms` HTTP interface.
 * @param {{ url: string, timeoutMs?: number }} options `url` holds the credentials and the sender.
 * @returns {SmsGateway}
 */
export function createKannelGateway({ url, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  async function sendSms({ phoneE164, text }) {
    const requestUrl = new URL(url);
    requestUrl.searchParams.set('to', phoneE164);
    requestUrl.searchParams.set('text', text);
    requestUrl.searchParams.set('validity', VALIDITY_MINUTES);
    // Without both of these, Kannel accepts Cyrillic text and delivers it corrupted.
    requestUrl.searchParams.set('coding', UCS2_CODING);
    requestUrl.searchParams.set('charset', 'UTF-8');

    const { status } = await sendGatewayRequest({
      gatewayName: 'Kannel',
      url: requestUrl,
      timeoutMs,
    });
    if (status !== ACCEPTED_STATUS) {
      const reason = FAILURE_REASONS[status] ?? `expected ${ACCEPTED_STATUS}`;
      throw new Error(`Kannel responded with status ${status}: ${reason}`);
    }
  }

  return { sendSms };
}
