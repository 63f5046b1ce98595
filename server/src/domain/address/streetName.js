import { tokenizeText } from './tokenizer.js';

/** @import { Token } from './tokenizer.js' */

/**
 * Tokenizes a stored street name. Beside «улица», another type is part of the name, as in
 * «Набережная улица»; so is a type or a filler word that stands alone.
 * @param {string} name
 * @returns {Token[]}
 */
export function tokenizeStreetName(name) {
  const tokens = tokenizeText(name);
  const nameTokens = tokens.filter((token) => token.text !== 'улица');
  const hasStreetType = nameTokens.length < tokens.length;
  for (const token of nameTokens) {
    const standsAlone = nameTokens.length === 1 && ['type', 'filler'].includes(token.kind);
    if (standsAlone || (hasStreetType && token.kind === 'type')) token.kind = 'word';
  }
  return tokens;
}

/**
 * Splits a stored locality such as «Казань, Салмачи» into its names other than the city's own.
 * @param {string} locality
 * @param {string} cityName
 * @returns {Token[][]}
 */
export function tokenizeLocality(locality, cityName) {
  return locality
    .split(', ')
    .filter((name) => name !== cityName)
    .map(tokenizeText);
}
