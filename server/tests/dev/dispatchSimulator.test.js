import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { createDispatchSimulator } from '../../dev/simulator/dispatchSimulator.js';
import { calculateDistanceMeters } from '../../src/domain/serviceArea.js';
import { createCustomer } from '../support/accounts.js';
import { postStatus } from '../support/dispatch.js';
import { SCHEDULED_FOR_NOON } from '../support/fixtures.js';
import { createOrder, getOrder, postCancellation, setUpOrderServer } from '../support/orders.js';
import { TEST_ENV } from '../support/testEnv.js';

const server = setUpOrderServer();

async function startSimulation(scenario, orderOverrides) {
  const dispatchApi = createApiClient(server.url, TEST_ENV.DISPATCH_API_KEY);
  const { clock, routingEngine } = server;
  const simulator = createDispatchSimulator({ dispatchApi, clock, routingEngine, printLine() {} });
  simulator.setScenario(scenario);
  const customer = await createCustomer(server);
  const order = await createOrder(customer, orderOverrides);
  onTestFinished(() => postStatus(server, order, 'cancelled'));

  /** Runs the simulator after each delay, and returns the order as the customer then sees it. */
  async function runAfterSeconds(...delaysSeconds) {
    for (const seconds of delaysSeconds) {
      clock.advance({ seconds });
      await server.processDeadlines();
      await simulator.processOrders();
    }
    return getOrder(customer, order);
  }

  return { runAfterSeconds, dispatchApi, cancelOrder: () => postCancellation(customer, order) };
}

describe('the normal scenario', () => {
  it('completes an order in 114 seconds, at its estimate', async () => {
    const { runAfterSeconds } = await startSimulation('normal');

    const order = await runAfterSeconds(7, 5, 50, 14, 38);

    expect(order).toMatchObject({ status: 'completed', finalRub: 4000 });
  });

  it('puts the van halfway after half of the drive, with the remaining time', async () => {
    const { runAfterSeconds } = await startSimulation('normal');

    const { crew, pickup } = await runAfterSeconds(7, 5, 25);

    expect(calculateDistanceMeters(crew[0].location, pickup)).toBeCloseTo(1400, -1);
    expect(crew[0].location.etaSeconds).toBe(280);
  });

  it('points the van toward the drop-off', async () => {
    const { runAfterSeconds } = await startSimulation('normal');

    const { crew } = await runAfterSeconds(7, 5, 50, 14, 19);

    expect(crew[0].location.heading).toBe(344);
  });

  it.each([
    [1, [true]],
    [3, [true, true, false]],
  ])('seats %i movers in the van as %j', async (moverCount, expectedIsInVan) => {
    const { runAfterSeconds } = await startSimulation('normal', { moverCount });

    const { crew } = await runAfterSeconds(7);

    const [van, ...movers] = crew.map((member) => member.location);
    expect(movers.map((mover) => calculateDistanceMeters(mover, van) === 0)).toEqual(
      expectedIsInVan,
    );
  });

  it.each([
    [41, 'assigned'],
    [42, 'en_route'],
  ])(
    'has a scheduled order, %i minutes after assignment, in status %s',
    async (minutes, expectedStatus) => {
      const { runAfterSeconds } = await startSimulation('normal', SCHEDULED_FOR_NOON);
      await runAfterSeconds(135 * 60, 7);

      const order = await runAfterSeconds(minutes * 60);

      expect(order.status).toBe(expectedStatus);
    },
  );

  it('skips an order that is cancelled after it was listed', async () => {
    const { runAfterSeconds, dispatchApi, cancelOrder } = await startSimulation('normal');
    const stalePage = await dispatchApi.get('/dispatch/orders?status=searching');
    vi.spyOn(dispatchApi, 'get').mockResolvedValueOnce(stalePage);
    await cancelOrder().expect(200);

    const order = await runAfterSeconds(7);

    expect(order).toMatchObject({ status: 'cancelled', crew: [] });
  });
});

describe('the other scenarios', () => {
  it('no_crew lets the search time out', async () => {
    const { runAfterSeconds } = await startSimulation('no_crew');

    expect(await runAfterSeconds(7, 593)).toMatchObject({ status: 'no_crew' });
  });

  it.each([
    [104, '2027-03-01T09:00:12.000Z'],
    [105, '2027-03-01T09:01:57.000Z'],
  ])('lost_signal has, %i s into the drive, a position from %s', async (seconds, expectedTime) => {
    const { runAfterSeconds } = await startSimulation('lost_signal');

    const { crew } = await runAfterSeconds(7, 5, seconds);

    expect(crew[0].location.recordedAt).toBe(expectedTime);
  });

  it('late is 10 minutes away at the promised time', async () => {
    const { runAfterSeconds } = await startSimulation('late');

    const { crew } = await runAfterSeconds(7, 5, 1788);

    expect(crew[0].location.etaSeconds).toBe(600);
  });

  it('crew_withdrawal restarts the search', async () => {
    const { runAfterSeconds } = await startSimulation('crew_withdrawal');

    expect(await runAfterSeconds(7, 5, 15)).toMatchObject({ status: 'searching', crew: [] });
  });

  it('crew_withdrawal lets the second crew arrive', async () => {
    const { runAfterSeconds } = await startSimulation('crew_withdrawal');
    await runAfterSeconds(7, 5, 15);

    expect(await runAfterSeconds(7, 5, 15, 35)).toMatchObject({ status: 'arrived' });
  });
});
