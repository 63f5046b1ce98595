import { beforeEach, expect, it } from 'vitest';
import { deleteExpiredData } from '../../src/jobs/cleanup.js';
import { sessions } from '../../src/models/session.js';
import { signInCodes } from '../../src/models/signInCode.js';
import { trackingLinks } from '../../src/models/trackingLink.js';
import { createOrderInStatus, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer();
const TABLES = [signInCodes, trackingLinks, sessions];

beforeEach(() => Promise.all(TABLES.map((table) => server.db.delete(table))));

it.each([
  { elapsed: { minutes: 4 }, expectedCounts: [1, 1, 1] },
  { elapsed: { minutes: 5 }, expectedCounts: [0, 1, 1] },
  { elapsed: { minutes: 60 }, expectedCounts: [0, 0, 1] },
  { elapsed: { days: 90 }, expectedCounts: [0, 0, 0] },
])(
  'leaves $expectedCounts codes, links and sessions after $elapsed',
  async ({ elapsed, expectedCounts }) => {
    const { customer, order } = await createOrderInStatus(server, 'completed');
    await customer.client.post(`/orders/${order.id}/tracking-link`).expect(201);
    await customer.client.post('/auth/code').send({ phoneE164: customer.phoneE164 }).expect(200);
    server.clock.advance(elapsed);

    await deleteExpiredData(server);

    expect(await Promise.all(TABLES.map((table) => server.db.$count(table)))).toEqual(
      expectedCounts,
    );
  },
);
