import { createNotFoundError } from '../../http/errors.ts';
import { getUtcOffsetMin } from '../../utils/local-time.ts';
import type {
  Schedule,
  ScheduleResource,
  ScheduleService,
} from '../availability/schedule.ts';
import { getCurrentVersion, getCurrentWeeklyHours } from '../hours/versions.ts';
import type {
  CatalogResponse,
  ResourceResponse,
  ServiceResponse,
} from './schemas.ts';

/** The resources that are not archived, inactive ones included. */
export function listResources(schedule: Schedule): ScheduleResource[] {
  return schedule.resources.filter(({ isArchived }) => !isArchived);
}

export function listActiveResources(schedule: Schedule): ScheduleResource[] {
  return listResources(schedule).filter(
    (resource) => getCurrentVersion(resource).active,
  );
}

/** The services that an active resource performs, with `resourceIds` limited to those resources. */
export function listBookableServices(schedule: Schedule): ScheduleService[] {
  const activeIds = listActiveResources(schedule).map(({ id }) => id);
  return schedule.services
    .map((service) => ({
      ...service,
      resourceIds: activeIds.filter((id) => service.resourceIds.includes(id)),
    }))
    .filter(({ resourceIds }) => resourceIds.length > 0);
}

/** The base price and the price of each rule. */
export function listPricesKurus(service: ScheduleService): number[] {
  return [service, ...service.priceRules].map(({ priceKurus }) => priceKurus);
}

/** Throws `not_found` for `field` unless one of the business's `items` has the id. */
export function getItemById<Item extends { id: string }>(
  items: Item[],
  field: string,
  id: string,
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw createNotFoundError(field, id);
  return item;
}

export function assertKnownIds(
  items: { id: string }[],
  field: string,
  ids: string[],
): void {
  for (const id of ids) getItemById(items, field, id);
}

export function getResource(
  schedule: Schedule,
  resourceId: string,
): ScheduleResource {
  return getItemById(listResources(schedule), 'resourceId', resourceId);
}

export function getService(
  schedule: Schedule,
  serviceId: string,
): ScheduleService {
  return getItemById(schedule.services, 'serviceId', serviceId);
}

export function toResourceResponse(
  schedule: Schedule,
  resourceId: string,
): ResourceResponse {
  const resource = getResource(schedule, resourceId);
  const { active, weeklyHours, breaks } = getCurrentVersion(resource);
  return {
    id: resource.id,
    businessId: schedule.businessId,
    name: resource.name,
    kind: resource.kind,
    active,
    weeklyHours,
    breaks,
    serviceIds: schedule.services
      .filter(({ resourceIds }) => resourceIds.includes(resourceId))
      .map(({ id }) => id),
  };
}

export function toServiceResponse(
  { businessId }: Schedule,
  service: ScheduleService,
): ServiceResponse {
  return {
    id: service.id,
    businessId,
    name: service.name,
    durationMin: service.durationMin,
    priceKurus: service.priceKurus,
    resourceIds: service.resourceIds,
    priceRules: service.priceRules.map((rule) => ({
      ...rule,
      serviceId: service.id,
    })),
  };
}

export function toCatalogResponse(
  schedule: Schedule,
  now: Date,
): CatalogResponse {
  return {
    businessType: schedule.type,
    slotStepMin: schedule.slotStepMin,
    utcOffsetMin: getUtcOffsetMin(now.getTime()),
    weeklyHours: getCurrentWeeklyHours(schedule),
    resources: listResources(schedule).map(({ id }) =>
      toResourceResponse(schedule, id),
    ),
    services: schedule.services.map((service) =>
      toServiceResponse(schedule, service),
    ),
  };
}
