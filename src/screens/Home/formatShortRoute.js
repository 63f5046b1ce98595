const removeStreetType = (address) => address.text.replace(/(^|\s)улица(?=[\s,])/, '').trim();

/**
 * @param {import('../../api/schema').Order} order
 * @returns {string} The first and last stop on one line, for example `Пушкина, 52 → Баумана, 19`.
 */
export function formatShortRoute({ pickup, dropoffs }) {
  return `${removeStreetType(pickup)} → ${removeStreetType(dropoffs.at(-1))}`;
}
