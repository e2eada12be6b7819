import type { AppContext } from '../../context.ts';
import { assertBelowLimit } from '../businesses/item-limit.ts';
import {
  changeSchedule,
  type ChangeRequest,
} from '../hours/schedule-change.ts';
import { stopSeriesUsing } from '../series/repository.ts';
import {
  assertKnownIds,
  getService,
  listResources,
  toServiceResponse,
} from './catalog.ts';
import { insertService, updateCatalogRow } from './repository.ts';
import {
  MAX_SERVICE_COUNT,
  type CreateServiceInput,
  type ServiceResponse,
  type UpdateServiceInput,
} from './schemas.ts';

type ServiceRequest = ChangeRequest & { serviceId: string };

export function createService(
  context: AppContext,
  request: ChangeRequest,
  input: CreateServiceInput,
): Promise<ServiceResponse> {
  return changeSchedule(context, request, async ({ transaction, schedule }) => {
    assertBelowLimit('Services', schedule.services.length, MAX_SERVICE_COUNT);
    const resources = listResources(schedule);
    const resourceIds = input.resourceIds ?? resources.map(({ id }) => id);
    assertKnownIds(resources, 'resourceIds', resourceIds);
    const id = await insertService(transaction, {
      ...input,
      resourceIds,
      businessId: schedule.businessId,
    });
    return toServiceResponse(schedule, {
      ...input,
      id,
      resourceIds,
      priceRules: [],
    });
  });
}

/** Existing bookings keep the name, duration and price that they were made with. */
export function updateService(
  context: AppContext,
  request: ServiceRequest,
  changes: UpdateServiceInput,
): Promise<ServiceResponse> {
  return changeSchedule(context, request, async ({ transaction, schedule }) => {
    const service = { ...getService(schedule, request.serviceId), ...changes };
    assertKnownIds(listResources(schedule), 'resourceIds', service.resourceIds);
    await updateCatalogRow(transaction, 'services', service.id, changes);
    return toServiceResponse(schedule, service);
  });
}

/** Archives the service, so that its bookings stay in history and reports. */
export function deleteService(
  context: AppContext,
  request: ServiceRequest,
): Promise<void> {
  return changeSchedule(context, request, async (change) => {
    const { id } = getService(change.schedule, request.serviceId);
    await updateCatalogRow(change.transaction, 'services', id, {
      archivedAt: change.now,
    });
    // The freed time stays bookable for the other services.
    await change.resolveBookings(({ serviceIds }) => serviceIds.includes(id), {
      notifyAlerts: true,
    });
    await stopSeriesUsing(
      change.transaction,
      request.businessId,
      id,
      change.now,
    );
  });
}
