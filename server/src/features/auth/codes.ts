import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { DAY_MS, MINUTE_MS } from '../../utils/local-time.ts';
import { deleteSignInCodesUnusedSince } from './repository.ts';
import { hashWithSecret } from './secret-hash.ts';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_DELAY_SEC = 60;
export const MAX_FAILED_ATTEMPT_COUNT = 5;
export const LOCK_DURATION_MS = 10 * MINUTE_MS;

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function hashCode(config: Config, phone: string, code: string): string {
  return hashWithSecret(config, `${phone}:${code}`);
}

export function isSameHash(left: string, right: string): boolean {
  return timingSafeEqual(Buffer.from(left), Buffer.from(right));
}

export function createLockedError(lockedUntil: Date, now: Date): ApiError {
  return new ApiError(
    'phone_locked',
    `phone is locked after ${MAX_FAILED_ATTEMPT_COUNT} wrong codes`,
    {
      retryAfterSec: Math.ceil((lockedUntil.getTime() - now.getTime()) / 1000),
    },
  );
}

/** Removes the phones of sign-ins that were abandoned a day ago. */
export function deleteStaleCodes({ db, clock }: AppContext): Promise<void> {
  const since = new Date(clock.now().getTime() - DAY_MS);
  return deleteSignInCodesUnusedSince(db, since);
}
