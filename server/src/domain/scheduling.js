import { LIMITS } from './limits.js';
import { addMinutes, MINUTES_PER_DAY } from './time.js';

const SCHEDULED_SEARCH_CUTOFF_MINUTES = 15;

/**
 * @param {Date} scheduledAt
 * @param {Date} now
 * @returns {boolean}
 */
export function isWithinScheduleWindow(scheduledAt, now) {
  const earliestTime = addMinutes(now, LIMITS.minScheduleLeadMinutes);
  const latestTime = addMinutes(now, LIMITS.maxScheduleLeadDays * MINUTES_PER_DAY);
  return scheduledAt >= earliestTime && scheduledAt <= latestTime;
}

/**
 * Returns the deadlines of a new order.
 * @param {Date | null} scheduledAt Null for an immediate order.
 * @param {Date} now
 * @returns {{ promisedArrivalAt: Date, searchDeadlineAt: Date }}
 */
export function calculateDeadlines(scheduledAt, now) {
  if (scheduledAt) {
    return {
      promisedArrivalAt: scheduledAt,
      searchDeadlineAt: addMinutes(scheduledAt, -SCHEDULED_SEARCH_CUTOFF_MINUTES),
    };
  }
  return {
    promisedArrivalAt: addMinutes(now, LIMITS.arrivalPromiseMinutes),
    searchDeadlineAt: addMinutes(now, LIMITS.searchTimeoutMinutes),
  };
}

/**
 * Returns the deadline of a search that restarts at `now`: at least one full search timeout away.
 * @param {Date} searchDeadlineAt
 * @param {Date} now
 * @returns {Date}
 */
export function extendSearchDeadline(searchDeadlineAt, now) {
  return new Date(Math.max(searchDeadlineAt, addMinutes(now, LIMITS.searchTimeoutMinutes)));
}
