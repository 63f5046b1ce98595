import { formatInTimeZone } from 'date-fns-tz';

import { devServer } from '../support/index.js';

/**
 * @param {number} leadMinutes
 * @param {string} [timezone]
 * @returns {Promise<string>} The picker's value for `leadMinutes` after the server's time.
 */
export async function getLocalTimeAfter(leadMinutes, timezone = 'Europe/Moscow') {
  const now = await devServer.getTime();
  return formatInTimeZone(now.getTime() + leadMinutes * 60_000, timezone, "yyyy-MM-dd'T'HH:mm");
}
