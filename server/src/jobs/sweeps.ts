import type { AppContext } from '../context.ts';
import { expireAlerts } from '../features/alerts/expiry.ts';
import { deleteStaleCodes } from '../features/auth/codes.ts';
import { deleteExpiredRateLimits } from '../features/auth/rate-limits.ts';
import { completeEndedBookings } from '../features/bookings/completion.ts';
import { enqueueStalledDeliveries } from '../features/notices/delivery.ts';
import { sendDueReminders } from '../features/notices/reminders.ts';
import { extendSeries } from '../features/series/extension.ts';

/** Each acts on current state, so a missed or repeated run changes nothing. */
const SWEEPS: ((context: AppContext) => Promise<unknown>)[] = [
  sendDueReminders,
  enqueueStalledDeliveries,
  expireAlerts,
  completeEndedBookings,
  extendSeries,
  deleteStaleCodes,
  deleteExpiredRateLimits,
];

/** A sweep that fails does not stop the others. */
export async function runSweeps(context: AppContext): Promise<void> {
  const errors: unknown[] = [];
  for (const runSweep of SWEEPS) {
    await runSweep(context).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} sweeps failed`);
  }
}
