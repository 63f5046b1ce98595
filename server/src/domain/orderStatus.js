export const ACTIVE_STATUSES = [
  'created',
  'searching',
  'assigned',
  'en_route',
  'arrived',
  'in_progress',
];
export const ORDER_STATUSES = [...ACTIVE_STATUSES, 'completed', 'cancelled', 'no_crew'];

/** For each cause of a change: the current status, and the statuses that may follow it. */
const TRANSITIONS_BY_CAUSE = {
  customer: {
    created: ['searching', 'cancelled'],
    searching: ['cancelled'],
    assigned: ['cancelled'],
    en_route: ['cancelled'],
  },
  deadline: {
    created: ['searching'],
    searching: ['no_crew'],
  },
  crew_assignment: {
    searching: ['assigned'],
  },
  crew_withdrawal: {
    assigned: ['searching'],
    en_route: ['searching'],
  },
  dispatch: {
    created: ['cancelled'],
    searching: ['no_crew', 'cancelled'],
    assigned: ['en_route', 'cancelled'],
    en_route: ['arrived', 'cancelled'],
    arrived: ['in_progress', 'cancelled'],
    in_progress: ['completed', 'cancelled'],
  },
};

export const STATUS_CHANGE_CAUSES = Object.keys(TRANSITIONS_BY_CAUSE);

/**
 * @param {string} cause One of `STATUS_CHANGE_CAUSES`.
 * @param {string} currentStatus
 * @param {string} nextStatus
 * @returns {boolean}
 */
export function isTransitionAllowed(cause, currentStatus, nextStatus) {
  return TRANSITIONS_BY_CAUSE[cause][currentStatus]?.includes(nextStatus) ?? false;
}

/**
 * @param {string} status
 * @returns {boolean}
 */
export function isActiveStatus(status) {
  return ACTIVE_STATUSES.includes(status);
}

/**
 * Tells whether a crew is assigned and has not yet reached the pickup.
 * @param {string} status
 * @returns {boolean}
 */
export function isCrewApproaching(status) {
  return status === 'assigned' || status === 'en_route';
}
