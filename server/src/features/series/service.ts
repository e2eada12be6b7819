import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import type { Page } from '../../http/pagination.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import { cancelBookings } from '../bookings/cancel-bookings.ts';
import { toPanelBookingResponse } from '../bookings/panel-schemas.ts';
import {
  selectPanelBookings,
  type PanelBookingRow,
} from '../bookings/repository.ts';
import { getSeriesRow, listActiveSeries } from './repository.ts';
import {
  toSeriesResponse,
  type SeriesDetail,
  type SeriesKey,
  type SeriesResponse,
} from './schemas.ts';

export async function listSeries(
  { db, clock }: AppContext,
  businessId: string,
): Promise<Page<SeriesResponse>> {
  const rows = await listActiveSeries(db, businessId, clock.now());
  return { items: rows.map(toSeriesResponse), nextCursor: null };
}

export async function getSeries(
  { db, clock }: AppContext,
  key: SeriesKey,
): Promise<SeriesDetail> {
  const now = clock.now();
  const series = await getSeriesRow(db, key, now);
  const bookings = await listFutureOccurrences(db, key, now);
  return {
    ...toSeriesResponse(series),
    bookings: bookings.map(toPanelBookingResponse),
  };
}

/** Cancels the occurrences that have not started. Ending an ended series succeeds. */
export function endSeries(
  { db, clock }: AppContext,
  key: SeriesKey,
  memberUserId: string,
): Promise<void> {
  return withBusinessLock(db, key.businessId, async (transaction) => {
    const now = clock.now();
    const series = await getSeriesRow(transaction, key, now);
    if (series.endedAt) return;

    const schedule = await getSchedule(transaction, key.businessId);
    const occurrences = await listFutureOccurrences(transaction, key, now);
    await cancelBookings(transaction, {
      schedule,
      bookingIds: occurrences
        .filter(({ status }) => status === 'confirmed')
        .map(({ id }) => id),
      endedSeriesIds: [series.id],
      cancelledBy: memberUserId,
      isByBusiness: true,
      notifyAlerts: true,
      now,
    });
  });
}

function listFutureOccurrences(
  db: Database,
  { businessId, seriesId }: SeriesKey,
  now: Date,
): Promise<PanelBookingRow[]> {
  return selectPanelBookings(db, businessId)
    .where('bookings.seriesId', '=', seriesId)
    .where('bookings.startAt', '>=', now)
    .orderBy('bookings.startAt')
    .execute();
}
