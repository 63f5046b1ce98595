import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

/** @import { Config } from '../api/schema' */

const SUGGESTION_MARGIN_MINUTES = 15;
const SUGGESTION_STEP_MS = 30 * 60_000;

/**
 * @param {Date} now
 * @param {Config} config
 * @returns {{ earliestTime: Date, latestTime: Date }} The inclusive range of bookable times.
 */
export function getScheduleWindow(now, config) {
  return {
    earliestTime: addMinutes(now, config.minScheduleLeadMinutes),
    // Calendar days would follow the daylight saving time of the phone's timezone.
    latestTime: addHours(now, config.maxScheduleLeadDays * 24),
  };
}

/**
 * Returns the first half hour that stays bookable while the customer finishes the form.
 * @param {Date} earliestTime
 * @param {string} timezone
 * @returns {string} `yyyy-MM-ddTHH:mm` in `timezone`.
 */
export function suggestLocalTime(earliestTime, timezone) {
  const minimumMs = addMinutes(earliestTime, SUGGESTION_MARGIN_MINUTES).getTime();
  const suggestedMs = Math.ceil(minimumMs / SUGGESTION_STEP_MS) * SUGGESTION_STEP_MS;
  return formatInTimeZone(suggestedMs, timezone, "yyyy-MM-dd'T'HH:mm");
}

/**
 * @param {{ mode: 'now' | 'scheduled', scheduledLocalTime: string | null }} draft
 * @param {string} timezone
 * @returns {Date | null} Null for an immediate order, and until a time is chosen.
 */
export function getScheduledTime({ mode, scheduledLocalTime }, timezone) {
  if (mode !== 'scheduled' || scheduledLocalTime === null) return null;
  return fromZonedTime(scheduledLocalTime, timezone);
}
