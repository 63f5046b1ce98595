/** Vitest's default timeout of 1 s is too short for a loaded machine. */
export const POLL_OPTIONS = { timeout: 20_000 };
