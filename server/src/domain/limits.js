/** The limits that the server enforces and that the app's forms read from `GET /config`. */
export const LIMITS = Object.freeze({
  maxDropoffCount: 5,
  maxMoverCount: 4,
  maxCommentLength: 500,
  maxNameLength: 60,
  maxAddressDetailLength: 10,
  maxCancelReasonLength: 200,
  maxQueryLength: 200,
  maxCargoItemCount: 99,
  minDropoffDistanceMeters: 50,
  minScheduleLeadMinutes: 60,
  maxScheduleLeadDays: 14,
  arrivalPromiseMinutes: 30,
  searchTimeoutMinutes: 10,
  scheduledSearchLeadMinutes: 45,
  referralPercent: 10,
  maxDiscountRub: 1000,
});

export const MAX_ETA_SECONDS = 24 * 60 * 60;
