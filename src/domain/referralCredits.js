/** @import { ReferralCredit } from '../api/schema' */

const DISPLAY_STATES = ['available', 'held', 'pending', 'used'];

/**
 * @param {ReferralCredit} credit
 * @returns {ReferralCredit['state'] | 'held'} `held` is an available credit on an active order.
 */
export function getCreditDisplayState(credit) {
  return credit.state === 'available' && credit.order ? 'held' : credit.state;
}

/**
 * @param {ReferralCredit[]} credits
 * @returns {ReferralCredit[]} A new array, from available credits to used ones.
 */
export function sortCredits(credits) {
  const getRank = (credit) => DISPLAY_STATES.indexOf(getCreditDisplayState(credit));
  return [...credits].sort((first, second) => getRank(first) - getRank(second));
}
