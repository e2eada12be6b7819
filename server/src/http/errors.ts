export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  code_expired: 400,
  country_not_supported: 400,
  invalid_image: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  slot_taken: 409,
  slot_unavailable: 409,
  slot_free: 409,
  price_changed: 409,
  booking_limit_reached: 409,
  booking_not_active: 409,
  booking_has_warnings: 409,
  booking_too_far_ahead: 409,
  cancel_cutoff_passed: 409,
  status_too_early: 409,
  customer_blocked: 409,
  idempotency_key_reused: 409,
  alert_limit_reached: 409,
  alert_exists: 409,
  slot_already_held: 409,
  bookings_affected: 409,
  series_conflict: 409,
  price_rule_overlap: 409,
  item_limit_reached: 409,
  member_exists: 409,
  member_not_signed_up: 409,
  owner_required: 409,
  business_owned: 409,
  broadcast_limit_reached: 409,
  no_recipients: 409,
  payload_too_large: 413,
  phone_locked: 429,
  resend_too_soon: 429,
  rate_limited: 429,
  internal_error: 500,
  sms_failed: 502,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** An expected refusal. `details` are added to the `{ code, message }` reply. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: Record<string, unknown>;

  constructor(
    code: ErrorCode,
    message: string,
    details: Record<string, unknown> = {},
  ) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createNotFoundError(field: string, id: string): ApiError {
  return new ApiError('not_found', `No record matches ${field} ${id}`);
}

export function createDeletedUserError(userId: string): ApiError {
  return new ApiError('unauthorized', `userId ${userId} was deleted`);
}

export function createValidationError(field: string, reason: string): ApiError {
  return new ApiError('validation_failed', `${field} ${reason}`, {
    fieldErrors: { [field]: reason },
  });
}
