import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import {
  addDays,
  getDayStartMs,
  getLocalDate,
} from '../../utils/local-time.ts';
import {
  clipRanges,
  subtractRanges,
  type TimeRange,
} from '../../utils/time-range.ts';
import {
  getBusinessDate,
  getWorkingRanges,
} from '../availability/opening-hours.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import type {
  BookedRange,
  DayHours,
  Schedule,
} from '../availability/schedule.ts';
import {
  getItemById,
  getResource,
  toResourceResponse,
} from '../catalog/catalog.ts';
import type { ResourceResponse } from '../catalog/schemas.ts';
import { listBookingDates, updateBookingDates } from './repository.ts';
import {
  changeSchedule,
  type ChangeRequest,
  type ScheduleChange,
} from './schedule-change.ts';
import type { ResourceHours } from './schemas.ts';
import {
  FIRST_EFFECTIVE_DATE,
  reviseResource,
  saveHoursVersion,
} from './versions.ts';

export function setBusinessHours(
  context: AppContext,
  request: ChangeRequest,
  weeklyHours: DayHours[],
): Promise<void> {
  return changeSchedule(context, request, async (change) => {
    const { transaction, schedule, now } = change;
    const effectiveDate =
      schedule.hoursVersions.length === 0
        ? FIRST_EFFECTIVE_DATE
        : getBusinessDate(schedule, now.getTime());
    await saveHoursVersion(
      transaction,
      schedule.businessId,
      effectiveDate,
      weeklyHours,
    );
    const revisedSchedule = await getSchedule(transaction, schedule.businessId);
    await reviseBusinessDates(transaction, revisedSchedule, effectiveDate);
    await resolveBookingsOutsideHours(change, revisedSchedule);
  });
}

/** New hours can move a booking after midnight from one date's opening to another's. */
async function reviseBusinessDates(
  transaction: Database,
  revisedSchedule: Schedule,
  effectiveDate: string,
): Promise<void> {
  const bookings = await listBookingDates(
    transaction,
    revisedSchedule.businessId,
    new Date(getDayStartMs(effectiveDate)),
  );
  const revisedDates = bookings.flatMap((booking) => {
    const businessDate = getBusinessDate(
      revisedSchedule,
      booking.startAt.getTime(),
    );
    return businessDate === booking.businessDate
      ? []
      : { id: booking.id, businessDate };
  });
  await updateBookingDates(transaction, revisedDates);
}

export function setResourceHours(
  context: AppContext,
  request: ChangeRequest & { resourceId: string },
  hours: ResourceHours,
): Promise<ResourceResponse> {
  return changeSchedule(context, request, async (change) => {
    const resource = getResource(change.schedule, request.resourceId);
    await reviseResource(change, resource, hours);
    const revisedSchedule = await getSchedule(
      change.transaction,
      request.businessId,
    );
    await resolveBookingsOutsideHours(change, revisedSchedule);
    return toResourceResponse(revisedSchedule, resource.id);
  });
}

/**
 * A booking is affected when the change removes working time from under it,
 * so one that was already outside hours is not listed again.
 */
function resolveBookingsOutsideHours(
  { schedule, resolveBookings }: ScheduleChange,
  revisedSchedule: Schedule,
): Promise<void> {
  return resolveBookings((booking) => {
    const removedRanges = subtractRanges(
      listWorkedParts(schedule, booking),
      listWorkedParts(revisedSchedule, booking),
    );
    return removedRanges.length > 0;
  });
}

/** The parts of the booking that lie within its resource's hours. */
function listWorkedParts(
  schedule: Schedule,
  booking: BookedRange,
): TimeRange[] {
  const resource = getItemById(
    schedule.resources,
    'resourceId',
    booking.resourceId,
  );
  const date = getLocalDate(booking.start);
  const workingRanges = [addDays(date, -1), date, addDays(date, 1)].flatMap(
    (openingDate) => getWorkingRanges(schedule, resource, openingDate, []),
  );
  return clipRanges(workingRanges, booking);
}
