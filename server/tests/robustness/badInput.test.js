import * as fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { storeSampleAddresses } from '../../src/services/addressImport/index.js';
import { getCity } from '../../src/services/cityService.js';
import { setUpOrderServer } from '../support/orders.js';
import { createExtremeValues, createInvalidValues } from './fieldValues.js';
import { OPERATIONS } from './operations.js';
import { createValidRequest, sendRequest } from './validRequests.js';

const SEED = 36;

const OPERATION_CASES = OPERATIONS.map((operation) => [operation.name, operation]);
const BODY_CASES = OPERATION_CASES.filter(([, operation]) => operation.hasBody);
// Each field has its own seed, so that fields of one type get different values.
const FIELD_CASES = OPERATIONS.flatMap((operation) =>
  operation.fields.map((field, fieldIndex) => [
    `${operation.name} ${field.path.join('.')}`,
    { operation, field, seed: SEED + fieldIndex },
  ]),
);
const SCALAR_CASES = FIELD_CASES.filter(
  ([, { field }]) => !['array', 'object'].includes(field.schema.type),
);
const ARRAY_CASES = FIELD_CASES.filter(([, { field }]) => field.schema.type === 'array');

const server = setUpOrderServer();

beforeAll(async () => {
  const address = {
    locality: 'Казань',
    street: 'улица Пушкина',
    house: '52',
    lat: 55.8,
    lon: 49.1,
  };
  await storeSampleAddresses(server.db, await getCity(server.db, 'kazan'), [address]);
});

function getValue(request, path) {
  return path.reduce((object, key) => object[key], request);
}

function replaceValue(request, path, value) {
  const changedRequest = structuredClone(request);
  getValue(changedRequest, path.slice(0, -1))[path.at(-1)] = value;
  return changedRequest;
}

function assertForValues({ examples, arbitrary }, { seed, randomRunCount }, assertValue) {
  return fc.assert(fc.asyncProperty(arbitrary, assertValue), {
    seed,
    examples: examples.map((example) => [example]),
    numRuns: examples.length + randomRunCount,
  });
}

async function expectValidationFailure(operation, request) {
  const response = await sendRequest(server, operation, request);
  expect([response.status, response.body.code]).toEqual([400, 'validation_failed']);
}

describe('the request that the other tests alter succeeds', () => {
  it.each(OPERATION_CASES)('%s', async (_title, operation) => {
    const request = await createValidRequest(server, operation);

    const response = await sendRequest(server, operation, request);

    expect(response.status).toBeOneOf([200, 201, 204]);
  });
});

describe('a wrong type, a value out of range or NUL fails validation', () => {
  it.each(FIELD_CASES)('%s', async (_title, { operation, field, seed }) => {
    const request = await createValidRequest(server, operation);

    await assertForValues(createInvalidValues(field), { seed, randomRunCount: 5 }, (value) =>
      expectValidationFailure(operation, replaceValue(request, field.path, value)),
    );
  });
});

describe('an extreme value succeeds or gets a 4xx with a code', () => {
  it.each(SCALAR_CASES)('%s', async (_title, { operation, field, seed }) => {
    await assertForValues(
      createExtremeValues(field),
      { seed, randomRunCount: 2 },
      async (value) => {
        const request = replaceValue(
          await createValidRequest(server, operation),
          field.path,
          value,
        );

        const response = await sendRequest(server, operation, request);

        expect(response.status).toBeLessThan(500);
        expect(response.body.code).toBeTypeOf(response.ok ? 'undefined' : 'string');
      },
    );
  });
});

describe('an array with too many items fails validation', () => {
  it.each(ARRAY_CASES)('%s', async (_title, { operation, field }) => {
    const request = await createValidRequest(server, operation);
    const [validItem] = getValue(request, field.path);
    const items = Array(field.schema.maxItems + 1).fill(validItem);

    await expectValidationFailure(operation, replaceValue(request, field.path, items));
  });
});

describe('truncated or deeply nested JSON fails validation', () => {
  it.each(BODY_CASES)('%s', async (_title, operation) => {
    const request = await createValidRequest(server, operation);
    const json = JSON.stringify(request.body);
    const bodies = {
      examples: ['['.repeat(40_000) + ']'.repeat(40_000)],
      arbitrary: fc.integer({ min: 1, max: json.length - 1 }).map((end) => json.slice(0, end)),
    };

    await assertForValues(bodies, { seed: SEED, randomRunCount: 5 }, (rawBody) =>
      expectValidationFailure(operation, { ...request, rawBody }),
    );
  });
});

describe('a 300 KB body is too large', () => {
  it.each(BODY_CASES)('%s', async (_title, operation) => {
    const request = await createValidRequest(server, operation);
    const body = { ...request.body, padding: 'x'.repeat(300_000) };

    const response = await sendRequest(server, operation, { ...request, body });

    expect([response.status, response.body.code]).toEqual([413, 'payload_too_large']);
  });
});
