import { i18n } from '../../i18n';
import { formatRub } from '../../i18n/format';

/**
 * @param {import('../../api/schema').Order} order
 * @returns {string} A sentence with the price of each further half hour.
 */
export function formatExtraHalfHour({ extraHalfHourRub, discountPercent }) {
  const amount = formatRub(extraHalfHourRub);
  return discountPercent > 0
    ? i18n.t('activeOrder.work.extraHalfHourBeforeDiscount', { amount })
    : i18n.t('activeOrder.work.extraHalfHour', { amount });
}
