import type { Database } from '../../db/database.ts';
import { addDays, listDates } from '../../utils/local-time.ts';
import { getWorkingRanges } from '../availability/opening-hours.ts';
import { getBusinessDateBounds } from '../availability/occupancy-repository.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import { listClosureRanges } from '../hours/repository.ts';
import type { Period } from './period.ts';
import { listDayTotals, listTopServices, sumBookedMs } from './repository.ts';
import type { ReportResponse } from './schemas.ts';

export async function getReport(
  db: Database,
  businessId: string,
  period: Period,
): Promise<ReportResponse> {
  const dates = listDates(period.from, period.to);
  const previousFrom = addDays(period.from, -dates.length);
  const [dayTotals, topServices, occupancyPercent] = await Promise.all([
    listDayTotals(db, businessId, { from: previousFrom, to: period.to }),
    listTopServices(db, businessId, period),
    getOccupancyPercent(db, businessId, period),
  ]);
  const days = dayTotals.filter(({ date }) => date >= period.from);
  const previousDays = dayTotals.filter(({ date }) => date < period.from);
  const dayByDate = new Map(days.map((day) => [day.date, day]));
  const revenueKurus = sumBy(days, (day) => day.revenueKurus);
  const previousRevenueKurus = sumBy(previousDays, (day) => day.revenueKurus);

  return {
    ...period,
    revenueKurus,
    previousRevenueKurus,
    revenueChangePercent: toPercent(
      revenueKurus - previousRevenueKurus,
      previousRevenueKurus,
    ),
    bookingCount: sumBy(days, (day) => day.bookingCount),
    noShowCount: sumBy(days, (day) => day.noShowCount),
    cancelledCount: sumBy(days, (day) => day.cancelledCount),
    occupancyPercent,
    dailyTotals: dates.map((date) => ({
      date,
      revenueKurus: dayByDate.get(date)?.revenueKurus ?? 0,
      bookingCount: dayByDate.get(date)?.bookingCount ?? 0,
    })),
    topServices,
  };
}

async function getOccupancyPercent(
  db: Database,
  businessId: string,
  period: Period,
): Promise<number | null> {
  const bounds = getBusinessDateBounds(period.from, period.to);
  const schedule = await getSchedule(db, businessId);
  const closures = await listClosureRanges(db, businessId, bounds.start);
  const workingRanges = listDates(period.from, period.to).flatMap((date) =>
    schedule.resources.flatMap((resource) =>
      getWorkingRanges(schedule, resource, date, closures).map((range) => ({
        ...range,
        resourceId: resource.id,
      })),
    ),
  );
  return toPercent(
    await sumBookedMs(db, businessId, period, workingRanges),
    sumBy(workingRanges, ({ start, end }) => end - start),
  );
}

/** Rounded to one decimal; null when `whole` is 0. */
function toPercent(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.round((part / whole) * 1000) / 10;
}

function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
