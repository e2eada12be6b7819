import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SlotSelection } from '@/features/alerts/use-slot-alerts';
import type { Availability } from '@/services/api/generated';
import { getAvailabilityOptions } from '@/services/api/generated/@tanstack/react-query.gen';

interface AvailabilityQueryOptions {
  /** The booking that is being moved. */
  bookingId?: string;
  enabled?: boolean;
}

export type AvailabilityQuery = UseQueryResult<Availability, unknown>;

export function useAvailabilityQuery(
  { businessId, serviceIds, resourceId }: SlotSelection,
  { bookingId, enabled }: AvailabilityQueryOptions = {},
): AvailabilityQuery {
  return useQuery({
    ...getAvailabilityOptions({
      path: { businessId },
      query: {
        serviceIds: serviceIds.join(','),
        resourceId: resourceId ?? undefined,
        bookingId,
      },
    }),
    enabled,
  });
}
