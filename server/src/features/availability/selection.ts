import {
  ApiError,
  createNotFoundError,
  createValidationError,
} from '../../http/errors.ts';
import { sumDurationMin, type PricedService } from './pricing.ts';
import type {
  Schedule,
  ScheduleResource,
  ScheduleService,
} from './schedule.ts';

/** No booking is longer, which bounds every overlap query. */
export const MAX_BOOKING_DURATION_MIN = 720;

/** The booking that a selection would replace. */
export interface ExistingBooking {
  id: string;
  resourceId: string;
  services: PricedService[];
  startAt: Date;
  totalKurus: number;
}

export interface Selection {
  services: ScheduleService[];
  /** The resources that perform every service, in order of assignment. */
  resources: ScheduleResource[];
  durationMin: number;
  booking?: ExistingBooking;
}

/**
 * Resolves the chosen ids against the catalog. Without `resourceId`, any
 * qualified resource may serve. The services and the resource of `booking`
 * stay selectable after they leave the catalog, and its resource comes first.
 */
export function resolveSelection(
  schedule: Schedule,
  serviceIds: string[],
  resourceId?: string | null,
  booking?: ExistingBooking,
): Selection {
  const services = serviceIds.map((serviceId) =>
    resolveService(schedule, serviceId, booking),
  );
  if (schedule.type === 'pitch' && services.length > 1) {
    throw createValidationError(
      'serviceIds',
      `must hold one service for a pitch, received ${services.length}`,
    );
  }
  const durationMin = sumDurationMin(services);
  if (durationMin > MAX_BOOKING_DURATION_MIN) {
    throw createValidationError(
      'serviceIds',
      `must last at most ${MAX_BOOKING_DURATION_MIN} minutes, received ${durationMin}`,
    );
  }

  const candidates = [
    ...schedule.resources.filter(({ id }) => id === booking?.resourceId),
    ...schedule.resources.filter(
      ({ id, isArchived }) => id !== booking?.resourceId && !isArchived,
    ),
  ].filter(({ id }) => !resourceId || id === resourceId);
  const resources = candidates.filter(({ id }) =>
    services.every(({ resourceIds }) => resourceIds.includes(id)),
  );
  if (resourceId && candidates.length === 0) {
    throw createNotFoundError('resourceId', resourceId);
  }
  if (resourceId && resources.length === 0) {
    throw createValidationError('resourceId', 'must perform every service');
  }
  return { services, resources, durationMin, booking };
}

/** Resolves ids that were stored earlier; undefined once the catalog no longer offers them. */
export function findSelection(
  schedule: Schedule,
  serviceIds: string[],
  resourceId: string | null,
): Selection | undefined {
  try {
    return resolveSelection(schedule, serviceIds, resourceId);
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}

function resolveService(
  schedule: Schedule,
  serviceId: string,
  booking?: ExistingBooking,
): ScheduleService {
  const service = schedule.services.find(({ id }) => id === serviceId);
  const booked = booking?.services.find(({ id }) => id === serviceId);
  if (booking && booked) {
    return {
      ...booked,
      priceKurus: service?.priceKurus ?? booked.priceKurus,
      priceRules: service?.priceRules ?? [],
      resourceIds: [booking.resourceId, ...(service?.resourceIds ?? [])],
    };
  }
  if (!service) throw createNotFoundError('serviceIds', serviceId);
  return service;
}
