/**
 * Settles like `promise`, or rejects once `timeoutMs` has passed. For native calls that have no
 * timeout of their own and cannot be cancelled.
 * @template T
 * @param {Promise<T>} promise
 * @param {number} timeoutMs
 * @returns {Promise<T>}
 */
export function rejectAfterTimeout(promise, timeoutMs) {
  let timerId;
  const timeout = new Promise((_resolve, reject) => {
    timerId = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
