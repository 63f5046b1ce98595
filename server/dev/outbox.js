/**
 * @typedef {object} Outbox
 * @property {import('../src/gateways/kannelGateway.js').SmsGateway} smsGateway
 * @property {import('../src/gateways/gorushGateway.js').PushGateway} pushGateway
 * @property {{ phoneE164: string, text: string, code: string }[]} smsMessages Oldest first.
 * @property {{ token: string, title: string, body: string, data: object }[]} pushMessages
 */

/**
 * Creates SMS and push gateways that record and print each message instead of sending it.
 * @param {(line: string) => void} printLine
 * @returns {Outbox}
 */
export function createOutbox(printLine) {
  const smsMessages = [];
  const pushMessages = [];

  async function sendSms({ phoneE164, text }) {
    const [code] = text.match(/\d{6}/);
    smsMessages.push({ phoneE164, text, code });
    printLine(`SMS to ${phoneE164}: ${text}`);
  }

  async function sendPush({ token, title, body, data }) {
    pushMessages.push({ token, title, body, data });
    printLine(`Push: ${title}. ${body}`);
    return { isTokenInvalid: false };
  }

  return { smsGateway: { sendSms }, pushGateway: { sendPush }, smsMessages, pushMessages };
}
