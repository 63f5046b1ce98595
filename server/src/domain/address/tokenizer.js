import { normalizeSpelling } from './spelling.js';
import { FILLER_WORDS, NUMBER_ENDINGS, ORDINAL_WORDS, STREET_TYPES } from './vocabulary.js';

/**
 * @typedef {object} Token
 * @property {string} text Normalized letters, or digits without leading zeros.
 * @property {'word' | 'letter' | 'number' | 'ordinal' | 'type' | 'filler'} kind
 * @property {string} separator The characters between the previous token and this one.
 */

const PUNCTUATED_ABBREVIATIONS = [...STREET_TYPES.keys(), ...FILLER_WORDS].filter((spelling) =>
  /[-/]/.test(spelling),
);
const TOKEN_PATTERN = new RegExp(
  `([^\\p{L}\\d]*)((?:${PUNCTUATED_ABBREVIATIONS.join('|')})(?!\\p{L})|\\p{L}+|\\d+)`,
  'guy',
);
const SHORT_MASCULINE_ENDING = /(?<=\d[- ]?)[йyj](?!\p{L})/giu;

function classifyText(text) {
  if (/^\d/.test(text)) return { kind: 'number', text: text.replace(/^0+(?=\d)/, '') };
  if (ORDINAL_WORDS.has(text)) return { kind: 'ordinal', text: ORDINAL_WORDS.get(text) };
  if (text.length === 1) return { kind: 'letter', text };
  if (STREET_TYPES.has(text)) return { kind: 'type', text };
  if (FILLER_WORDS.has(text)) return { kind: 'filler', text };
  return { kind: 'word', text };
}

/**
 * Splits a query or a stored name into runs of letters and runs of digits.
 * @param {string} text
 * @returns {Token[]}
 */
export function tokenizeText(text) {
  const tokens = [];
  // Normalization merges й with the house letter И, so «2-й» is spelled out as «2-ой» first.
  const normalizedText = normalizeSpelling(text.replace(SHORT_MASCULINE_ENDING, 'ой'));
  for (const [, separator, tokenText] of normalizedText.matchAll(TOKEN_PATTERN)) {
    const previousToken = tokens.at(-1);
    if (previousToken?.kind === 'number' && isNumberEnding(tokenText, separator)) {
      previousToken.kind = 'ordinal';
    } else {
      tokens.push({ ...classifyText(tokenText), separator });
    }
  }
  return tokens;
}

function isNumberEnding(text, separator) {
  return NUMBER_ENDINGS.has(text) && !separator.includes(',');
}

/**
 * @param {Token} token
 * @returns {boolean}
 */
export function isNumericToken(token) {
  return token.kind === 'number' || token.kind === 'ordinal';
}
