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
  listReachableSteps,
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
  hasPreviousStep: boolean;
  updateDraft(changes: Partial<BookingDraft>): void;
  /** Applies `changes`, then opens the step that follows from them. */
  goForward(changes?: Partial<BookingDraft>): void;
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

  const reachableSteps = listReachableSteps(business, draft);
  const stepIndex = reachableSteps.indexOf(step);
  const hasPreviousStep = stepIndex > 0;

  function goForward(changes: Partial<BookingDraft> = {}): void {
    const steps = listReachableSteps(business, { ...draft, ...changes });
    updateDraft({ ...changes, step: steps[steps.indexOf(step) + 1] });
  }

  return {
    business,
    movedBooking,
    draft,
    selection,
    services,
    qualifiedResources,
    resourceName,
    availabilityQuery,
    hasPreviousStep,
    updateDraft,
    goForward,
    goBack: () =>
      hasPreviousStep
        ? updateDraft({ step: reachableSteps[stepIndex - 1] })
        : navigateBack(),
  };
}
