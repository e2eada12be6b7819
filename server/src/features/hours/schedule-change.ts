import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { resolveSchedule } from '../availability/schedule-cache.ts';
import type { Schedule } from '../availability/schedule.ts';
import {
  resolveAffectedBookings,
  type AffectedOptions,
  type FutureBooking,
  type OnAffected,
} from '../bookings/affected-bookings.ts';

export interface ChangeRequest {
  businessId: string;
  userId: string;
  onAffected?: OnAffected;
}

export interface ScheduleChange {
  transaction: Database;
  /** The state before the change. */
  schedule: Schedule;
  now: Date;
  /** Keeps or cancels the matching future bookings as the request asks, or refuses the change with their list. */
  resolveBookings(
    isAffected: (booking: FutureBooking) => boolean,
    options?: AffectedOptions,
  ): Promise<void>;
}

/** Runs a change to hours or catalog under the business lock. */
export function changeSchedule<Result>(
  { db, clock }: AppContext,
  { businessId, userId, onAffected }: ChangeRequest,
  write: (change: ScheduleChange) => Promise<Result>,
): Promise<Result> {
  return withBusinessLock(db, businessId, async (transaction, scheduleKey) => {
    const now = clock.now();
    return write({
      transaction,
      schedule: await resolveSchedule(transaction, scheduleKey),
      now,
      resolveBookings: (isAffected, options) =>
        resolveAffectedBookings(transaction, {
          businessId,
          isAffected,
          onAffected,
          userId,
          now,
          ...options,
        }),
    });
  });
}
