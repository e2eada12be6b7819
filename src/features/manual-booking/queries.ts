import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePanel } from '@/features/panel/panel-context';
import type { PanelSlotGrid, Quote } from '@/services/api/generated';
import {
  getPanelQuoteOptions,
  getPanelSlotsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

interface SelectionParams {
  serviceIds: string[];
  resourceId: string | undefined;
  /** The booking that is being changed; its own time counts as free. */
  bookingId?: string;
}

/** Without `resourceId`, the grid covers every qualified resource. */
export function useSlotsQuery({
  serviceIds,
  ...params
}: SelectionParams & { date: string }): UseQueryResult<PanelSlotGrid, unknown> {
  return useQuery({
    ...getPanelSlotsOptions({
      path: usePanel().path,
      query: { ...params, serviceIds: serviceIds.join() },
    }),
    enabled: serviceIds.length > 0,
  });
}

/** Stays disabled until the services, the resource and the start are chosen. */
export function useQuoteQuery({
  serviceIds,
  resourceId = '',
  start = '',
  ...params
}: SelectionParams & {
  start: string | undefined;
  customerId?: string;
}): UseQueryResult<Quote, unknown> {
  return useQuery({
    ...getPanelQuoteOptions({
      path: usePanel().path,
      query: { ...params, resourceId, start, serviceIds: serviceIds.join() },
    }),
    enabled: serviceIds.length > 0 && resourceId !== '' && start !== '',
  });
}
