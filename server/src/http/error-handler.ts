import type { ErrorRequestHandler } from 'express';
import { isConnectionError } from '../db/connection-errors.ts';
import {
  ApiError,
  createValidationError,
  STATUS_BY_ERROR_CODE,
} from './errors.ts';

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
