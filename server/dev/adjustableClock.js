/**
 * @typedef {object} AdjustableClock
 * @property {() => Date} getCurrentTime
 * @property {(time: Date) => void} setTime
 * @property {(seconds: number) => void} advanceSeconds
 */

/**
 * Creates a clock that runs in real time, shifted by an adjustable offset.
 * @returns {AdjustableClock}
 */
export function createAdjustableClock() {
  let offsetMs = 0;

  return {
    getCurrentTime() {
      return new Date(Date.now() + offsetMs);
    },
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
    advanceSeconds(seconds) {
      offsetMs += seconds * 1000;
    },
  };
}
