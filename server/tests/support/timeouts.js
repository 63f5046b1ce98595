/** The limit of every wait for a condition. Vitest's 1 s is too short for a loaded machine. */
export const WAIT_TIMEOUT_MS = 60_000;

export const TEST_TIMEOUT_MS = 2 * WAIT_TIMEOUT_MS;
