/** @typedef {{ getCurrentTime: () => Date }} Clock */

/** @type {Clock} */
export const systemClock = { getCurrentTime: () => new Date() };
