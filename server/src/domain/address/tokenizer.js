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

/** Applied to the text before it is normalized. */
const REWRITES = [
  // Normalization merges й with the house letter И, so «2-й» becomes «2-ой».
  [/(\d[- ]?)[йyj](?!\p{L})/giu, '$1ой'],
  // A house letter joined to a building marker: «6Ас1», «2АлитК».
  [/(\d ?\p{L})(?=(?:корпус|корп|стр|[ксkcs])[. ]?\d|лит)/giu, '$1 '],
  // A building marker joined to its letter: «7 кА», «34 литК». A lower-case «кв» is an apartment.
  [/(\d\p{L}? ?(?:к|с|бл|лит))(?=\p{Lu}(?!\p{L}))/gu, '$1 '],
];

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
  const rewrittenText = REWRITES.reduce((result, rewrite) => result.replace(...rewrite), text);
  for (const [, separator, tokenText] of normalizeSpelling(rewrittenText).matchAll(TOKEN_PATTERN)) {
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

/**
 * Tells whether a token can identify a street, unlike a type, an initial or a filler word.
 * @param {Token} token
 * @returns {boolean}
 */
export function isSignificantToken(token) {
  return token.kind === 'word' || isNumericToken(token);
}
