import type { AppContext } from '../../context.ts';
import { lockBusiness } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { lockUser } from '../../db/user-lock.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { getOfferedSlot } from '../availability/lookup.ts';
import { resolveSchedule } from '../availability/schedule-cache.ts';
import { resolveSelection } from '../availability/selection.ts';
import type { Slot } from '../availability/slots.ts';
import type { SlotInput } from '../bookings/schemas.ts';
import {
  deleteUserAlert,
  insertAlert,
  listActiveAlerts,
  listHeldResourceIds,
  type AlertRow,
  type NewAlert,
} from './repository.ts';
import {
  toAlertResponse,
  type AlertListResponse,
  type AlertResponse,
} from './schemas.ts';

const MAX_ACTIVE_ALERT_COUNT = 5;

export async function listAlerts(
  { db, clock }: AppContext,
  userId: string,
): Promise<AlertListResponse> {
  const alerts = await listActiveAlerts(db, userId, clock.now());
  return {
    items: alerts.map(toAlertResponse),
    nextCursor: null,
    maxAlertCount: MAX_ACTIVE_ALERT_COUNT,
  };
}

/**
 * The business lock orders this against cancellations: the alert is either
 * saved before one and notified by it, or refused with `slot_free`.
 */
export function createAlert(
  { db, clock }: AppContext,
  userId: string,
  { businessId, serviceIds, resourceId = null, start }: SlotInput,
): Promise<AlertResponse> {
  return db.transaction().execute(async (transaction) => {
    const scheduleKey = await lockBusiness(transaction, businessId);
    await lockUser(transaction, userId);
    const now = clock.now();
    const schedule = await resolveSchedule(transaction, scheduleKey);
    const selection = resolveSelection(schedule, serviceIds, resourceId);
    const slot = await getOfferedSlot(
      transaction,
      { schedule, selection, start },
      now,
    );
    const alert = {
      userId,
      businessId,
      resourceId,
      serviceIds,
      startAt: start,
      durationMin: selection.durationMin,
      createdAt: now,
    };
    await assertTakenByOthers(transaction, alert, slot);
    assertWithinLimits(alert, await listActiveAlerts(transaction, userId, now));

    const resource = schedule.resources.find(({ id }) => id === resourceId);
    return toAlertResponse({
      ...(await insertAlert(transaction, alert)),
      businessName: schedule.businessName,
      businessType: schedule.type,
      resourceName: resource?.name ?? null,
    });
  });
}

export async function deleteAlert(
  { db }: AppContext,
  userId: string,
  alertId: string,
): Promise<void> {
  const wasDeleted = await deleteUserAlert(db, userId, alertId);
  if (!wasDeleted) throw createNotFoundError('alertId', alertId);
}

async function assertTakenByOthers(
  transaction: Database,
  alert: NewAlert,
  slot: Slot,
): Promise<void> {
  const start = alert.startAt.toISOString();
  if (slot.freeResourceId) {
    throw new ApiError('slot_free', `The slot at start ${start} is free`);
  }
  const heldResourceIds = await listHeldResourceIds(transaction, alert, slot);
  if (heldResourceIds.some((id) => id === (alert.resourceId ?? id))) {
    throw new ApiError(
      'slot_already_held',
      `The user's own booking overlaps start ${start}`,
    );
  }
}

function assertWithinLimits(alert: NewAlert, activeAlerts: AlertRow[]): void {
  const duplicate = activeAlerts.find(
    ({ businessId, resourceId, startAt, durationMin }) =>
      businessId === alert.businessId &&
      resourceId === alert.resourceId &&
      startAt.getTime() === alert.startAt.getTime() &&
      durationMin === alert.durationMin,
  );
  if (duplicate) {
    throw new ApiError(
      'alert_exists',
      `alertId ${duplicate.id} already covers this slot`,
    );
  }
  if (activeAlerts.length >= MAX_ACTIVE_ALERT_COUNT) {
    throw new ApiError(
      'alert_limit_reached',
      `A user can have ${MAX_ACTIVE_ALERT_COUNT} active alerts`,
    );
  }
}
