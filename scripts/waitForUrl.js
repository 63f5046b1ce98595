import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

async function isUrlReady(url, signal) {
  try {
    const response = await fetch(url, { signal });
    return response.ok;
  } catch {
    return false;
  }
}

/**
 * Polls `url` until it responds with a 2xx status.
 * @param {string} url
 * @param {AbortSignal} [signal] Rejects the returned promise when aborted.
 */
export async function waitForUrl(url, signal) {
  while (!(await isUrlReady(url, signal))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
