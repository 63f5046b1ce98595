import { tokenizeText } from './tokenizer.js';
import { CITY_NICKNAMES } from './vocabulary.js';

/** @import { Interpretation } from './queryParser.js' */

const spellingsByCityId = new Map();

function getCitySpellings(city) {
  if (!spellingsByCityId.has(city.id)) {
    const names = [city.name, city.nameEn, ...(CITY_NICKNAMES[city.id] ?? [])];
    spellingsByCityId.set(city.id, names.map(tokenizeText));
  }
  return spellingsByCityId.get(city.id);
}

function removeSpelling(tokens, spellings) {
  for (const spelling of spellings) {
    const index = tokens.findIndex((_, startIndex) =>
      spelling.every(({ text }, offset) => text === tokens[startIndex + offset]?.text),
    );
    if (index !== -1) {
      const labelLength = ['г', 'гор', 'город'].includes(tokens[index - 1]?.text) ? 1 : 0;
      return tokens.toSpliced(index - labelLength, spelling.length + labelLength);
    }
  }
  return null;
}

/**
 * Returns the interpretations that name the city, each without that name.
 * @param {Interpretation[]} interpretations
 * @param {{ id: string, name: string, nameEn: string }} city
 * @returns {Interpretation[]}
 */
export function extractCityMentions(interpretations, city) {
  return interpretations.flatMap(({ house, nameTokens }) => {
    const remainingTokens = removeSpelling(nameTokens, getCitySpellings(city));
    return remainingTokens ? [{ house, nameTokens: remainingTokens }] : [];
  });
}
