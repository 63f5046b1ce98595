import { isSignificantToken, tokenizeText } from './tokenizer.js';
import { CITY_NICKNAMES } from './vocabulary.js';

/** @import { Interpretation } from './queryParser.js' */
/** @import { City } from '../serviceArea.js' */

const CITY_LABELS = ['г', 'гор', 'город'];

const spellingsByCityId = new Map();

function getCitySpellings(city) {
  if (!spellingsByCityId.has(city.id)) {
    const names = [city.name, city.nameEn, ...(CITY_NICKNAMES[city.id] ?? [])];
    spellingsByCityId.set(city.id, names.map(tokenizeText));
  }
  return spellingsByCityId.get(city.id);
}

function findCityTokens(tokens, city) {
  for (const spelling of getCitySpellings(city)) {
    const index = tokens.findIndex((_, startIndex) =>
      spelling.every(({ text }, offset) => text === tokens[startIndex + offset]?.text),
    );
    if (index !== -1) {
      const hasLabel = CITY_LABELS.includes(tokens[index - 1]?.text);
      return tokens.slice(hasLabel ? index - 1 : index, index + spelling.length);
    }
  }
  return [];
}

/**
 * Returns the first city that a query names, and whether the query also holds an address.
 * @param {Interpretation[]} interpretations
 * @param {City[]} cities
 * @returns {{ city: City, hasAddress: boolean } | null}
 */
export function findCityMention(interpretations, cities) {
  for (const { nameTokens } of interpretations.filter(({ house }) => !house)) {
    for (const city of cities) {
      const cityTokens = findCityTokens(nameTokens, city);
      if (cityTokens.length > 0) {
        const otherTokens = nameTokens.filter((token) => !cityTokens.includes(token));
        return { city, hasAddress: otherTokens.some(isSignificantToken) };
      }
    }
  }
  return null;
}

/**
 * Turns a city's name in a query into filler words, which a street may match but need not.
 * @param {Interpretation[]} interpretations
 * @param {City} city
 * @returns {Interpretation[]}
 */
export function markCityNameAsFiller(interpretations, city) {
  return interpretations.map(({ house, nameTokens }) => {
    const cityTokens = findCityTokens(nameTokens, city);
    const markToken = (token) =>
      cityTokens.includes(token) ? { ...token, kind: 'filler' } : token;
    return { house, nameTokens: nameTokens.map(markToken) };
  });
}
