import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseHouseNumber } from '../../src/domain/address/houseNumber.js';
import { parseQuery } from '../../src/domain/address/queryParser.js';
import { rankStreets } from '../../src/domain/address/ranking.js';
import { createStreetTerms, createTermLookups } from '../../src/domain/address/searchTerms.js';
import { normalizeSpelling } from '../../src/domain/address/spelling.js';

const KAZAN = { id: 'kazan', name: 'Казань' };

const letterArbitrary = fc.constantFrom(...'абвгдеёжзийклмнопрстуфхцчшщыэюя');
const nameArbitrary = fc
  .string({ unit: letterArbitrary, minLength: 3, maxLength: 9 })
  .map((stem) => `${stem}ова`);
const numberArbitrary = fc.integer({ min: 1, max: 999 }).map(String);

fc.configureGlobal({ seed: 1, numRuns: 300 });

function describeQuery(query) {
  return parseQuery(query).map(({ house, nameTokens }) => ({
    name: nameTokens.map(({ text }) => text).join(' '),
    house: house && [house.prefix + house.number, ...house.suffixes].join(' '),
  }));
}

function isStreetFound(name, query) {
  const street = { name, locality: 'Казань', isSuburban: false };
  const interpretations = parseQuery(query);
  const storedTerms = createStreetTerms(street, KAZAN);
  const lookupTerms = createTermLookups(interpretations, KAZAN.id).flatMap(({ terms }) => terms);
  const isSelected = lookupTerms.some((term) => storedTerms.includes(term));
  return isSelected && rankStreets([street], interpretations, KAZAN.name).length > 0;
}

describe('parseHouseNumber', () => {
  it.each([
    ['33', '', '33', []],
    ['33А к1', '', '33', ['а', 'к', '1']],
    ['126КОРПУС1', '', '126', ['к', '1']],
    ['2АлитК', '', '2', ['а', 'к']],
    ['7 кБ', '', '7', ['к', 'б']],
    ['2 c3', '', '2', ['с', '3']],
    ['8/01', '', '8', ['1']],
    ['владение 3 стр. 1', 'вл', '3', ['с', '1']],
  ])('parses %j', (text, prefix, number, suffixes) => {
    expect(parseHouseNumber(text)).toEqual({ prefix, number, suffixes });
  });
});

describe('parseQuery', () => {
  it('offers each number as the house, and none', () => {
    expect(describeQuery('8 марта 5')).toEqual([
      { name: 'марта 5', house: '8' },
      { name: '8 марта', house: '5' },
      { name: '8 марта 5', house: null },
    ]);
  });

  it('never reads an ordinal as the house', () => {
    expect(describeQuery('Садовая 2-я')).toEqual([{ name: 'садовая 2', house: null }]);
  });

  it('returns at most 15 interpretations of any text', async () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'12 ,-/кдiatsk'),
      maxLength: 200,
      size: 'max',
    });

    await fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(parseQuery(text).length).toBeLessThanOrEqual(15);
      }),
    );
  });

  it('reads every spelling of a building the same way', async () => {
    const markerArbitrary = fc.constantFrom('к', ' к ', 'К', 'k', ' корп. ', ', корпус ');

    await fc.assert(
      fc.property(
        nameArbitrary,
        numberArbitrary,
        markerArbitrary,
        numberArbitrary,
        (name, number, marker, building) => {
          const [{ house }] = describeQuery(`${name} ${number}${marker}${building}`);
          expect(house).toBe(`${number} к ${building}`);
        },
      ),
    );
  });

  it.each([
    ['letter case', (query) => query.toUpperCase()],
    ['е typed for ё', (query) => query.replaceAll('ё', 'е')],
    ['decomposed letters', (query) => query.normalize('NFD')],
    ['spacing and commas', (query) => `  ${query.replace(' ', ' ,\u00A0')} `],
    ['a postal code and an apartment', (query) => `420111, ${query}, кв. 4, подъезд 2`],
  ])('ignores %s', async (_, retypeQuery) => {
    await fc.assert(
      fc.property(nameArbitrary, numberArbitrary, (name, number) => {
        const query = `${name} ${number}`;
        expect(describeQuery(retypeQuery(query))).toEqual(describeQuery(query));
      }),
    );
  });
});

describe('normalizeSpelling', () => {
  it('is idempotent', async () => {
    const textArbitrary = fc.string({
      unit: fc.oneof(letterArbitrary, fc.string({ maxLength: 1 })),
    });

    await fc.assert(
      fc.property(textArbitrary.map(normalizeSpelling), (text) => {
        expect(normalizeSpelling(text)).toBe(text);
      }),
    );
  });
});

describe('street matching', () => {
  it('finds a street by any prefix of its name', async () => {
    await fc.assert(
      fc.property(nameArbitrary, fc.integer({ min: 2, max: 12 }), (name, length) => {
        expect(isStreetFound(`улица ${name}`, name.slice(0, length))).toBe(true);
      }),
    );
  });

  it.each([
    ['a wrong letter', (letters, index, letter) => letters.with(index, letter)],
    ['a missing letter', (letters, index) => letters.toSpliced(index, 1)],
    ['an extra letter', (letters, index, letter) => letters.toSpliced(index, 0, letter)],
    [
      'two swapped letters',
      (letters, index) => letters.toSpliced(index, 2, letters[index + 1], letters[index]),
    ],
  ])('finds a street typed with %s', async (_, addTypo) => {
    await fc.assert(
      fc.property(nameArbitrary, fc.nat(), letterArbitrary, (name, position, letter) => {
        const typedName = addTypo([...name], position % (name.length - 1), letter).join('');
        expect(isStreetFound(`улица ${name}`, `${typedName} 5`)).toBe(true);
      }),
    );
  });
});
