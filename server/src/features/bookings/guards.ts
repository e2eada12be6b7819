import type { z } from 'zod';
import type { bookingWarningSchema } from '../../http/error-schema.ts';
import { ApiError } from '../../http/errors.ts';
import type { Slot } from '../availability/slots.ts';
import type { BookingTerms } from './booking-values.ts';

export type BookingWarning = z.infer<typeof bookingWarningSchema>;

export function createSlotTakenError(startMs: number): ApiError {
  return new ApiError(
    'slot_taken',
    `Another booking overlaps start ${new Date(startMs).toISOString()}`,
  );
}

/** Assigns the slot's free resource, or throws `slot_taken`. */
export function assignFreeResource(
  slot: Slot & { businessDate: string },
): BookingTerms {
  if (!slot.freeResourceId) throw createSlotTakenError(slot.start);
  return { ...slot, resourceId: slot.freeResourceId };
}

export function assertExpectedTotal(
  totalKurus: number,
  expectedTotalKurus: number | undefined,
): void {
  if (expectedTotalKurus !== undefined && totalKurus !== expectedTotalKurus) {
    throw new ApiError(
      'price_changed',
      `totalKurus is ${totalKurus}, expected ${expectedTotalKurus}`,
      { totalKurus },
    );
  }
}

export function assertNotBlocked(isBlocked: boolean, businessId: string): void {
  if (isBlocked) {
    throw new ApiError(
      'customer_blocked',
      `businessId ${businessId} does not accept this user's bookings in the app`,
    );
  }
}

export function assertNoWarnings(warnings: BookingWarning[]): void {
  if (warnings.length > 0) {
    throw new ApiError(
      'booking_has_warnings',
      `Set ignoreWarnings to save despite: ${warnings.join(', ')}`,
      { warnings },
    );
  }
}
