import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { lockPhone } from '../../db/phone-lock.ts';
import { ApiError } from '../../http/errors.ts';
import { findOrCreateUser, linkRecordsByPhone } from '../account/repository.ts';
import { getProfile } from '../account/service.ts';
import {
  createLockedError,
  hashCode,
  isSameHash,
  LOCK_DURATION_MS,
  MAX_FAILED_ATTEMPT_COUNT,
} from './codes.ts';
import { consumeRateLimit, getAddressSubject } from './rate-limits.ts';
import {
  deleteSignInCode,
  lockSignInCode,
  updateSignInCode,
  type SignInCode,
} from './repository.ts';
import type { SessionResponse, Verification } from './schemas.ts';
import { createSession } from './sessions.ts';

export async function verifyCode(
  context: AppContext,
  { phone, code, locale = 'tr' }: Verification,
  address: string | undefined,
): Promise<SessionResponse> {
  const { db, config, clock } = context;
  await consumeRateLimit(
    context,
    'verifyPerAddress',
    getAddressSubject(address),
  );

  const outcome = await db.transaction().execute(async (transaction) => {
    const signInCode = await lockSignInCode(transaction, phone);
    const now = clock.now();
    const { codeHash, expiresAt, lockedUntil } = signInCode;
    if (lockedUntil && lockedUntil > now) {
      throw createLockedError(lockedUntil, now);
    }
    if (!codeHash || !expiresAt || expiresAt <= now) {
      throw new ApiError('code_expired', 'phone has no valid code');
    }
    // The error is returned, because throwing would roll the count back.
    if (!isSameHash(codeHash, hashCode(config, phone, code))) {
      return recordFailedAttempt(transaction, signInCode, now);
    }

    await deleteSignInCode(transaction, phone);
    await lockPhone(transaction, phone);
    const user = await findOrCreateUser(transaction, {
      phone,
      locale,
      createdAt: now,
    });
    await linkRecordsByPhone(transaction, { id: user.id, phone });
    return { ...user, token: await createSession(transaction, user.id, now) };
  });
  if (outcome instanceof ApiError) throw outcome;

  return {
    token: outcome.token,
    user: await getProfile(context, outcome.id),
    isNew: outcome.isNew,
  };
}

async function recordFailedAttempt(
  transaction: Database,
  signInCode: SignInCode,
  now: Date,
): Promise<ApiError> {
  const { phone } = signInCode;
  const failedAttemptCount = signInCode.failedAttemptCount + 1;
  const remainingAttemptCount = MAX_FAILED_ATTEMPT_COUNT - failedAttemptCount;
  if (remainingAttemptCount > 0) {
    await updateSignInCode(transaction, phone, { failedAttemptCount });
    return new ApiError('invalid_code', 'code does not match', {
      remainingAttemptCount,
    });
  }

  const lockedUntil = new Date(now.getTime() + LOCK_DURATION_MS);
  await updateSignInCode(transaction, phone, {
    failedAttemptCount: 0,
    codeHash: null,
    lockedUntil,
  });
  return createLockedError(lockedUntil, now);
}
