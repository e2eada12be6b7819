import type {
  BookableResource,
  BookableService,
  Booking,
  Business,
} from '@/services/api/generated';

type BookingStep = 'services' | 'resource' | 'time' | 'summary';

export type BookingParams = {
  businessId: string;
  /** Comma-separated. */
  serviceIds?: string;
  resourceId?: string;
  /** Opens this slot's summary. */
  start?: string;
  /** Reschedules this booking. */
  bookingId?: string;
  /** "time" opens the slot grid. */
  step?: string;
};

export interface BookingDraft {
  /** The steps of this flow, in order. */
  steps: BookingStep[];
  step: BookingStep;
  serviceIds: string[];
  /** Null for any resource. */
  resourceId: string | null;
  /** Null until the user picks a date. */
  date: string | null;
  start: string | null;
}

const TIME_STEPS: BookingStep[] = ['time', 'summary'];

/** The resources that perform every one of `serviceIds`. */
export function listQualifiedResources(
  business: Business,
  serviceIds: string[],
): BookableResource[] {
  const resourceIdLists = serviceIds.map(
    (serviceId) => findService(business, serviceId)?.resourceIds ?? [],
  );
  return business.resources.filter(({ id }) =>
    resourceIdLists.every((resourceIds) => resourceIds.includes(id)),
  );
}

export function findService(
  business: Business,
  serviceId: string,
): BookableService | undefined {
  return business.services.find(({ id }) => id === serviceId);
}

/** Leaves out a step with one option. A pitch is chosen together with its duration. */
function listSteps({ type, services, resources }: Business): BookingStep[] {
  const steps: BookingStep[] = [];
  if (services.length > 1 || (type === 'pitch' && resources.length > 1))
    steps.push('services');
  if (type === 'barber' && resources.length > 1) steps.push('resource');
  return [...steps, ...TIME_STEPS];
}

/** Leaves out the resource step, unless it is open, when one resource performs the chosen services. */
export function listReachableSteps(
  business: Business,
  { steps, step, serviceIds }: BookingDraft,
): BookingStep[] {
  const hasSoleResource =
    listQualifiedResources(business, serviceIds).length === 1;
  return hasSoleResource && step !== 'resource'
    ? steps.filter((candidate) => candidate !== 'resource')
    : steps;
}

export function createRescheduleDraft(booking: Booking): BookingDraft {
  return {
    steps: TIME_STEPS,
    step: 'time',
    serviceIds: booking.serviceIds,
    resourceId: booking.resourceId,
    date: booking.businessDate,
    start: null,
  };
}

/** A link whose services have left the catalog starts at the first step. */
export function createDraft(
  business: Business,
  params: BookingParams,
): BookingDraft {
  const linkedIds = params.serviceIds ? params.serviceIds.split(',') : [];
  const offeredIds = linkedIds.filter((id) => findService(business, id));
  const resources = listQualifiedResources(business, linkedIds);
  const isLinkBookable = linkedIds.length > 0 && resources.length > 0;
  const opensGrid =
    isLinkBookable && (params.step === 'time' || Boolean(params.start));
  const start = (opensGrid && params.start) || null;
  const steps = opensGrid ? TIME_STEPS : listSteps(business);

  const hasDefaultService =
    business.type === 'pitch' || business.services.length === 1;
  const defaultIds = hasDefaultService
    ? business.services.slice(0, 1).map(({ id }) => id)
    : [];
  return {
    steps,
    step: start ? 'summary' : (steps[0] ?? 'time'),
    serviceIds: offeredIds.length > 0 ? offeredIds : defaultIds,
    resourceId:
      resources.find(({ id }) => id === params.resourceId)?.id ?? null,
    date: null,
    start,
  };
}
