import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { hashWithSecret } from './secret-hash.ts';

type LimitName = keyof Config['rateLimits'];

const HOUR_SEC = 3600;
const WINDOW_SEC_BY_LIMIT: Record<LimitName, number> = {
  smsPerPhone: HOUR_SEC,
  smsPerAddress: HOUR_SEC,
  smsTotal: 24 * HOUR_SEC,
  verifyPerAddress: HOUR_SEC,
};

/** Counts one use by `subject`, and throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  context: AppContext,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limitName).consume(
      hashWithSecret(context.config, subject),
    );
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    context.logger.warn({ limitName }, 'Rate limit exceeded');
    throw new ApiError('rate_limited', `Limit ${limitName} is exceeded`, {
      retryAfterSec: Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
    });
  }
}

export async function refundRateLimit(
  context: AppContext,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  await createLimiter(context, limitName).reward(
    hashWithSecret(context.config, subject),
  );
}

/** The limiter's windows follow the system time, not the injected clock. */
export async function deleteExpiredRateLimits({
  pool,
}: AppContext): Promise<void> {
  await pool.query('delete from rate_limits where expire < $1', [Date.now()]);
}

/** An IPv6 subscriber controls a whole /64, so its addresses share one limit. */
export function getAddressSubject(address = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  return parsedAddress.kind() === 'ipv6'
    ? parsedAddress.toByteArray().slice(0, 8).join('.')
    : parsedAddress.toString();
}

function createLimiter(
  { pool, config }: AppContext,
  limitName: LimitName,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: config.rateLimits[limitName],
    duration: WINDOW_SEC_BY_LIMIT[limitName],
  });
}
