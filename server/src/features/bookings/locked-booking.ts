import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { resolveSchedule } from '../availability/schedule-cache.ts';
import type { Schedule } from '../availability/schedule.ts';
import {
  getPanelBookingRow,
  type BookingKey,
  type PanelBookingRow,
} from './repository.ts';

export interface LockedBooking {
  schedule: Schedule;
  booking: PanelBookingRow;
  now: Date;
}

/** Runs `write` with the booking and its schedule as they are under the business lock. */
export function withLockedBooking<Result>(
  { db, clock }: AppContext,
  key: BookingKey,
  write: (transaction: Database, locked: LockedBooking) => Promise<Result>,
): Promise<Result> {
  return withBusinessLock(
    db,
    key.businessId,
    async (transaction, scheduleKey) => {
      const booking = await getPanelBookingRow(transaction, key);
      const schedule = await resolveSchedule(transaction, scheduleKey);
      return write(transaction, { schedule, booking, now: clock.now() });
    },
  );
}
