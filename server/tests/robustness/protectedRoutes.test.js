import { expect, it } from 'vitest';
import { createCustomer } from '../support/accounts.js';
import { setUpOrderServer } from '../support/orders.js';
import { TEST_ENV } from '../support/testEnv.js';
import { OPERATIONS } from './operations.js';
import { createValidRequest, sendRequest } from './validRequests.js';

// Listed here, not read from the routes, so that a route made public by mistake fails the test.
const PUBLIC_OPERATION_NAMES = [
  'GET /health',
  'GET /config',
  'GET /cities',
  'POST /auth/code',
  'POST /auth/verify',
];

const server = setUpOrderServer();

const createSessionToken = async () => (await createCustomer(server)).token;

const CREDENTIALS = [
  {
    title: 'no token',
    pathPattern: /^/,
    getToken: () => undefined,
    expected: [401, 'unauthorized'],
  },
  {
    title: 'an unknown token',
    pathPattern: /^/,
    getToken: () => 'unknown',
    expected: [401, 'unauthorized'],
  },
  {
    title: 'the dispatch key',
    pathPattern: /^\/(?!dispatch)/,
    getToken: () => TEST_ENV.DISPATCH_API_KEY,
    expected: [401, 'unauthorized'],
  },
  {
    title: 'a session token',
    pathPattern: /^\/dispatch/,
    getToken: createSessionToken,
    expected: [401, 'unauthorized'],
  },
  {
    title: "another customer's token",
    pathPattern: /^\/(?!dispatch).*{id}/,
    getToken: createSessionToken,
    expected: [404, 'not_found'],
  },
];

const CASES = OPERATIONS.filter(({ name }) => !PUBLIC_OPERATION_NAMES.includes(name)).flatMap(
  (operation) =>
    CREDENTIALS.filter(({ pathPattern }) => pathPattern.test(operation.pathTemplate)).map(
      (credential) => [operation.name, credential.title, operation, credential],
    ),
);

it.each(CASES)('%s refuses %s', async (_name, _title, operation, { getToken, expected }) => {
  const request = await createValidRequest(server, operation);

  const response = await sendRequest(server, operation, { ...request, token: await getToken() });

  expect([response.status, response.body.code]).toEqual(expected);
});
