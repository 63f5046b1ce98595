// Client of the dev server's /dev routes.
import { sendRequest } from './http.js';

const MORNING_UTC_HOUR = 7;

/** @returns {Promise<Date>} The server's time, which earlier tests may have advanced. */
export async function getTime() {
  const { time } = await sendRequest('GET', '/dev/state');
  return new Date(time);
}

/**
 * Advances the server's clock. Resolves after due deadlines are processed and heartbeats are sent.
 * @param {{ minutes?: number, seconds?: number }} duration
 */
export async function advanceClock({ minutes = 0, seconds = 0 }) {
  await sendRequest('POST', '/dev/clock/advance', { body: { seconds: minutes * 60 + seconds } });
}

/** Advances the server's clock to the next 10:00 in Moscow. */
export async function advanceClockToMorning() {
  const now = await getTime();
  const morning = new Date(now);
  morning.setUTCHours(MORNING_UTC_HOUR, 0, 0, 0);
  if (morning <= now) {
    morning.setUTCDate(morning.getUTCDate() + 1);
  }
  await advanceClock({ seconds: Math.ceil((morning - now) / 1000) });
}

/** @param {'normal' | 'no_crew' | 'lost_signal' | 'late' | 'crew_withdrawal'} scenario */
export async function setScenario(scenario) {
  await sendRequest('PUT', '/dev/scenario', { body: { scenario } });
}

/** @returns {Promise<{ smsMessages: object[], pushMessages: object[] }>} Oldest first. */
export function getOutbox() {
  return sendRequest('GET', '/dev/outbox');
}

/**
 * @param {string} phoneE164
 * @returns {Promise<string>} The last sign-in code sent to `phoneE164`.
 */
export async function getSmsCode(phoneE164) {
  const { smsMessages } = await getOutbox();
  const smsMessage = smsMessages.findLast((message) => message.phoneE164 === phoneE164);
  if (!smsMessage) {
    throw new Error(`The outbox has no SMS for phoneE164 ${phoneE164}`);
  }
  return smsMessage.code;
}
