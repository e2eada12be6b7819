import type { AppContext } from '../../context.ts';
import { createValidationError } from '../../http/errors.ts';
import { ceilToMinute, floorToMinute } from '../../http/schemas.ts';
import {
  addDays,
  getDayStartMs,
  getUtcOffsetMin,
} from '../../utils/local-time.ts';
import { toIsoRange, toTimeRange } from '../../utils/time-range.ts';
import {
  filterResourceClosures,
  getBusinessDate,
  getClosedRanges,
  getOpeningRange,
} from '../availability/opening-hours.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import type { Schedule } from '../availability/schedule.ts';
import type { FutureBooking } from '../bookings/affected-bookings.ts';
import { assertBelowLimit } from '../businesses/item-limit.ts';
import { getResource } from '../catalog/catalog.ts';
import {
  deleteClosureRow,
  insertClosure,
  listClosureRows,
  toClosureRange,
  type ClosureRow,
} from './repository.ts';
import { changeSchedule, type ChangeRequest } from './schedule-change.ts';
import type { ClosureResponse, CreateClosureInput } from './schemas.ts';

const MAX_UPCOMING_CLOSURE_COUNT = 200;

type ClosurePeriod = Pick<
  ClosureRow,
  'startAt' | 'endAt' | 'startDate' | 'endDate'
>;

/** The closures of the current business date and later. */
export async function listClosures(
  { db, clock }: AppContext,
  businessId: string,
): Promise<ClosureResponse[]> {
  const schedule = await getSchedule(db, businessId);
  const today = getBusinessDate(schedule, clock.now().getTime());
  const rows = await listClosureRows(
    db,
    businessId,
    getBusinessDayStart(schedule, today),
  );
  return rows.map((row) => toClosureResponse(schedule, row));
}

export async function createClosure(
  context: AppContext,
  request: ChangeRequest,
  input: CreateClosureInput,
): Promise<ClosureResponse> {
  const { businessId } = request;
  const period = toClosurePeriod(input);
  return changeSchedule(context, request, async (change) => {
    const { transaction, schedule, now } = change;
    const upcomingRows = await listClosureRows(transaction, businessId, now);
    assertBelowLimit(
      'Upcoming closures',
      upcomingRows.length,
      MAX_UPCOMING_CLOSURE_COUNT,
    );
    const row = await insertClosure(transaction, {
      ...period,
      businessId,
      resourceId: input.resourceId
        ? getResource(schedule, input.resourceId).id
        : null,
      reason: input.reason ?? '',
    });
    await change.resolveBookings((booking) => coversBooking(row, booking), {
      keepSeries: true,
    });
    return toClosureResponse(schedule, row);
  });
}

/** A closure that is under way keeps its past days, so that their occupancy stays as it was. */
export function deleteClosure(
  context: AppContext,
  request: ChangeRequest & { closureId: string },
): Promise<void> {
  const { businessId, closureId } = request;
  return changeSchedule(context, request, async (change) => {
    const { transaction, schedule, now } = change;
    const row = await deleteClosureRow(transaction, businessId, closureId);
    const today = getBusinessDate(schedule, now.getTime());
    // A holiday's instants are calendar midnights, whatever the hours.
    const dayStart = row.endDate
      ? new Date(getDayStartMs(today))
      : getBusinessDayStart(schedule, today);
    if (row.startAt < dayStart && dayStart < row.endAt) {
      await insertClosure(transaction, {
        ...row,
        endAt: dayStart,
        endDate: row.endDate && addDays(today, -1),
      });
    }
  });
}

function toClosurePeriod(input: CreateClosureInput): ClosurePeriod {
  const { start, end, startDate, endDate } = input;
  if (start && end && !startDate && !endDate) {
    if (end <= start) throw createValidationError('end', 'must be after start');
    return {
      startAt: floorToMinute(start),
      endAt: ceilToMinute(end),
      startDate: null,
      endDate: null,
    };
  }
  if (startDate && endDate && !start && !end) {
    if (endDate < startDate) {
      throw createValidationError('endDate', 'must not be before startDate');
    }
    return {
      startAt: new Date(getDayStartMs(startDate)),
      endAt: new Date(getDayStartMs(addDays(endDate, 1))),
      startDate,
      endDate,
    };
  }
  throw createValidationError(
    'body',
    'must have either start and end, or startDate and endDate',
  );
}

function coversBooking(row: ClosureRow, booking: FutureBooking): boolean {
  return filterResourceClosures([toClosureRange(row)], booking.resourceId).some(
    (closure) =>
      getClosedRanges(closure, booking.businessDate, booking).length > 0,
  );
}

/** Midnight, or the end of the previous date's opening if that is later. */
function getBusinessDayStart(schedule: Schedule, date: string): Date {
  const previousOpening = getOpeningRange(schedule, addDays(date, -1));
  return new Date(Math.max(getDayStartMs(date), previousOpening?.end ?? 0));
}

function toClosureResponse(
  schedule: Schedule,
  row: ClosureRow,
): ClosureResponse {
  const resource = schedule.resources.find(({ id }) => id === row.resourceId);
  return {
    id: row.id,
    businessId: row.businessId,
    resourceId: row.resourceId,
    resourceName: resource?.name ?? null,
    ...toIsoRange(toTimeRange(row)),
    startDate: row.startDate,
    endDate: row.endDate,
    reason: row.reason,
    utcOffsetMin: getUtcOffsetMin(row.startAt.getTime()),
  };
}
