import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorBody } from '@/services/api/errors';
import {
  AffectedBookingsSheet,
  type AffectedBookingsQuery,
} from './AffectedBookingsSheet';

interface ScheduleMutation<Variables> {
  mutate(variables: Variables): void;
  isPending: boolean;
  /** The caller renders this. It is empty until the server lists affected bookings. */
  affectedBookingsSheet: ReactNode;
}

/**
 * `useMutation` for a change that can hit future bookings. When the server
 * refuses with `bookings_affected`, the sheet lists them, and the request is
 * repeated with the user's choice as `onAffected`.
 */
export function useAffectedBookings<
  Data,
  Failure,
  Variables extends { query?: AffectedBookingsQuery },
>(
  options: UseMutationOptions<Data, Failure, Variables>,
  { canKeep = true } = {},
): ScheduleMutation<Variables> {
  const { mutate, isPending, error, variables, reset } = useMutation({
    ...options,
    meta: { handledErrorCodes: ['bookings_affected'] },
  });
  const bookings = getErrorBody(error)?.affectedBookings;
  return {
    mutate,
    isPending,
    affectedBookingsSheet: bookings && variables && (
      <AffectedBookingsSheet
        bookings={bookings}
        canKeep={canKeep}
        onChoose={(query) => mutate({ ...variables, query })}
        onClose={reset}
      />
    ),
  };
}
