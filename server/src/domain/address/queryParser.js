import { extractHouseNumber } from './houseNumber.js';
import { listCompoundSpellings, respellTransliteration, switchKeyboardLayout } from './spelling.js';
import { tokenizeText } from './tokenizer.js';

/** @import { HouseNumber } from './houseNumber.js' */
/** @import { Token } from './tokenizer.js' */

/**
 * One way to divide a query into a house number and the names before or after it.
 * @typedef {{ house: HouseNumber | null, nameTokens: Token[] }} Interpretation
 */

const MAX_TOKEN_COUNT = 24;
const MAX_HOUSE_POSITION_COUNT = 4;

const PREMISES = 'квартира|кв|офис|оф|подъезд|под|этаж|эт|помещение|пом|комната|комн?|домофон';

/** Parts of a postal address that do not identify a building. */
const IGNORED_PHRASES = [
  /(?<!\d)[1-6]\d{5}(?![\d-])/g,
  /(?<!\p{L})\p{L}+(?:[сц]кая\s+(?:область|обл|республика|респ)|ский\s+край)(?!\p{L})/giu,
  /(?<!\p{L})(?:республика|респ|область|обл)[.\s]+\p{L}+/giu,
  new RegExp(`(?<!\\p{L})(?:${PREMISES})[.\\s№]*\\d+(?:\\p{L}(?!\\p{L}))?`, 'giu'),
  // «3 этаж», but only after a house number.
  /(?<=\d\D+)\d+(?:-?\p{L}{1,2})?\s+(?:подъезд|этаж)/giu,
];

const COORDINATES_PATTERN = /^([1-8]\d\.\d{3,})[,\s]+((?:1[0-7]|\d)\d\.\d{3,})$/;

function interpretText(text) {
  const addressText = IGNORED_PHRASES.reduce((rest, pattern) => rest.replace(pattern, ','), text);
  const tokens = tokenizeText(addressText).slice(0, MAX_TOKEN_COUNT);
  const numberIndexes = [...tokens.keys()].filter(
    (index) => tokens[index].kind === 'number' && tokens[index].separator !== '/',
  );
  const interpretations = numberIndexes
    .slice(0, MAX_HOUSE_POSITION_COUNT)
    .map((numberIndex) => extractHouseNumber(tokens, numberIndex));
  return [...interpretations, { house: null, nameTokens: tokens }];
}

/**
 * Returns every interpretation of a query. The parser cannot know that «8 марта 5» means house 5,
 * or whether Latin text is a transliteration or the wrong keyboard layout: the data decides.
 * @param {string} query
 * @returns {Interpretation[]}
 */
export function parseQuery(query) {
  const isLatin = /[a-z]/i.test(query) && !/[а-я]/i.test(query);
  const texts = isLatin
    ? new Set([query, respellTransliteration(query), switchKeyboardLayout(query)])
    : listCompoundSpellings(query.normalize('NFC'));
  return [...texts].flatMap(interpretText).filter(({ nameTokens }) => nameTokens.length > 0);
}

/**
 * Reads a query such as «55.79012, 49.11230», which is how a point without an address is named.
 * @param {string} query
 * @returns {{ lat: number, lon: number } | null}
 */
export function parseCoordinates(query) {
  const match = query.match(COORDINATES_PATTERN);
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}
