import { runTransaction } from '../../db/connection.js';
import { LIMITS } from '../../domain/limits.js';
import { calculateDeadlines, isWithinScheduleWindow } from '../../domain/scheduling.js';
import { ApiError } from '../../errors.js';
import { orders } from '../../models/order.js';
import { lockCustomer } from '../customerService.js';
import { estimateTripCost, planTrip } from '../estimateService.js';
import { hashText } from '../hashing.js';
import { getNextDiscount } from '../referralService.js';
import { findOrderByIdempotencyKey, listActiveOrders } from './orderQueries.js';
import { changeOrderStatus, recordStatus } from './statusChange.js';

const MAX_ACTIVE_SCHEDULED_ORDER_COUNT = 5;

async function findOriginalOrder(db, { customerId, idempotencyKey, requestHash }) {
  const order = idempotencyKey && (await findOrderByIdempotencyKey(db, customerId, idempotencyKey));
  if (order && order.requestHash !== requestHash) {
    const message = 'Idempotency-Key was already used with a different body';
    throw new ApiError('idempotency_key_reused', message, { orderId: order.id });
  }
  return order;
}

function assertScheduledTime(scheduledAt, now) {
  if (scheduledAt && !isWithinScheduleWindow(scheduledAt, now)) {
    throw new ApiError(
      'scheduled_time_out_of_range',
      `scheduledAt must be ${LIMITS.minScheduleLeadMinutes} minutes to ${LIMITS.maxScheduleLeadDays} days after ${now.toISOString()}`,
    );
  }
}

async function assertActiveOrderLimit(tx, customerId, mode) {
  const activeOrders = (await listActiveOrders(tx, customerId)).filter(
    (order) => order.mode === mode,
  );
  if (mode === 'now' && activeOrders.length > 0) {
    const message = 'The customer already has an active immediate order';
    throw new ApiError('active_order_exists', message, { orderId: activeOrders[0].id });
  }
  if (activeOrders.length >= MAX_ACTIVE_SCHEDULED_ORDER_COUNT) {
    const message = `The customer already has ${activeOrders.length} active scheduled orders`;
    throw new ApiError('scheduled_order_limit_reached', message);
  }
}

async function priceOrder(tx, customerId, trip, { vehicleClass, moverCount, expectedEstimateRub }) {
  const tariff = trip.tariffs.find((candidate) => candidate.vehicleClass === vehicleClass);
  if (!tariff) {
    throw new ApiError('tariff_unavailable', `No tariff is in force for class ${vehicleClass}`);
  }
  const { referralCreditId, discountPercent } = await getNextDiscount(tx, customerId);
  const cost = estimateTripCost(trip, { tariff, moverCount, discountPercent });
  if (expectedEstimateRub !== undefined && expectedEstimateRub !== cost.totalRub) {
    const message = `expectedEstimateRub is ${expectedEstimateRub}, but the estimate is ${cost.totalRub}`;
    throw new ApiError('estimate_changed', message, { cost });
  }
  return { tariff, referralCreditId, discountPercent, estimatedCost: cost };
}

function buildOrderValues(request, { stops, route, suburbKm }, now) {
  const [pickup, ...dropoffs] = stops;
  return {
    cityId: request.cityId,
    pickup,
    dropoffs,
    suburbKm,
    routePolyline: route.polyline,
    routeDurationSeconds: route.durationSeconds,
    routeDistanceMeters: route.distanceMeters,
    vehicleClass: request.vehicleClass,
    moverCount: request.moverCount,
    comment: request.comment ?? '',
    cargoItems: request.cargoItems ?? [],
    mode: request.mode,
    scheduledAt: request.scheduledAt,
    ...calculateDeadlines(request.scheduledAt, now),
    status: 'created',
    statusTimes: { created: now },
    createdAt: now,
    updatedAt: now,
  };
}

/**
 * Creates an order, or returns the one that an earlier request with the same key created.
 * @param {import('../../app.js').Context} context
 * @param {object} submission
 * @param {string} submission.customerId
 * @param {string} [submission.idempotencyKey]
 * @param {object} submission.request A parsed OrderRequest.
 * @returns {Promise<import('../../models/order.js').Order>}
 */
export async function createOrder(context, { customerId, idempotencyKey, request }) {
  const { db, clock } = context;
  const identity = { customerId, idempotencyKey, requestHash: hashText(JSON.stringify(request)) };

  // A retry is answered before validation, because its scheduledAt may be too early by now.
  const originalOrder = await findOriginalOrder(db, identity);
  if (originalOrder) {
    return originalOrder;
  }
  assertScheduledTime(request.scheduledAt, clock.getCurrentTime());
  // The routing engine is called outside the transaction, so that a slow engine holds no lock.
  const trip = await planTrip(context, request.cityId, [request.pickup, ...request.dropoffs]);

  return runTransaction(db, async (tx) => {
    await lockCustomer(tx, customerId);
    const concurrentOrder = await findOriginalOrder(tx, identity);
    if (concurrentOrder) {
      return concurrentOrder;
    }
    await assertActiveOrderLimit(tx, customerId, request.mode);

    const price = await priceOrder(tx, customerId, trip, request);
    const values = buildOrderValues(request, trip, clock.getCurrentTime());
    const [order] = await tx
      .insert(orders)
      .values({ ...identity, ...price, ...values })
      .returning();
    await recordStatus(tx, order, 'customer');
    if (order.mode === 'scheduled') {
      return order;
    }
    return changeOrderStatus(context, tx, order, { status: 'searching', cause: 'customer' });
  });
}
