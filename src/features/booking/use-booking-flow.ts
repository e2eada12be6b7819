import { useCallback, useState } from 'react';
import type { SlotSelection } from '@/features/alerts/use-slot-alerts';
import type {
  BookableResource,
  BookedService,
  Booking,
  Business,
} from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';
import {
  createDraft,
  createRescheduleDraft,
  findService,
  listQualifiedResources,
  type BookingDraft,
  type BookingParams,
} from './booking-draft';
import {
  useAvailabilityQuery,
  type AvailabilityQuery,
} from './use-availability-query';

export interface BookingFlow {
  business: Business;
  /** Set when the flow reschedules a booking. */
  movedBooking?: Booking;
  draft: BookingDraft;
  selection: SlotSelection;
  services: BookedService[];
  qualifiedResources: BookableResource[];
  /** Undefined when any of several resources may serve. */
  resourceName?: string;
  availabilityQuery: AvailabilityQuery;
  updateDraft(changes: Partial<BookingDraft>): void;
  goForward(): void;
  goBack(): void;
}

/** The choices made so far, the availability for them, and the way through the steps. */
export function useBookingFlow(
  business: Business,
  params: BookingParams,
  movedBooking?: Booking,
): BookingFlow {
  const [draft, setDraft] = useState(() =>
    movedBooking
      ? createRescheduleDraft(movedBooking)
      : createDraft(business, params),
  );
  const updateDraft = useCallback(
    (changes: Partial<BookingDraft>) =>
      setDraft((previous) => ({ ...previous, ...changes })),
    [],
  );

  const { serviceIds, step } = draft;
  const services =
    movedBooking?.services ??
    serviceIds.flatMap((id) => findService(business, id) ?? []);
  const qualifiedResources = listQualifiedResources(business, serviceIds);
  const soleResource =
    qualifiedResources.length === 1 ? qualifiedResources[0] : undefined;
  const resourceId = draft.resourceId ?? soleResource?.id ?? null;
  const resourceName =
    resourceId === movedBooking?.resourceId
      ? movedBooking.resourceName
      : business.resources.find(({ id }) => id === resourceId)?.name;

  const selection = {
    businessId: business.id,
    serviceIds,
    resourceId,
    durationMin: services.reduce((sum, item) => sum + item.durationMin, 0),
  };
  const availabilityQuery = useAvailabilityQuery(selection, {
    bookingId: movedBooking?.id,
    enabled: step === 'time' || step === 'summary',
  });

  const reachableSteps = draft.steps.filter(
    (candidate) =>
      candidate !== 'resource' || candidate === step || !soleResource,
  );
  const stepIndex = reachableSteps.indexOf(step);

  return {
    business,
    movedBooking,
    draft,
    selection,
    services,
    qualifiedResources,
    resourceName,
    availabilityQuery,
    updateDraft,
    goForward: () => updateDraft({ step: reachableSteps[stepIndex + 1] }),
    goBack: () =>
      stepIndex > 0
        ? updateDraft({ step: reachableSteps[stepIndex - 1] })
        : navigateBack(),
  };
}
