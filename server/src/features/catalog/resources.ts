import type { AppContext } from '../../context.ts';
import { createValidationError } from '../../http/errors.ts';
import { getBusinessDate } from '../availability/opening-hours.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import type { ScheduleResource } from '../availability/schedule.ts';
import { RESOURCE_KIND_BY_BUSINESS_TYPE } from '../businesses/business-type.ts';
import { assertBelowLimit } from '../businesses/item-limit.ts';
import {
  changeSchedule,
  type ChangeRequest,
  type ScheduleChange,
} from '../hours/schedule-change.ts';
import {
  FIRST_EFFECTIVE_DATE,
  getCurrentVersion,
  reviseResource,
} from '../hours/versions.ts';
import { stopSeriesUsing } from '../series/repository.ts';
import {
  assertKnownIds,
  getResource,
  listResources,
  toResourceResponse,
} from './catalog.ts';
import {
  hasAnyBooking,
  insertResource,
  setResourceServices,
  updateCatalogRow,
} from './repository.ts';
import {
  MAX_RESOURCE_COUNT,
  type CreateResourceInput,
  type ResourceResponse,
  type UpdateResourceInput,
} from './schemas.ts';

type ResourceRequest = ChangeRequest & { resourceId: string };

export function createResource(
  context: AppContext,
  request: ChangeRequest,
  input: CreateResourceInput,
): Promise<ResourceResponse> {
  const { businessId } = request;
  return changeSchedule(context, request, async (change) => {
    const { transaction, schedule, now } = change;
    const kind = RESOURCE_KIND_BY_BUSINESS_TYPE[schedule.type];
    if (input.kind && input.kind !== kind) {
      throw createValidationError(
        'kind',
        `must be ${kind} in a ${schedule.type} business`,
      );
    }
    const resourceCount = listResources(schedule).length;
    assertBelowLimit('Resources', resourceCount, MAX_RESOURCE_COUNT);

    // Until the first booking the business is being set up, and has no past figures to preserve.
    const effectiveDate = (await hasAnyBooking(transaction, businessId))
      ? getBusinessDate(schedule, now.getTime())
      : FIRST_EFFECTIVE_DATE;
    const id = await insertResource(
      transaction,
      { businessId, name: input.name, kind },
      { effectiveDate, active: input.active ?? true },
    );
    if (input.serviceIds) await assignServices(change, id, input.serviceIds);
    return toResourceResponse(await getSchedule(transaction, businessId), id);
  });
}

export function updateResource(
  context: AppContext,
  request: ResourceRequest,
  { active, serviceIds, ...values }: UpdateResourceInput,
): Promise<ResourceResponse> {
  const { businessId, resourceId: id } = request;
  return changeSchedule(context, request, async (change) => {
    const { transaction, schedule } = change;
    const resource = getResource(schedule, id);
    await updateCatalogRow(transaction, 'resources', id, values);
    if (serviceIds) await assignServices(change, id, serviceIds);
    if (active !== undefined && active !== getCurrentVersion(resource).active) {
      await setActive(change, resource, active);
    }
    return toResourceResponse(await getSchedule(transaction, businessId), id);
  });
}

/** Archives the resource, so that its bookings stay in history and reports. */
export function deleteResource(
  context: AppContext,
  request: ResourceRequest,
): Promise<void> {
  return changeSchedule(context, request, async (change) => {
    const resource = getResource(change.schedule, request.resourceId);
    await setActive(change, resource, false);
    await stopSeriesUsing(
      change.transaction,
      request.businessId,
      resource.id,
      change.now,
    );
    await assignServices(change, resource.id, []);
    await updateCatalogRow(change.transaction, 'resources', resource.id, {
      archivedAt: change.now,
    });
  });
}

async function setActive(
  change: ScheduleChange,
  resource: ScheduleResource,
  active: boolean,
): Promise<void> {
  await reviseResource(change, resource, { active });
  if (active) return;
  await change.resolveBookings(({ resourceId }) => resourceId === resource.id);
}

async function assignServices(
  { transaction, schedule }: ScheduleChange,
  resourceId: string,
  serviceIds: string[],
): Promise<void> {
  assertKnownIds(schedule.services, 'serviceIds', serviceIds);
  await setResourceServices(
    transaction,
    schedule.businessId,
    resourceId,
    serviceIds,
  );
}
