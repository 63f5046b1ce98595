/**
 * @param {string} referralCode
 * @returns {string} A deep link that fills the code in at sign-up.
 */
export function createInviteLink(referralCode) {
  return `kuzovok://invite/${referralCode}`;
}

/**
 * @param {string | null} url
 * @returns {string | null} The referral code, or null if `url` is not an invite link.
 */
export function parseInviteLink(url) {
  return url?.match(/\/invite\/([a-z\d]+)/i)?.[1].toUpperCase() ?? null;
}
