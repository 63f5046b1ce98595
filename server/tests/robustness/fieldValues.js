import * as fc from 'fast-check';

/** @import { Field } from './operations.js' */

/**
 * @typedef {object} FieldValues
 * @property {unknown[]} examples Always tried. `undefined` omits the field.
 * @property {fc.Arbitrary<unknown>} arbitrary Sampled after the examples.
 */

// Longer than any text that the API accepts, and shorter than Node's limit on a request's head.
const HUGE_TEXT = fc.stringMatching(/^[a-z]{2000,5000}$/);
const TEXT_WITH_NUL = 'a\0b';
const LONE_SURROGATE = '\ud83d';
const EXTREME_YEARS = ['0000', '1970', '2199', '9999'];

const VALUES_BY_TYPE = {
  string: fc.string(),
  number: fc.integer(),
  boolean: fc.boolean(),
  array: fc.array(fc.jsonValue({ maxDepth: 2 })),
  object: fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 2 })),
};

/**
 * @param {Field} field
 * @returns {FieldValues} Values that the field must refuse, among those its location can carry.
 */
export function createInvalidValues({ path: [location], schema, isRequired }) {
  if (location === 'header') return { examples: [], arbitrary: HUGE_TEXT };

  const examples = [TEXT_WITH_NUL, ...listOutOfRangeValues(schema)];
  if (location === 'path') return { examples, arbitrary: HUGE_TEXT };

  if (isRequired) examples.push(undefined);
  if (location === 'query') return { examples: [...examples, ['1', '2']], arbitrary: HUGE_TEXT };

  const ownType = schema.type === 'integer' ? 'number' : schema.type;
  const wrongTypes = Object.keys(VALUES_BY_TYPE).filter((type) => type !== ownType);
  return {
    examples: [...examples, LONE_SURROGATE],
    arbitrary: fc.oneof(HUGE_TEXT, ...wrongTypes.map((type) => VALUES_BY_TYPE[type])),
  };
}

function listOutOfRangeValues({ type, minimum, maximum, maxLength }) {
  if (type === 'integer') return [minimum - 1, maximum + 1, minimum + 0.5, Number.MAX_VALUE];
  if (type === 'number') return [minimum - 0.001, maximum + 0.001, Number.MAX_VALUE];
  return maxLength ? ['я'.repeat(maxLength + 1)] : [];
}

/**
 * @param {Field} field A field that is not an array or an object.
 * @returns {FieldValues} Values of the field's type and range, starting with its bounds.
 */
export function createExtremeValues({ path: [location], schema }) {
  const { type, format, minimum: min, maximum: max, minLength, maxLength } = schema;
  if (type === 'integer') return { examples: [min, max], arbitrary: fc.integer({ min, max }) };
  if (type === 'number') return { examples: [min, max], arbitrary: fc.double({ min, max }) };
  if (format === 'date-time') {
    return {
      examples: EXTREME_YEARS.map((year) => `${year}-06-01T00:00:00+14:00`),
      arbitrary: fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    };
  }
  if (maxLength && location !== 'header') {
    return {
      examples: ['"'.repeat(maxLength), "\\'%_$1🚚"],
      arbitrary: fc.string({ unit: 'binary', minLength, maxLength }),
    };
  }
  return { examples: [], arbitrary: createArbitrary(schema) };
}

function createArbitrary({ type, format, pattern, enum: enumValues }) {
  if (enumValues) return fc.constantFrom(...enumValues);
  if (format === 'uuid') return fc.uuid();
  return pattern ? fc.stringMatching(new RegExp(pattern)) : VALUES_BY_TYPE[type];
}
