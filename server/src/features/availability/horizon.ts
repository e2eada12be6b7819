import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { addDays, getLocalDate } from '../../utils/local-time.ts';
import { selectDueSeries } from '../series/repository.ts';

const HORIZON_DAYS = 26 * 7;

/** The date up to which series have their occurrences: the last of 26 weeks from today. */
export function getSeriesHorizonDate(now: Date): string {
  return addDays(getLocalDate(now.getTime()), HORIZON_DAYS - 1);
}

/**
 * The last business date that staff can book. A date opens only after every
 * series has been extended to it, so no booking can take a series's slot.
 */
export async function getHorizonDate(
  db: Database,
  businessId: string,
  now: Date,
): Promise<string> {
  const horizonDate = getSeriesHorizonDate(now);
  const dueSeries = await selectDueSeries(db, horizonDate)
    .where('businessId', '=', businessId)
    .orderBy('generatedUntilDate')
    .limit(1)
    .executeTakeFirst();
  return dueSeries?.generatedUntilDate ?? horizonDate;
}

export function assertWithinHorizon(date: string, horizonDate: string): void {
  if (date > horizonDate) {
    throw new ApiError(
      'booking_too_far_ahead',
      `The business date must be on or before ${horizonDate}, received ${date}`,
    );
  }
}
