/**
 * Starts `count` calls of `sendRequest` at once, and resolves with their results.
 * @param {number} count
 * @param {(index: number) => Promise<object>} sendRequest
 * @returns {Promise<object[]>}
 */
export function runConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

/**
 * Counts responses by error code, or by HTTP status for a success.
 * @param {object[]} responses
 * @returns {Record<string, number>}
 */
export function countByOutcome(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
