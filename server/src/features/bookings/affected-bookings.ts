import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { toIsoRange } from '../../utils/time-range.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import type { BookedRange } from '../availability/schedule.ts';
import { toBookedRange } from './booking-values.ts';
import { cancelBookings } from './cancel-bookings.ts';
import { selectPanelBookings, type PanelBookingRow } from './repository.ts';

const onAffectedSchema = z.enum(['keep', 'cancel']).meta({ id: 'OnAffected' });

export const affectedBookingsQuerySchema = z.object({
  onAffected: onAffectedSchema
    .optional()
    .describe(
      'What happens to the future bookings that the change hits. When omitted, such a change gets bookings_affected and is not saved.',
    ),
});

export type OnAffected = z.infer<typeof onAffectedSchema>;

export interface FutureBooking extends BookedRange {
  businessDate: string;
  serviceIds: string[];
}

export interface AffectedOptions {
  /** Set it when the time of a cancelled booking stays bookable. */
  notifyAlerts?: boolean;
  /** Set it for a closure. Otherwise a series ends when all its future occurrences are cancelled. */
  keepSeries?: boolean;
}

interface AffectingChange extends AffectedOptions {
  businessId: string;
  /** Called with each confirmed booking that has not started. */
  isAffected: (booking: FutureBooking) => boolean;
  onAffected: OnAffected | undefined;
  userId: string;
  now: Date;
}

/**
 * Keeps or cancels the future bookings that a change hits. Without
 * `onAffected` it throws `bookings_affected`, which rolls the change back.
 * The caller holds the business lock.
 */
export async function resolveAffectedBookings(
  transaction: Database,
  change: AffectingChange,
): Promise<void> {
  const { businessId, isAffected, onAffected, now } = change;
  if (onAffected === 'keep') return;

  const futureBookings = await selectPanelBookings(transaction, businessId)
    .where('bookings.status', '=', 'confirmed')
    .where('bookings.startAt', '>=', now)
    .orderBy('bookings.startAt')
    .orderBy('resources.sortOrder')
    .execute();
  const bookings = futureBookings.filter((booking) =>
    isAffected({
      ...toBookedRange(booking),
      businessDate: booking.businessDate,
      serviceIds: booking.services.map(({ id }) => id),
    }),
  );
  if (bookings.length === 0) return;

  if (!onAffected) {
    throw new ApiError(
      'bookings_affected',
      `The change affects ${bookings.length} future bookings; set onAffected to keep or cancel`,
      {
        affectedBookings: bookings.map((booking) => ({
          id: booking.id,
          ...toIsoRange(toBookedRange(booking)),
          customerName: booking.customerName,
          resourceName: booking.resourceName,
        })),
      },
    );
  }
  await cancelBookings(transaction, {
    schedule: await getSchedule(transaction, businessId),
    bookingIds: bookings.map(({ id }) => id),
    endedSeriesIds: change.keepSeries
      ? []
      : listFullyAffectedSeriesIds(futureBookings, bookings),
    cancelledBy: change.userId,
    isByBusiness: true,
    notifyAlerts: change.notifyAlerts ?? false,
    now,
  });
}

function listFullyAffectedSeriesIds(
  futureBookings: PanelBookingRow[],
  affectedBookings: PanelBookingRow[],
): string[] {
  const affected = new Set(affectedBookings);
  const seriesIds = new Set(
    affectedBookings.flatMap(({ seriesId }) => seriesId ?? []),
  );
  for (const booking of futureBookings) {
    if (booking.seriesId && !affected.has(booking))
      seriesIds.delete(booking.seriesId);
  }
  return [...seriesIds];
}
