let serverOffsetMs = 0;

/**
 * Records the server's time, so that countdowns and marker age ignore a wrong phone clock.
 * @param {string} serverTime ISO 8601.
 * @returns {void}
 */
export function setServerTime(serverTime) {
  serverOffsetMs = Date.parse(serverTime) - Date.now();
}

/** @returns {Date} The current time on the server. */
export function getServerTime() {
  return new Date(Date.now() + serverOffsetMs);
}
