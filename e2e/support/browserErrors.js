// Chromium logs these itself, also when the app handles the failure.
const NETWORK_ERROR_PATTERNS = [
  /^Failed to load resource: net::ERR_/,
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /^WebSocket connection to .* failed/,
];

/**
 * Records the console errors and uncaught exceptions of `page`.
 * @param {import('@playwright/test').Page} page
 * @returns {{ allowPattern(pattern: RegExp): void, getUnexpectedMessages(): string[] }}
 */
export function recordBrowserErrors(page) {
  const allowedPatterns = [...NETWORK_ERROR_PATTERNS];
  const messages = [];

  page.on('pageerror', (error) => messages.push(error.stack || error.message));
  page.on('console', (consoleMessage) => {
    if (consoleMessage.type() === 'error') {
      messages.push(consoleMessage.text());
    }
  });

  return {
    allowPattern(pattern) {
      allowedPatterns.push(pattern);
    },
    getUnexpectedMessages() {
      return messages.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text)));
    },
  };
}
