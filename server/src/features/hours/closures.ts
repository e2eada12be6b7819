import type { AppContext } from '../../context.ts';
import { createValidationError } from '../../http/errors.ts';
import {
  addDays,
  getDayStartMs,
  getUtcOffsetMin,
} from '../../utils/local-time.ts';
import {
  rangesOverlap,
  toIsoRange,
  toTimeRange,
} from '../../utils/time-range.ts';
import { getBusinessDate } from '../availability/opening-hours.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import type { Schedule } from '../availability/schedule.ts';
import type { FutureBooking } from '../bookings/affected-bookings.ts';
import { assertBelowLimit } from '../businesses/item-limit.ts';
import { getResource } from '../catalog/catalog.ts';
import {
  deleteClosureRow,
  insertClosure,
  listClosureRows,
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
  const dayStart = getBusinessDayStart(schedule, clock.now());
  const rows = await listClosureRows(db, businessId, dayStart);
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
    await change.resolveBookings((booking) => coversBooking(row, booking));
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
    const dayStart = getBusinessDayStart(schedule, now);
    if (row.startAt < dayStart && dayStart < row.endAt) {
      const yesterday = addDays(getBusinessDate(schedule, now.getTime()), -1);
      await insertClosure(transaction, {
        ...row,
        endAt: dayStart,
        endDate: row.endDate && yesterday,
      });
    }
  });
}

function toClosurePeriod(input: CreateClosureInput): ClosurePeriod {
  const { start, end, startDate, endDate } = input;
  if (start && end && !startDate && !endDate) {
    if (end <= start) throw createValidationError('end', 'must be after start');
    return { startAt: start, endAt: end, startDate: null, endDate: null };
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

function coversBooking(closure: ClosureRow, booking: FutureBooking): boolean {
  const { resourceId, startDate, endDate } = closure;
  if (resourceId && resourceId !== booking.resourceId) return false;
  return startDate && endDate
    ? startDate <= booking.businessDate && booking.businessDate <= endDate
    : rangesOverlap(toTimeRange(closure), booking);
}

function getBusinessDayStart(schedule: Schedule, now: Date): Date {
  return new Date(getDayStartMs(getBusinessDate(schedule, now.getTime())));
}

function toClosureResponse(
  schedule: Schedule,
  row: ClosureRow,
): ClosureResponse {
  const resource = schedule.resources.find(({ id }) => id === row.resourceId);
  return {
    id: row.id,
    resourceId: row.resourceId,
    resourceName: resource?.name ?? null,
    ...toIsoRange(toTimeRange(row)),
    startDate: row.startDate,
    endDate: row.endDate,
    reason: row.reason,
    utcOffsetMin: getUtcOffsetMin(row.startAt.getTime()),
  };
}
