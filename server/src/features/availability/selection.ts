import {
  createNotFoundError,
  createValidationError,
} from '../../http/errors.ts';
import { sumDurationMin } from './pricing.ts';
import type {
  Schedule,
  ScheduleResource,
  ScheduleService,
} from './schedule.ts';

/** No booking is longer, which bounds every overlap query. */
export const MAX_BOOKING_DURATION_MIN = 720;

export interface Selection {
  services: ScheduleService[];
  /** The resources that perform every service, in catalog order. */
  resources: ScheduleResource[];
  durationMin: number;
}

/** Resolves the chosen ids against the catalog. Without `resourceId`, any qualified resource may serve. */
export function resolveSelection(
  schedule: Schedule,
  serviceIds: string[],
  resourceId?: string | null,
): Selection {
  const services = serviceIds.map((serviceId) => {
    const service = schedule.services.find(({ id }) => id === serviceId);
    if (!service) throw createNotFoundError('serviceIds', serviceId);
    return service;
  });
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

  const candidates = schedule.resources.filter(
    ({ id, isArchived }) => !isArchived && (!resourceId || id === resourceId),
  );
  const resources = candidates.filter(({ id }) =>
    services.every(({ resourceIds }) => resourceIds.includes(id)),
  );
  if (resourceId && candidates.length === 0) {
    throw createNotFoundError('resourceId', resourceId);
  }
  if (resourceId && resources.length === 0) {
    throw createValidationError('resourceId', 'must perform every service');
  }
  return { services, resources, durationMin };
}
