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

/**
 * @param {Partial<Order>} [overrides]
 * @returns {Order} By default, a discounted order of 21 December that took half an hour longer.
 */
export function createCompletedOrder(overrides) {
  return createOrder({
    id: 'order-973',
    orderNumber: 973,
    status: 'completed',
    statusTimes: {
      created: '2026-12-21T07:00:00.000Z',
      searching: '2026-12-21T07:00:00.000Z',
      assigned: '2026-12-21T07:02:00.000Z',
      en_route: '2026-12-21T07:04:00.000Z',
      arrived: '2026-12-21T07:21:00.000Z',
      in_progress: '2026-12-21T07:25:00.000Z',
      completed: '2026-12-21T09:48:00.000Z',
    },
    crew: CREW,
    canCancel: false,
    discountPercent: 10,
    estimateRub: 3600,
    estimatedCost: createCost({ discountRub: 400, totalRub: 3600 }),
    billedHours: 2.5,
    finalRub: 4500,
    finalCost: createCost({
      billableHours: 2.5,
      vehicleRub: 2250,
      moversRub: 2750,
      discountRub: 500,
      totalRub: 4500,
    }),
    createdAt: '2026-12-21T07:00:00.000Z',
    ...overrides,
  });
}
