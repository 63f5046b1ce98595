import { describeCrew } from '../domain/crew.js';
import { isTransitionAllowed } from '../domain/orderStatus.js';
import {
  calculateAccruedCost,
  calculateCancellationFeeRub,
  calculateExtraHalfHourRub,
} from '../domain/pricing.js';

/**
 * Converts an order row to the API's Order.
 * @param {import('../models/order.js').Order} order
 * @param {Date} now The accrued cost and the cancellation fee depend on it.
 * @returns {object}
 */
export function serializeOrder(order, now) {
  return {
    id: order.id,
    orderNumber: order.orderNumber,
    version: order.version,
    customerId: order.customerId,
    cityId: order.cityId,
    createdAt: order.createdAt,
    updatedAt: order.updatedAt,

    pickup: order.pickup,
    dropoffs: order.dropoffs,
    routePolyline: order.routePolyline,
    routeDurationSeconds: order.routeDurationSeconds,
    routeDistanceMeters: order.routeDistanceMeters,
    vehicleClass: order.vehicleClass,
    moverCount: order.moverCount,
    comment: order.comment,
    cargoItems: order.cargoItems,

    mode: order.mode,
    scheduledAt: order.scheduledAt,
    promisedArrivalAt: order.promisedArrivalAt,
    searchDeadlineAt: order.searchDeadlineAt,
    status: order.status,
    statusTimes: order.statusTimes,
    crew: describeCrew(order),
    crewIds: order.crew.map((worker) => worker.id),

    tariff: order.tariff,
    estimatedCost: order.estimatedCost,
    accruedCost: calculateAccruedCost(order, now),
    finalCost: order.finalCost,
    estimateRub: order.estimatedCost.totalRub,
    finalRub: order.finalCost?.totalRub ?? null,
    billedHours: order.billedHours,
    extraHalfHourRub: calculateExtraHalfHourRub(order),
    discountRub: (order.finalCost ?? order.estimatedCost).discountRub,
    discountPercent: order.discountPercent,
    referralCreditId: order.referralCreditId,

    canCancel: isTransitionAllowed('customer', order.status, 'cancelled'),
    cancellationFeeRub: order.cancellationFeeRub ?? calculateCancellationFeeRub(order, now),
    cancelledBy: order.cancelledBy,
    cancelReason: order.cancelReason,
    rating: order.rating,
  };
}
