import type { Database } from '../../db/database.ts';
import { MINUTE_MS } from '../../utils/local-time.ts';
import {
  clipRanges,
  subtractRanges,
  type TimeRange,
} from '../../utils/time-range.ts';
import {
  getBusinessDate,
  getWorkingRanges,
} from '../availability/opening-hours.ts';
import { getOccupancy } from '../availability/occupancy-repository.ts';
import type {
  BookedRange,
  Occupancy,
  Schedule,
} from '../availability/schedule.ts';
import { findSelection } from '../availability/selection.ts';
import { findSlot } from '../availability/slots.ts';
import { createNotices, type NoticeDraft } from '../notices/create-notices.ts';
import { markAlertsNotified, type AlertRow } from './repository.ts';

/**
 * Notifies every active alert that overlaps `freedRanges`. Call it under the
 * business lock and after the write that freed them, so that the notice
 * describes the state that commits.
 */
export async function notifyOverlappingAlerts(
  transaction: Database,
  schedule: Schedule,
  freedRanges: BookedRange[],
  now: Date,
): Promise<void> {
  if (freedRanges.length === 0) return;
  const { businessId, businessName } = schedule;
  const alerts = await markAlertsNotified(
    transaction,
    businessId,
    freedRanges,
    now,
  );
  if (alerts.length === 0) return;

  const startTimes = alerts.map(({ startAt }) => startAt.getTime());
  const occupancy = await getOccupancy(transaction, {
    businessId,
    from: getBusinessDate(schedule, Math.min(...startTimes)),
    to: getBusinessDate(schedule, Math.max(...startTimes)),
  });
  const drafts = alerts.map((alert): NoticeDraft => ({
    userId: alert.userId,
    businessId,
    bookingId: null,
    params: {
      event: 'slot_freed',
      businessName,
      start: alert.startAt.toISOString(),
      businessDate: getBusinessDate(schedule, alert.startAt.getTime()),
      serviceIds: alert.serviceIds,
      resourceId: alert.resourceId,
      ...getSlotState(schedule, occupancy, alert, now),
    },
  }));
  await createNotices(transaction, drafts, now);
}

function getSlotState(
  schedule: Schedule,
  occupancy: Occupancy,
  { serviceIds, resourceId, startAt, durationMin }: AlertRow,
  now: Date,
): { isFullyFree: boolean; hasFreeTime: boolean } {
  const selection = findSelection(schedule, serviceIds, resourceId);
  if (!selection) return { isFullyFree: false, hasFreeTime: false };

  const start = startAt.getTime();
  const range: TimeRange = { start, end: start + durationMin * MINUTE_MS };
  const date = getBusinessDate(schedule, start);
  const slot = findSlot(
    { schedule, selection, occupancy, earliestStartMs: now.getTime() },
    start,
  );
  const freeRanges = selection.resources.flatMap((resource) =>
    subtractRanges(
      clipRanges(
        getWorkingRanges(schedule, resource, date, occupancy.closures),
        range,
      ),
      occupancy.bookings.filter(
        (booking) => booking.resourceId === resource.id,
      ),
    ),
  );
  return {
    isFullyFree: Boolean(slot?.freeResourceId),
    hasFreeTime: freeRanges.length > 0,
  };
}
