/** @import { Cost, GeocodedAddress, Order } from '../api/schema' */

export const SERVER_TIME = '2027-01-09T11:00:00.000Z';

export const CONFIG = {
  maxDropoffCount: 5,
  maxMoverCount: 4,
  maxCommentLength: 500,
  maxNameLength: 60,
  maxAddressDetailLength: 10,
  maxCancelReasonLength: 200,
  maxQueryLength: 200,
  maxCargoItemCount: 99,
  minDropoffDistanceMeters: 50,
  minScheduleLeadMinutes: 60,
  maxScheduleLeadDays: 14,
  arrivalPromiseMinutes: 30,
  searchTimeoutMinutes: 10,
  scheduledSearchLeadMinutes: 45,
  referralPercent: 10,
  maxDiscountRub: 1000,
  workerAppIosUrl: null,
  workerAppAndroidUrl: null,
};

export const KAZAN = {
  id: 'kazan',
  name: 'Казань',
  nameEn: 'Kazan',
  centerLat: 55.782,
  centerLon: 49.124,
  bbox: [48.82, 55.6, 49.38, 55.94],
  suburbRadiusKm: 50,
  supportPhone: '+78005550100',
  timezone: 'Europe/Moscow',
};

export const VLADIVOSTOK = {
  ...KAZAN,
  id: 'vladivostok',
  name: 'Владивосток',
  nameEn: 'Vladivostok',
  centerLat: 43.115,
  centerLon: 131.886,
  bbox: [131.75, 42.94, 132.24, 43.32],
  timezone: 'Asia/Vladivostok',
};

export const CUSTOMER = {
  id: 'customer-1',
  phoneE164: '+79171234567',
  name: 'Алия',
  cityId: 'kazan',
  referralCode: 'K7M4RX',
  referredBy: null,
  createdAt: '2026-12-01T09:00:00.000Z',
  deletedAt: null,
};

export const TARIFFS = [
  createTariff('small', { capacityKg: 300, hourlyRateRub: 700, minHours: 1 }, [170, 100, 90]),
  createTariff('medium', { capacityKg: 700, hourlyRateRub: 900, minHours: 2 }, [260, 130, 150]),
  createTariff('large', { capacityKg: 1400, hourlyRateRub: 1100, minHours: 2 }, [380, 180, 180]),
];

export const PICKUP = createAddress({ title: 'улица Пушкина, 52', lat: 55.794, lon: 49.126 });
export const DROPOFF = createAddress({
  title: 'Чистопольская улица, 33',
  lat: 55.819,
  lon: 49.121,
});

/**
 * @param {Partial<GeocodedAddress> & { title: string }} fields
 * @returns {GeocodedAddress}
 */
export function createAddress(fields) {
  return {
    text: fields.title,
    locality: 'Казань',
    kind: 'house',
    lat: 55.8,
    lon: 49.1,
    inCity: true,
    kmOutsideCity: 0,
    inServiceArea: true,
    ...fields,
  };
}

/**
 * @param {Partial<Cost>} [overrides]
 * @returns {Cost} By default, two hours of the medium class with two movers.
 */
export function createCost(overrides) {
  return {
    billableHours: 2,
    vehicleRub: 1800,
    moversRub: 2200,
    suburbKm: 0,
    suburbRub: 0,
    discountRub: 0,
    totalRub: 4000,
    ...overrides,
  };
}

/**
 * @param {Partial<Order>} [overrides]
 * @returns {Order} By default, an immediate order that began searching at `SERVER_TIME`.
 */
export function createOrder(overrides) {
  return {
    id: 'order-1',
    orderNumber: 1048,
    version: 1,
    customerId: CUSTOMER.id,
    cityId: 'kazan',
    pickup: PICKUP,
    dropoffs: [DROPOFF],
    vehicleClass: 'medium',
    moverCount: 2,
    mode: 'now',
    scheduledAt: null,
    comment: '',
    cargoItems: [],
    status: 'searching',
    statusTimes: { created: SERVER_TIME, searching: SERVER_TIME },
    tariff: TARIFFS[1],
    estimateRub: 4000,
    estimatedCost: createCost(),
    accruedCost: null,
    finalRub: null,
    finalCost: null,
    billedHours: null,
    extraHalfHourRub: 1000,
    discountRub: 0,
    discountPercent: 0,
    referralCreditId: null,
    routePolyline: 'oh`sIo{yjHg{Cf^',
    routeDurationSeconds: 840,
    routeDistanceMeters: 6100,
    crewIds: [],
    crew: [],
    promisedArrivalAt: '2027-01-09T11:30:00.000Z',
    searchDeadlineAt: '2027-01-09T11:10:00.000Z',
    canCancel: true,
    cancellationFeeRub: 0,
    cancelReason: null,
    cancelledBy: null,
    rating: null,
    createdAt: SERVER_TIME,
    updatedAt: SERVER_TIME,
    ...overrides,
  };
}

function createTariff(vehicleClass, fields, bodySizeCm) {
  const [bodyLengthCm, bodyWidthCm, bodyHeightCm] = bodySizeCm;
  return {
    id: `tariff-${vehicleClass}`,
    cityId: 'kazan',
    vehicleClass,
    bodyLengthCm,
    bodyWidthCm,
    bodyHeightCm,
    bodyDims: bodySizeCm.join(' × '),
    moverHourlyRub: 550,
    suburbPerKmRub: 30,
    validFrom: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}
