export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  expired_code: 400,
  unknown_referral_code: 400,
  own_referral_code: 400,
  address_outside_service_area: 400,
  dropoff_too_close: 400,
  scheduled_time_out_of_range: 400,
  unauthorized: 401,
  profile_required: 403,
  not_found: 404,
  customer_exists: 409,
  active_orders_exist: 409,
  tariff_unavailable: 409,
  active_order_exists: 409,
  scheduled_order_limit_reached: 409,
  estimate_changed: 409,
  idempotency_key_reused: 409,
  order_not_cancellable: 409,
  cancellation_fee_changed: 409,
  order_not_completed: 409,
  tracking_expired: 409,
  invalid_status_transition: 409,
  worker_not_vetted: 409,
  crew_mismatch: 409,
  worker_unavailable: 409,
  payload_too_large: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  sms_unavailable: 503,
  database_unavailable: 503,
};

/** An error that the client receives as `{ code, message, details }`. */
export class ApiError extends Error {
  /**
   * @param {keyof typeof HTTP_STATUS_BY_ERROR_CODE} code
   * @param {string} message
   * @param {object} [details]
   */
  constructor(code, message, details) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}
