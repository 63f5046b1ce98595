export const PICKUP = { text: 'улица Пушкина, 52', lat: 55.7938, lon: 49.1277 };
export const DROPOFF = { text: 'Чистопольская улица, 33', lat: 55.8189, lon: 49.1153 };
/** 11.1 km north of Kazan's bounding box, inside its suburb radius. */
export const SUBURB_ADDRESS = { text: 'Дубъязы, улица Ленина, 1', lat: 56.04, lon: 49.12 };
/** 200 km east of Kazan. */
export const REMOTE_ADDRESS = { text: 'Набережные Челны', lat: 55.742, lon: 52.399 };

const REGIONAL_RATES = {
  moverHourlyRub: 550,
  suburbPerKmRub: 30,
  validFrom: '2027-01-01T00:00:00Z',
};

export const TARIFFS_BY_CLASS = {
  small: {
    ...REGIONAL_RATES,
    vehicleClass: 'small',
    capacityKg: 300,
    bodyLengthCm: 170,
    bodyWidthCm: 100,
    bodyHeightCm: 90,
    minHours: 1,
    hourlyRateRub: 700,
  },
  medium: {
    ...REGIONAL_RATES,
    vehicleClass: 'medium',
    capacityKg: 700,
    bodyLengthCm: 260,
    bodyWidthCm: 130,
    bodyHeightCm: 150,
    minHours: 2,
    hourlyRateRub: 900,
  },
  large: {
    ...REGIONAL_RATES,
    vehicleClass: 'large',
    capacityKg: 1400,
    bodyLengthCm: 380,
    bodyWidthCm: 180,
    bodyHeightCm: 180,
    minHours: 2,
    hourlyRateRub: 1100,
  },
};

/** An immediate order that costs 4,000 RUB with the fake routing engine. */
export const ORDER_REQUEST = {
  cityId: 'kazan',
  pickup: PICKUP,
  dropoffs: [DROPOFF],
  vehicleClass: 'medium',
  moverCount: 2,
  mode: 'now',
};

/** Three hours after the fake clock's start. */
export const SCHEDULED_FOR_NOON = { mode: 'scheduled', scheduledAt: '2027-03-01T12:00:00.000Z' };
