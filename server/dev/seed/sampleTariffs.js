// Sample prices, extrapolated from published regional price lists.
const VEHICLE_CLASSES = {
  small: { capacityKg: 300, bodyLengthCm: 170, bodyWidthCm: 100, bodyHeightCm: 90, minHours: 1 },
  medium: { capacityKg: 700, bodyLengthCm: 260, bodyWidthCm: 130, bodyHeightCm: 150, minHours: 2 },
  large: { capacityKg: 1400, bodyLengthCm: 380, bodyWidthCm: 180, bodyHeightCm: 180, minHours: 2 },
};

const RATES_RUB = {
  moscow: { small: 1000, medium: 1300, large: 1600, mover: 750, suburbKm: 45 },
  'saint-petersburg': { small: 900, medium: 1150, large: 1400, mover: 650, suburbKm: 40 },
  regional: { small: 700, medium: 900, large: 1100, mover: 550, suburbKm: 30 },
};

/**
 * @param {string} cityId
 * @returns {object[]} One tariff for each vehicle class, as `POST /dispatch/tariffs` takes them.
 */
export function buildSampleTariffs(cityId) {
  const ratesRub = RATES_RUB[cityId] ?? RATES_RUB.regional;
  return Object.entries(VEHICLE_CLASSES).map(([vehicleClass, vehicle]) => ({
    cityId,
    vehicleClass,
    ...vehicle,
    hourlyRateRub: ratesRub[vehicleClass],
    moverHourlyRub: ratesRub.mover,
    suburbPerKmRub: ratesRub.suburbKm,
    validFrom: '2024-01-01T00:00:00Z',
  }));
}
