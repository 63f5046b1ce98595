import polyline from '@mapbox/polyline';

const START_TIME = '2027-03-01T09:00:00.000Z';

/**
 * Returns a clock that stands at 2027-03-01T09:00:00Z until it is advanced.
 * @returns {{ getCurrentTime: () => Date, advance: Function, reset: Function }}
 */
export function createFakeClock() {
  let timeMs = Date.parse(START_TIME);
  return {
    getCurrentTime: () => new Date(timeMs),
    advance({ days = 0, minutes = 0, seconds = 0 }) {
      timeMs += ((days * 24 * 60 + minutes) * 60 + seconds) * 1000;
    },
    reset() {
      timeMs = Date.parse(START_TIME);
    },
  };
}

/**
 * Returns an SMS gateway that records what it is given in `messages`.
 * @returns {{ messages: object[], sendSms: Function }}
 */
export function createFakeSmsGateway() {
  const messages = [];
  return {
    messages,
    async sendSms(message) {
      messages.push(message);
    },
  };
}

/**
 * Returns a push gateway that records what it is given in `messages`.
 * @returns {{ messages: object[], sendPush: Function }}
 */
export function createFakePushGateway() {
  const messages = [];
  return {
    messages,
    async sendPush(message) {
      messages.push(message);
      return { isTokenInvalid: false };
    },
  };
}

/**
 * Returns a routing engine for which every route is 6 km long and takes 14 minutes.
 * @returns {{ findRoute: Function }}
 */
export function createFakeRoutingEngine() {
  return {
    findRoute: async (points) => ({
      durationSeconds: 840,
      distanceMeters: 6000,
      polyline: polyline.encode(points.map(({ lat, lon }) => [lat, lon])),
    }),
  };
}
