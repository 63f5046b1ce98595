import { isNumericToken, tokenizeText } from './tokenizer.js';
import { FILLER_WORDS, HOUSE_MARKERS, HOUSE_PREFIXES } from './vocabulary.js';

/** @import { Token } from './tokenizer.js' */

/**
 * «вл33А корпус 1» is `{ prefix: 'вл', number: '33', suffixes: ['а', 'к', '1'] }`.
 * @typedef {{ prefix: string, number: string, suffixes: string[] }} HouseNumber
 */

function shortenTokens(tokens, shortForms) {
  return tokens.map((token) => shortForms.get(token.text)?.[0] ?? token.text).filter(Boolean);
}

function createHouseNumber(tokens) {
  const numberIndex = tokens.findIndex(isNumericToken);
  if (numberIndex === -1) return { prefix: '', number: '', suffixes: [] };
  return {
    prefix: shortenTokens(tokens.slice(0, numberIndex), HOUSE_PREFIXES).join(''),
    number: tokens[numberIndex].text,
    suffixes: shortenTokens(tokens.slice(numberIndex + 1), HOUSE_MARKERS),
  };
}

function isHouseSuffix(token, nextToken) {
  if (token.kind === 'number') return !token.separator.includes(',');
  const precedesName = nextToken?.kind === 'word' && !HOUSE_MARKERS.has(nextToken.text);
  // In «19 г. Казань» the letter belongs to the name, and in «19г Казань» to the house.
  if (precedesName && FILLER_WORDS.has(token.text)) return /^-?$/.test(token.separator);
  return token.kind === 'letter' || HOUSE_MARKERS.has(token.text);
}

/**
 * Parses text that holds only a house number. Without digits, `number` is empty.
 * @param {string} text
 * @returns {HouseNumber}
 */
export function parseHouseNumber(text) {
  return createHouseNumber(tokenizeText(text));
}

/**
 * Takes the house number whose digits are at `numberIndex` out of a query.
 * @param {Token[]} tokens
 * @param {number} numberIndex
 * @returns {{ house: HouseNumber, nameTokens: Token[] }}
 */
export function extractHouseNumber(tokens, numberIndex) {
  const hasPrefix = HOUSE_PREFIXES.has(tokens[numberIndex - 1]?.text);
  const startIndex = hasPrefix ? numberIndex - 1 : numberIndex;
  let endIndex = numberIndex + 1;
  while (endIndex < tokens.length && isHouseSuffix(tokens[endIndex], tokens[endIndex + 1])) {
    endIndex += 1;
  }
  return {
    house: createHouseNumber(tokens.slice(startIndex, endIndex)),
    nameTokens: tokens.toSpliced(startIndex, endIndex - startIndex),
  };
}
