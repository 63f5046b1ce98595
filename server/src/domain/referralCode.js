import { randomInt } from 'node:crypto';

const CODE_LENGTH = 6;
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CYRILLIC_HOMOGLYPHS = 'АВЕКМНРСТУХ';
const LATIN_HOMOGLYPHS = 'ABEKMHPCTYX';

/**
 * Returns a random code without the easily confused 0, O, 1 and I.
 * @returns {string}
 */
export function generateReferralCode() {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/**
 * Converts typed input to the stored form: upper case, no spaces, Latin letters.
 * @param {string} input
 * @returns {string}
 */
export function normalizeReferralCode(input) {
  return [...input.toUpperCase().replaceAll(/\s/g, '')]
    .map((character) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(character)] ?? character)
    .join('');
}
