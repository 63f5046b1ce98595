const COUNTRY_CODE = '+7';
const MOBILE_NUMBER_PATTERN = /^9\d{9}$/;

/**
 * Accepts `+7`, `8`, `7` or no prefix before the ten digits, with any separators.
 * @param {string} text
 * @returns {string | null} The number in E.164, or null unless it is a Russian mobile number.
 */
export function parsePhoneInput(text) {
  const number = extractNumber(text);
  if (isForeignNumber(number)) return null;
  const nationalDigits = removePrefixes(number);
  return MOBILE_NUMBER_PATTERN.test(nationalDigits) ? COUNTRY_CODE + nationalDigits : null;
}

/**
 * Formats a phone field after each edit. Excess digits and foreign numbers are kept, because
 * truncating them would produce another person's valid number.
 * @param {string} text
 * @returns {string} For example `+7 900 12`. Backspace on the bare prefix empties the field.
 */
export function formatPhoneInput(text) {
  const number = extractNumber(text);
  if (number === '' || text === COUNTRY_CODE) return '';
  return isForeignNumber(number) ? number : formatPhone(COUNTRY_CODE + removePrefixes(number));
}

/**
 * @param {string} phoneE164 A Russian number.
 * @returns {string} For example `+7 900 123-45-67`.
 */
export function formatPhone(phoneE164) {
  const digits = phoneE164.slice(COUNTRY_CODE.length);
  const subscriberGroups = [digits.slice(3, 6), digits.slice(6, 8), digits.slice(8)];
  const nationalNumber = `${digits.slice(0, 3)} ${subscriberGroups.filter(Boolean).join('-')}`;
  return `${COUNTRY_CODE} ${nationalNumber.trim()}`;
}

// A number pasted after the field's own `+7` starts at the last plus sign.
function extractNumber(text) {
  return text.slice(Math.max(text.lastIndexOf('+'), 0)).replace(/[^+\d]/g, '');
}

function isForeignNumber(number) {
  return /^\+[^7]/.test(number);
}

// The second prefix is an 8 or a 7 that was entered after the field's own `+7`.
function removePrefixes(number) {
  return number.replace(/^(\+7?|[78])/, '').replace(/^[78](?=9)/, '');
}
