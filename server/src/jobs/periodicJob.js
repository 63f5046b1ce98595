/**
 * Runs `task` repeatedly, `intervalMs` after each run ends. Runs never overlap, and a failed run is
 * logged and does not stop the next.
 * @param {object} options
 * @param {string} options.name
 * @param {number} options.intervalMs
 * @param {import('pino').Logger} options.logger
 * @param {() => unknown} options.task
 * @returns {{ runNow: () => Promise<void>, stop: () => Promise<void> }}
 */
export function startPeriodicJob({ name, intervalMs, logger, task }) {
  let lastRun = Promise.resolve();
  let isStopped = false;

  function runNow() {
    lastRun = lastRun
      .then(task)
      .catch((error) => logger.error({ err: error, jobName: name }, 'Periodic job failed'));
    return lastRun;
  }

  const timer = setTimeout(async () => {
    await runNow();
    if (!isStopped) {
      timer.refresh();
    }
  }, intervalMs);

  return {
    runNow,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      return lastRun;
    },
  };
}
