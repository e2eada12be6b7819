import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { addDays } from '../../utils/local-time.ts';
import { getSeriesHorizonDate } from '../availability/horizon.ts';
import { sumDurationMin } from '../availability/pricing.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import type { Schedule } from '../availability/schedule.ts';
import type { Selection } from '../availability/selection.ts';
import { getBookingCustomer } from '../bookings/booking-customers.ts';
import { insertBookings } from '../bookings/write-bookings.ts';
import { listResources } from '../catalog/catalog.ts';
import { listOccurrences } from './occurrences.ts';
import {
  listDueBusinessIds,
  selectDueSeries,
  updateSeries,
  type SeriesRow,
} from './repository.ts';

/** Creates every series's occurrences up to the horizon. One business's failure does not stop the others. */
export async function extendSeries({
  db,
  clock,
  logger,
}: AppContext): Promise<void> {
  const now = clock.now();
  const businessIds = await listDueBusinessIds(db, getSeriesHorizonDate(now));
  for (const businessId of businessIds) {
    try {
      await withBusinessLock(db, businessId, (transaction) =>
        extendBusinessSeries(transaction, businessId, now),
      );
    } catch (err) {
      logger.error({ err, businessId }, 'Series extension failed');
    }
  }
}

async function extendBusinessSeries(
  transaction: Database,
  businessId: string,
  now: Date,
): Promise<void> {
  const horizonDate = getSeriesHorizonDate(now);
  const schedule = await getSchedule(transaction, businessId);
  // Where two series overlap, the older one gets the week.
  const dueSeries = await selectDueSeries(transaction, horizonDate)
    .where('businessId', '=', businessId)
    .orderBy('createdAt')
    .execute();
  for (const series of dueSeries) {
    await insertDueOccurrences(transaction, schedule, series, now);
    await updateSeries(transaction, series.id, {
      generatedUntilDate: horizonDate,
    });
  }
}

/** Skips a week that conflicts or that the catalog no longer offers. */
async function insertDueOccurrences(
  transaction: Database,
  schedule: Schedule,
  series: SeriesRow,
  now: Date,
): Promise<void> {
  const { id: seriesId, businessId, customerId, createdBy } = series;
  const selection = findSeriesSelection(schedule, series);
  if (!selection) return;

  const occurrences = await listOccurrences(transaction, {
    schedule,
    selection,
    pattern: series,
    from: addDays(series.generatedUntilDate, 1),
    horizonDate: getSeriesHorizonDate(now),
    now,
  });
  const customer = await getBookingCustomer(
    transaction,
    businessId,
    customerId,
    now,
  );
  await insertBookings(
    transaction,
    { businessId, customer, seriesId, source: 'manual', createdBy, now },
    occurrences.filter(({ conflict }) => !conflict),
  );
}

/**
 * The series's own resource and durations at today's names and prices, whoever
 * performs the services now. Undefined once one of them is archived.
 */
function findSeriesSelection(
  schedule: Schedule,
  { resourceId, serviceIds, serviceDurationsMin }: SeriesRow,
): Selection | undefined {
  const resource = listResources(schedule).find(({ id }) => id === resourceId);
  const services = serviceDurationsMin.flatMap((durationMin, index) => {
    const service = schedule.services.find(
      ({ id }) => id === serviceIds[index],
    );
    return service ? { ...service, durationMin } : [];
  });
  if (!resource || services.length < serviceIds.length) return undefined;
  return {
    services,
    resources: [resource],
    durationMin: sumDurationMin(services),
  };
}
