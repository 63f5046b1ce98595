/**
 * Returns the sign-in message. It fits the 70 characters of one Cyrillic SMS.
 * @param {string} code
 * @returns {string}
 */
export function formatSignInSms(code) {
  return `Код для входа в Кузовок: ${code}. Никому его не сообщайте.`;
}
