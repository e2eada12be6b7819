import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { showToast } from '@/components/toast-store';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import {
  createBooking,
  rescheduleBooking,
  type Booking,
  type ErrorCode,
  type Slot,
} from '@/services/api/generated';
import { playErrorHaptic } from '@/utils/haptics';
import type { BookingFlow } from './use-booking-flow';

interface BookingSubmission {
  isPending: boolean;
  /** The last request may have booked the slot; only a retry tells. */
  isOutcomeUnknown: boolean;
  errorCode?: ErrorCode;
  submit(slot: Slot): void;
}

const HANDLED_ERROR_CODES: ErrorCode[] = [
  'slot_taken',
  'slot_unavailable',
  'price_changed',
  'booking_limit_reached',
  'customer_blocked',
  'cancel_cutoff_passed',
];

/** Books or reschedules one slot. Every retry sends the same Idempotency-Key. */
export function useBookingSubmission(
  { selection, movedBooking, availabilityQuery }: BookingFlow,
  onBooked: (booking: Booking) => void,
): BookingSubmission {
  const [idempotencyKey] = useState(randomUUID);
  const { businessId, serviceIds, resourceId } = selection;

  const sendRequest = async ({ start, totalKurus }: Slot): Promise<Booking> => {
    const body = { start, resourceId, expectedTotalKurus: totalKurus };
    const { data } = movedBooking
      ? await rescheduleBooking({
          path: { bookingId: movedBooking.id },
          body,
          throwOnError: true,
        })
      : await createBooking({
          headers: { 'idempotency-key': idempotencyKey },
          body: { ...body, businessId, serviceIds },
          throwOnError: true,
        });
    return data;
  };

  const mutation = useMutation({
    mutationFn: sendRequest,
    meta: { handledErrorCodes: HANDLED_ERROR_CODES },
    onSuccess: onBooked,
    // The summary reads a taken slot or a new price from the availability, so
    // the mutation stays pending until that is current.
    async onError(error) {
      const code = getErrorCode(error);
      if (!code || !HANDLED_ERROR_CODES.includes(code)) return;
      const { isError } = await availabilityQuery.refetch();
      if (isError) showToast(getErrorMessage(error), 'error');
      else playErrorHaptic();
    },
  });

  const { mutate, isPending, error } = mutation;
  return {
    isPending,
    isOutcomeUnknown:
      isAxiosError(error) && (!error.response || error.response.status >= 500),
    errorCode: getErrorCode(error),
    submit: mutate,
  };
}
