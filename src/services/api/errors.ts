import { isAxiosError } from 'axios';
import { i18n } from '@/i18n';
import { errors } from '@/i18n/tr/errors';
import type { ErrorBody, ErrorCode } from './generated';

/** The API's error reply; undefined for a network failure or a proxy's error page. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody>(error)
    ? error.response?.data
    : undefined;
  return body?.code && body.code in errors ? body : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

export function getErrorMessage(error: unknown): string {
  const isNetworkFailure = isAxiosError(error) && !error.response;
  const fallback = isNetworkFailure ? 'network' : 'internal_error';
  return i18n.t(`errors.${getErrorCode(error) ?? fallback}`);
}
