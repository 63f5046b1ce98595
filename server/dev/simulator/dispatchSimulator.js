import { locateCrew } from './crewLocations.js';
import { assignSampleCrew, hasFirstCrew } from './crews.js';
import { planStep, SIMULATED_STATUSES } from './scenarios.js';

const CONFLICT_STATUS = 409;

/**
 * @typedef {object} DispatchSimulator
 * @property {() => import('./scenarios.js').Scenario} getScenario
 * @property {(scenario: import('./scenarios.js').Scenario) => void} setScenario
 * @property {() => Promise<void>} processOrders Applies due status changes and posts positions.
 */

/**
 * Creates a stand-in for the operator's dispatch system. It uses only the `/dispatch/*` endpoints.
 * @param {object} dependencies
 * @param {import('../apiClient.js').ApiClient} dependencies.dispatchApi
 * @param {{ getCurrentTime: () => Date }} dependencies.clock
 * @param {import('../../src/gateways/valhallaEngine.js').RoutingEngine} dependencies.routingEngine
 * @param {(line: string) => void} dependencies.printLine
 * @returns {DispatchSimulator}
 */
export function createDispatchSimulator({ dispatchApi, clock, routingEngine, printLine }) {
  let scenario = 'normal';

  function setScenario(newScenario) {
    scenario = newScenario;
  }

  async function processOrders() {
    if (scenario === 'no_crew') return;

    for (const order of await listActiveOrders()) {
      try {
        await processOrder(order);
      } catch (error) {
        // The customer can cancel an order after it was listed.
        if (error.status !== CONFLICT_STATUS) throw error;
      }
    }
  }

  async function listActiveOrders() {
    const pages = await Promise.all(
      SIMULATED_STATUSES.map((status) =>
        dispatchApi.get(`/dispatch/orders?status=${status}&limit=100`),
      ),
    );
    return pages.flatMap((page) => page.orders);
  }

  async function processOrder(order) {
    const time = clock.getCurrentTime();
    const step = planStep({ order, scenario, time, isFirstCrew: hasFirstCrew(order) });

    if (step.dueStatus) {
      const changedOrder = await changeStatus(order, step.dueStatus);
      printLine(`Order ${order.orderNumber}: ${changedOrder.status}`);
      if (changedOrder.status !== 'completed') await processOrder(changedOrder);
    } else if (order.crew.length > 0 && step.hasSignal) {
      const locations = await locateCrew(order, step, routingEngine);
      await dispatchApi.post('/dispatch/locations', {
        locations: locations.map((location) => ({
          ...location,
          orderId: order.id,
          recordedAt: time,
        })),
      });
    }
  }

  function changeStatus(order, status) {
    const orderPath = `/dispatch/orders/${order.id}`;
    if (status === 'assigned') return assignSampleCrew(dispatchApi, order);
    if (status === 'searching') return dispatchApi.delete(`${orderPath}/crew`);

    const billedHours = status === 'completed' ? order.estimatedCost.billableHours : undefined;
    return dispatchApi.post(`${orderPath}/status`, { status, billedHours });
  }

  return { getScenario: () => scenario, setScenario, processOrders };
}
