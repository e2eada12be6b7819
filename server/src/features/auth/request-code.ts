import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { AppContext } from '../../context.ts';
import type { Locale } from '../../db/tables/accounts.ts';
import { ApiError } from '../../http/errors.ts';
import {
  CODE_LIFETIME_MS,
  createLockedError,
  generateCode,
  hashCode,
  RESEND_DELAY_SEC,
} from './codes.ts';
import {
  consumeRateLimit,
  getAddressSubject,
  refundRateLimit,
} from './rate-limits.ts';
import { lockSignInCode, updateSignInCode } from './repository.ts';
import type { CodeRequest, SentCodeResponse } from './schemas.ts';

const ALL_PHONES = 'all';

// ASCII only, which every provider sends as one SMS segment.
const SMS_TEXT_BY_LOCALE: Record<Locale, (code: string) => string> = {
  tr: (code) => `Sira Sende giris kodun: ${code}. Kimseyle paylasma.`,
  en: (code) => `Your Sira Sende code: ${code}. Do not share it.`,
};

export async function requestCode(
  context: AppContext,
  { phone, locale = 'tr' }: CodeRequest,
  address: string | undefined,
): Promise<SentCodeResponse> {
  const { db, config, clock } = context;
  const country = parsePhoneNumberFromString(phone)?.country ?? 'unknown';
  if (!config.smsCountries.includes(country)) {
    throw new ApiError(
      'country_not_supported',
      `phone must be in ${config.smsCountries.join(', ')}, received ${country}`,
    );
  }

  await startResendTimer(context, phone);
  const code = generateCode();
  try {
    await consumeRateLimit(
      context,
      'smsPerAddress',
      getAddressSubject(address),
    );
    await consumeRateLimit(context, 'smsPerPhone', phone);
    await consumeRateLimit(context, 'smsTotal', ALL_PHONES);
    await sendSms(context, phone, SMS_TEXT_BY_LOCALE[locale](code));
  } catch (error) {
    await updateSignInCode(db, phone, { sentAt: null });
    throw error;
  }

  // Stored only now, so that a failed resend leaves the previous code valid.
  await updateSignInCode(db, phone, {
    codeHash: hashCode(config, phone, code),
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MS),
  });
  return { phone, resendAfterSec: RESEND_DELAY_SEC };
}

/** Commits before the SMS is sent, so that parallel requests send only one. */
function startResendTimer(
  { db, clock }: AppContext,
  phone: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { lockedUntil, sentAt } = await lockSignInCode(transaction, phone);
    const now = clock.now();
    if (lockedUntil && lockedUntil > now) {
      throw createLockedError(lockedUntil, now);
    }
    const elapsedSec = sentAt && (now.getTime() - sentAt.getTime()) / 1000;
    if (elapsedSec !== null && elapsedSec < RESEND_DELAY_SEC) {
      throw new ApiError(
        'resend_too_soon',
        `phone was sent a code less than ${RESEND_DELAY_SEC} seconds ago`,
        { retryAfterSec: Math.ceil(RESEND_DELAY_SEC - elapsedSec) },
      );
    }
    await updateSignInCode(transaction, phone, { sentAt: now });
  });
}

async function sendSms(
  context: AppContext,
  phone: string,
  text: string,
): Promise<void> {
  try {
    await context.smsGateway.send(phone, text);
  } catch (err) {
    context.logger.error({ err }, 'SMS gateway failed');
    await refundRateLimit(context, 'smsPerPhone', phone);
    // A message whose request timed out may have been sent and billed.
    const hasTimedOut = err instanceof Error && err.name === 'TimeoutError';
    if (!hasTimedOut) await refundRateLimit(context, 'smsTotal', ALL_PHONES);
    throw new ApiError('sms_failed', 'The SMS gateway did not accept the code');
  }
}
