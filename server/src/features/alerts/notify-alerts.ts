import type { Database } from '../../db/database.ts';
import { getBusinessDate } from '../availability/opening-hours.ts';
import { getOccupancy } from '../availability/occupancy-repository.ts';
import type { BookedRange, Schedule } from '../availability/schedule.ts';
import { findSelection } from '../availability/selection.ts';
import { findSlot } from '../availability/slots.ts';
import { createNotices, type NoticeDraft } from '../notices/create-notices.ts';
import { markAlertsNotified } from './repository.ts';

/**
 * Notifies every active alert that overlaps `freedRanges`. Call it under the
 * business lock and after the write that freed them, so that `isFullyFree`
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
  const drafts = alerts.map(
    ({ userId, serviceIds, resourceId, startAt }): NoticeDraft => {
      const selection = findSelection(schedule, serviceIds, resourceId);
      const slot =
        selection &&
        findSlot(
          { schedule, selection, occupancy, earliestStartMs: now.getTime() },
          startAt.getTime(),
        );
      return {
        userId,
        businessId,
        bookingId: null,
        params: {
          event: 'slot_freed',
          businessName,
          start: startAt.toISOString(),
          businessDate: getBusinessDate(schedule, startAt.getTime()),
          serviceIds,
          resourceId,
          isFullyFree: Boolean(slot?.freeResourceId),
        },
      };
    },
  );
  await createNotices(transaction, drafts, now);
}
