import { createCost, createOrder, SERVER_TIME } from './fixtures';

/** @import { CrewMember, Order } from '../api/schema' */

const STATUS_SEQUENCE = ['created', 'searching', 'assigned', 'en_route', 'arrived', 'in_progress'];

const MOVER_FIELDS = {
  role: 'mover',
  vehiclePlate: null,
  vehicleModel: null,
  vetted: true,
  phoneE164: null,
  location: null,
};

/** @type {CrewMember[]} */
export const CREW = [
  {
    ...MOVER_FIELDS,
    id: 'driver',
    role: 'driver',
    displayName: 'Рустам',
    vehiclePlate: 'К 482 МТ 116',
    vehicleModel: 'ГАЗель Next',
    phoneE164: '+79000000100',
  },
  { ...MOVER_FIELDS, id: 'mover-1', displayName: 'Артём' },
  { ...MOVER_FIELDS, id: 'mover-2', displayName: 'Тимур' },
];

/**
 * @param {Partial<CrewMember['location']>} [overrides]
 * @returns {CrewMember['location']} By default, 7 minutes from the pickup at `SERVER_TIME`.
 */
export function createLocation(overrides) {
  return {
    lat: 55.78,
    lon: 49.15,
    heading: 270,
    recordedAt: SERVER_TIME,
    etaSeconds: 420,
    ...overrides,
  };
}

/**
 * @param {'assigned' | 'en_route' | 'arrived' | 'in_progress'} status
 * @param {Partial<Order>} [overrides]
 * @returns {Order} An order that reached `status` at `SERVER_TIME`, one version for each status.
 */
export function createCrewOrder(status, overrides) {
  const statuses = STATUS_SEQUENCE.slice(0, STATUS_SEQUENCE.indexOf(status) + 1);
  const hasArrived = statuses.includes('arrived');
  return createOrder({
    status,
    version: statuses.length,
    statusTimes: Object.fromEntries(statuses.map((pastStatus) => [pastStatus, SERVER_TIME])),
    crew: CREW,
    crewIds: CREW.map(({ id }) => id),
    canCancel: !hasArrived,
    cancellationFeeRub: hasArrived ? 0 : 450,
    accruedCost: hasArrived ? createCost() : null,
    ...overrides,
  });
}

/** @returns {Order} An order completed at its estimate. */
export function createCompletedOrder() {
  const order = createCrewOrder('in_progress');
  return {
    ...order,
    status: 'completed',
    version: order.version + 1,
    statusTimes: { ...order.statusTimes, completed: SERVER_TIME },
    accruedCost: null,
    billedHours: 2,
    finalCost: createCost(),
    finalRub: 4000,
  };
}
