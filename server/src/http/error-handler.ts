import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import { isConnectionError } from '../db/connection-errors.ts';
import {
  ApiError,
  createValidationError,
  STATUS_BY_ERROR_CODE,
} from './errors.ts';

/** These refer only to the caller, and fail when the account is deleted during the request. */
const CALLER_FOREIGN_KEYS = new Set([
  'booking_series_created_by_fkey',
  'bookings_cancelled_by_fkey',
  'bookings_created_by_fkey',
  'favorites_user_id_fkey',
  'push_tokens_session_token_hash_fkey',
  'push_tokens_user_id_fkey',
]);

// Express recognizes an error handler by its four parameters.
export const handleError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (response.headersSent) return next(error);
  const { code, message, details } = toApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500) response.err = error;
  if (details.retryAfterSec) {
    response.set('Retry-After', String(details.retryAfterSec));
  }
  response.status(status).json({ code, message, ...details });
};

function toApiError(
  error: Error & { status?: number; limit?: number },
): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'PostgreSQL did not answer');
  }
  if (
    error instanceof pg.DatabaseError &&
    CALLER_FOREIGN_KEYS.has(error.constraint ?? '')
  ) {
    return new ApiError('unauthorized', 'The session ended during the request');
  }
  if (error.status === 413) {
    return new ApiError(
      'payload_too_large',
      `body must be at most ${error.limit} bytes`,
    );
  }
  // Express and its body parsers set a 4xx status on malformed requests.
  if (error.status && error.status < 500) {
    const field = error instanceof URIError ? 'path' : 'body';
    return createValidationError(field, 'could not be decoded');
  }
  return new ApiError('internal_error', 'Unexpected server error');
}
