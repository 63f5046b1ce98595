/** @typedef {'normal' | 'no_crew' | 'lost_signal' | 'late' | 'crew_withdrawal'} Scenario */

/** @type {Scenario[]} */
export const SCENARIOS = ['normal', 'no_crew', 'lost_signal', 'late', 'crew_withdrawal'];

const STAGES = {
  searching: { durationSeconds: 7, nextStatus: 'assigned' },
  assigned: { durationSeconds: 5, nextStatus: 'en_route' },
  en_route: { durationSeconds: 50, nextStatus: 'arrived' },
  arrived: { durationSeconds: 14, nextStatus: 'in_progress' },
  in_progress: { durationSeconds: 38, nextStatus: 'completed' },
};

export const SIMULATED_STATUSES = Object.keys(STAGES);

const SCHEDULED_DEPARTURE_LEAD_SECONDS = 180;
const LATE_BY_SECONDS = 600;
const WITHDRAWAL_AFTER_SECONDS = 15;
// The app greys a marker out after 60 s without a position.
const LOST_SIGNAL = { startSeconds: 15, endSeconds: 105, driveSeconds: 135 };

/**
 * @typedef {object} Step
 * @property {string | null} dueStatus The status to move the order to now, if any.
 * @property {number} progress The elapsed fraction of the current status, from 0 to 1.
 * @property {number} remainingSeconds Until the current status ends.
 * @property {boolean} hasSignal Whether the workers' phones report positions.
 */

/**
 * Decides what the simulated dispatch does with an order. The result depends only on the stored
 * order and the time, so a restarted simulator continues where it stopped.
 * @param {{ order: object, scenario: Scenario, time: Date, isFirstCrew: boolean }} state
 * @returns {Step}
 */
export function planStep({ order, scenario, time, isFirstCrew }) {
  const elapsedSeconds = Math.max(0, getSecondsSinceStatus(order, time));
  const durationSeconds = getStageDurationSeconds(order, scenario);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const step = {
    dueStatus: remainingSeconds === 0 ? STAGES[order.status].nextStatus : null,
    progress: 1 - remainingSeconds / durationSeconds,
    remainingSeconds,
    hasSignal: true,
  };
  if (order.status !== 'en_route') return step;

  if (scenario === 'crew_withdrawal' && isFirstCrew && elapsedSeconds >= WITHDRAWAL_AFTER_SECONDS) {
    return { ...step, dueStatus: 'searching' };
  }
  if (scenario === 'lost_signal' && elapsedSeconds >= LOST_SIGNAL.startSeconds) {
    return { ...step, hasSignal: elapsedSeconds >= LOST_SIGNAL.endSeconds };
  }
  return step;
}

function getStageDurationSeconds(order, scenario) {
  const { durationSeconds } = STAGES[order.status];
  const secondsToPromise = getSecondsSinceStatus(order, new Date(order.promisedArrivalAt));

  if (order.status === 'assigned' && order.mode === 'scheduled') {
    return Math.max(durationSeconds, secondsToPromise - SCHEDULED_DEPARTURE_LEAD_SECONDS);
  }
  if (order.status === 'en_route' && scenario === 'late') {
    return Math.max(durationSeconds, secondsToPromise + LATE_BY_SECONDS);
  }
  if (order.status === 'en_route' && scenario === 'lost_signal') {
    return LOST_SIGNAL.driveSeconds;
  }
  return durationSeconds;
}

function getSecondsSinceStatus(order, time) {
  return (time - new Date(order.statusTimes[order.status])) / 1000;
}
