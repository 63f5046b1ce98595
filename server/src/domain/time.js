export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MINUTES_PER_DAY = 24 * 60;

/**
 * @param {Date} time
 * @param {number} minutes May be negative.
 * @returns {Date}
 */
export function addMinutes(time, minutes) {
  return new Date(time.getTime() + minutes * MS_PER_MINUTE);
}
