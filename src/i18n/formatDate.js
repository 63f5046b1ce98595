import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatInTimeZone, getTimezoneOffset, toZonedTime } from 'date-fns-tz';

import { getServerTime } from '../api/serverClock';
import { i18n } from '.';
import { formatCityName } from './format';

/** @import { City } from '../api/schema' */

const DATE_LOCALES = { ru, en: enGB };
const RELATIVE_DAY_KEYS = { '-1': 'date.yesterday', 0: 'date.today', 1: 'date.tomorrow' };

/**
 * Formats an instant in the city's timezone and the app's language.
 * @param {Date | string | number} time
 * @param {City} city
 * @param {string} pattern A date-fns pattern.
 * @returns {string}
 */
export function formatInCity(time, city, pattern) {
  return formatInTimeZone(time, city.timezone, pattern, { locale: DATE_LOCALES[i18n.language] });
}

/**
 * @param {Date | string | number} time
 * @param {City} city
 * @returns {string} For example `14:05`.
 */
export function formatTime(time, city) {
  return formatInCity(time, city, 'HH:mm');
}

/**
 * @param {Date | string | number} time
 * @param {City} city
 * @returns {string} For example `Сегодня, 14:05`, `21 декабря, 10:00` or, for a later day,
 *   `16 января, сб, 10:00`.
 */
export function formatDateTime(time, city) {
  const dayOffset = differenceInCalendarDays(
    toZonedTime(time, city.timezone),
    toZonedTime(getServerTime(), city.timezone),
  );
  const relativeDayKey = RELATIVE_DAY_KEYS[dayOffset];
  const dayPattern = dayOffset > 0 ? i18n.t('date.futureDayPattern') : 'd MMMM';
  const dayText = relativeDayKey ? i18n.t(relativeDayKey) : formatInCity(time, city, dayPattern);
  return `${dayText}, ${formatTime(time, city)}`;
}

/**
 * @param {City} city
 * @returns {string | null} A label for times in the city, or null if the phone has the same offset.
 */
export function formatTimezoneLabel(city) {
  const now = getServerTime();
  const phoneOffsetMs = -now.getTimezoneOffset() * 60_000;
  if (getTimezoneOffset(city.timezone, now) === phoneOffsetMs) return null;
  return i18n.t('date.cityTime', { city: formatCityName(city) });
}
