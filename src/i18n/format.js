import { i18n } from '.';

/** @import { AddressDetails, Order, City } from '../api/schema' */

/**
 * @param {number} amountRub
 * @returns {string} For example `3 600 ₽`.
 */
export function formatRub(amountRub) {
  return i18n.t('units.rub', { value: amountRub });
}

/**
 * @param {number} amountRub
 * @returns {string} For example `≈ 3 600 ₽`.
 */
export function formatApproximateRub(amountRub) {
  return `≈\u00a0${formatRub(amountRub)}`;
}

/**
 * @param {number} hourCount
 * @returns {string} For example `2,5 ч`.
 */
export function formatHours(hourCount) {
  return i18n.t('units.hours', { value: hourCount });
}

/**
 * @param {number} durationMinutes A whole number.
 * @returns {string} For example `14 мин`, `2 ч` or `1 ч 35 мин`.
 */
export function formatDuration(durationMinutes) {
  const hourCount = Math.floor(durationMinutes / 60);
  const minuteCount = durationMinutes % 60;
  const minutesText = i18n.t('units.minutes', { value: minuteCount });
  if (hourCount === 0) return minutesText;
  return minuteCount === 0 ? formatHours(hourCount) : `${formatHours(hourCount)} ${minutesText}`;
}

/**
 * @param {City} city
 * @returns {string} The name in the app's language.
 */
export function formatCityName(city) {
  return i18n.language === 'en' ? city.nameEn : city.name;
}

/**
 * @param {Pick<Order, 'vehicleClass' | 'moverCount'>} order
 * @returns {string} For example `Средний · 2 грузчика`.
 */
export function formatVehicleAndMovers({ vehicleClass, moverCount }) {
  return `${i18n.t(`vehicleClass.${vehicleClass}`)} · ${i18n.t('movers', { count: moverCount })}`;
}

/**
 * @param {AddressDetails} [details]
 * @returns {string} For example `подъезд 2, 3 этаж, кв. 14`; empty without details.
 */
export function formatAddressDetails(details = {}) {
  return [
    details.entrance && i18n.t('addressPart.entrance', { value: details.entrance }),
    details.floor && i18n.t('addressPart.floor', { value: details.floor }),
    details.apartment && i18n.t('addressPart.apartment', { value: details.apartment }),
    details.lift && i18n.t(`addressPart.lift.${details.lift}`),
    details.contactName,
  ]
    .filter(Boolean)
    .join(', ');
}

/**
 * @param {{ code?: string }} error
 * @returns {string} The customer's message for an API error code.
 */
export function formatError(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown']);
}
