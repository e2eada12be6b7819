import type { AppContext } from '../../context.ts';
import { getDayStartMs, getLocalDate } from '../../utils/local-time.ts';
import { publishEvents } from '../events/publish-events.ts';

/**
 * Completes the bookings that were still unmarked at the midnight after their
 * end. It takes no business lock, since both statuses occupy the same time.
 */
export async function completeEndedBookings({
  db,
  clock,
}: AppContext): Promise<void> {
  const midnightMs = getDayStartMs(getLocalDate(clock.now().getTime()));
  const businesses = await db
    .with('completed', (query) =>
      query
        .updateTable('bookings')
        .set({ status: 'completed', reminderDueAt: null })
        .where('status', '=', 'confirmed')
        .where('endAt', '<', new Date(midnightMs))
        .returning('businessId'),
    )
    .selectFrom('completed')
    .select('businessId')
    .distinct()
    .execute();
  await publishEvents(
    db,
    businesses.map(({ businessId }) => ({ topic: 'business', id: businessId })),
  );
}
