import { listCompoundSpellings } from './spelling.js';
import { tokenizeLocality, tokenizeStreetName } from './streetName.js';
import { isNumericToken, isSignificantToken } from './tokenizer.js';
import { STREET_TYPES } from './vocabulary.js';

/** @import { Interpretation } from './queryParser.js' */

// Terms select the streets that are worth ranking. PostgreSQL only tests them for equality, so its
// locale has no effect. Terms are stored: after changing their form, import the addresses again.

const MAX_LOOKUP_TOKEN_COUNT = 10;
const MIN_PREFIX_LENGTH = 2;
const MAX_PREFIX_LENGTH = 10;
const MIN_TYPO_STEM_LENGTH = 4;
const MAX_TYPO_STEM_LENGTH = 6;

const LOOKUP_WEIGHTS = { prefix: 4, typo: 4, number: 3, locality: 3, type: 1, start: 1 };

function listPrefixes(word) {
  const prefixes = Array.from(word, (_, index) => word.slice(0, index + 1));
  return prefixes.slice(MIN_PREFIX_LENGTH - 1, MAX_PREFIX_LENGTH);
}

/** Two words that are one typo apart share a variant (the symmetric delete algorithm). */
function listTypoVariants(word) {
  const stem = word.slice(0, MAX_TYPO_STEM_LENGTH);
  if (stem.length < MIN_TYPO_STEM_LENGTH) return [stem];
  return [stem, ...Array.from(stem, (_, index) => stem.slice(0, index) + stem.slice(index + 1))];
}

function formatTerms(cityId, field, values) {
  return values.map((value) => `${cityId}:${field}:${value}`);
}

function listWords(tokens) {
  return tokens.filter((token) => token.kind === 'word').map((token) => token.text);
}

function hasWords(tokens) {
  return listWords(tokens).length > 0;
}

function listNameTokens(interpretations) {
  return interpretations.flatMap(({ nameTokens }) => nameTokens.slice(-MAX_LOOKUP_TOKEN_COUNT));
}

function listNumbers(tokens) {
  return tokens.filter(isNumericToken).map((token) => token.text);
}

function listTypes(tokens) {
  return tokens.flatMap((token) => STREET_TYPES.get(token.text) ?? []);
}

function listRareTypes(tokens) {
  return listTypes(tokens).filter((type) => type !== 'street');
}

/** The first keystrokes of a query, such as «ул» or «проспект П», give a type and a letter. */
function listStarts(tokens, letterKind) {
  const letters = tokens.filter(({ kind }) => kind === letterKind).map(({ text }) => text[0]);
  return [...listTypes(tokens), ...letters];
}

/**
 * Returns the terms under which a street is stored.
 * @param {{ name: string, locality: string, isSuburban: boolean }} street
 * @param {{ id: string, name: string }} city
 * @returns {string[]}
 */
export function createStreetTerms({ name, locality, isSuburban }, city) {
  const tokens = listCompoundSpellings(name).flatMap(tokenizeStreetName);
  const words = listWords(tokens);
  // A type is a term only where it is the name: «Набережная улица», «квартал 164».
  const distinctiveTokens =
    words.length > 0 ? tokens.filter(({ kind }) => kind === 'word') : tokens;
  const localityWords = listWords(tokenizeLocality(locality, city.name).flat());
  const terms = [
    ...formatTerms(city.id, 'prefix', words.flatMap(listPrefixes)),
    ...formatTerms(city.id, 'typo', words.flatMap(listTypoVariants)),
    ...formatTerms(city.id, 'number', listNumbers(tokens)),
    ...formatTerms(city.id, 'locality', localityWords.flatMap(listPrefixes)),
    ...formatTerms(city.id, 'locality', localityWords.flatMap(listTypoVariants)),
    ...formatTerms(city.id, 'type', listRareTypes(distinctiveTokens)),
    ...formatTerms(city.id, 'start', isSuburban ? [] : listStarts(tokens, 'word')),
  ];
  return [...new Set(terms)];
}

function restrictLookups(lookups, requiredLookups) {
  const requiredTerms = requiredLookups.flatMap(({ terms }) => terms);
  return lookups.map((lookup) => ({ ...lookup, requiredTerms }));
}

/**
 * Returns the index lookups for a query. A street scores a lookup's weight if it has one of its
 * `terms` and one of its `requiredTerms`.
 * @param {Interpretation[]} interpretations
 * @param {string} cityId
 * @returns {{ weight: number, terms: string[], requiredTerms: string[] }[]}
 */
export function createTermLookups(interpretations, cityId) {
  // The last number is rarely part of the name, unless the name has no words: «квартал 164».
  const tokensBesideHouse = listNameTokens(interpretations.filter(({ house }) => house));
  const tokens = hasWords(tokensBesideHouse) ? tokensBesideHouse : listNameTokens(interpretations);
  // Without other words, «пер» can be the start of «Первомайская».
  const words = hasWords(tokens)
    ? listWords(tokens)
    : tokens.filter((token) => !isNumericToken(token)).map((token) => token.text);
  const starts = tokens.some(isSignificantToken) ? [] : listStarts(tokens, 'letter');

  const createLookups = (field, values, listVariants = (value) => [value]) =>
    [...new Set(values)].map((value) => {
      const terms = formatTerms(cityId, field, listVariants(value));
      return { weight: LOOKUP_WEIGHTS[field], terms, requiredTerms: terms };
    });
  const prefixes = words.map((word) => word.slice(0, MAX_PREFIX_LENGTH));
  const byWord = [
    ...createLookups('prefix', prefixes),
    ...createLookups('typo', prefixes, listTypoVariants),
  ];
  const byDetail = [
    ...createLookups('number', listNumbers(tokens)),
    ...createLookups('type', listRareTypes(tokens)),
    ...createLookups('start', starts),
  ];
  const byLocality = createLookups('locality', prefixes, (word) => [
    word,
    ...listTypoVariants(word),
  ]);

  // Hundreds of streets share a number or a locality. Only those that match more are read.
  return [
    ...byWord,
    ...(hasWords(tokens) ? restrictLookups(byDetail, [...byWord, ...byLocality]) : byDetail),
    ...(tokensBesideHouse.length > 0
      ? restrictLookups(byLocality, [...byWord, ...byDetail])
      : byLocality),
  ];
}
