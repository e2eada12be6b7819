import dayjs from 'dayjs';
import 'dayjs/locale/tr.js';
import type { Locale } from '../../../db/tables/accounts.ts';
import { getUtcOffsetMin, MINUTE_MS } from '../../../utils/local-time.ts';
import type { NoticeParams } from '../notice-params.ts';

export interface NoticeText {
  title: string;
  body: string;
}

/** The events whose text is ours; a broadcast's is the business's own. */
export type TranslatedParams = Exclude<NoticeParams, { event: 'broadcast' }>;

/** Formats an ISO 8601 instant in the business time zone with a dayjs `pattern`. */
export function formatInstant(
  instant: string,
  locale: Locale,
  pattern: string,
): string {
  const instantMs = Date.parse(instant);
  return dayjs
    .utc(instantMs + getUtcOffsetMin(instantMs) * MINUTE_MS)
    .locale(locale)
    .format(pattern);
}

export function formatPrice(kurus: number, locale: Locale): string {
  const minimumFractionDigits = kurus % 100 === 0 ? 0 : 2;
  return `₺${(kurus / 100).toLocaleString(locale, { minimumFractionDigits })}`;
}
