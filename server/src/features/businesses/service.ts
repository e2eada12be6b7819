import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { createValidationError } from '../../http/errors.ts';
import {
  resolveAffectedBookings,
  type OnAffected,
} from '../bookings/affected-bookings.ts';
import { publishEvents } from '../events/publish-events.ts';
import { assertCanOwnBusiness } from '../members/ownership-limit.ts';
import { assertOwner, publishToMembers } from '../members/repository.ts';
import {
  archiveBusiness,
  getBusinessRow,
  insertBusiness,
  insertFavorite,
  replacePhoto,
  updateBusinessRow,
} from './repository.ts';
import type { CreateBusinessInput, UpdateBusinessInput } from './schemas.ts';
import { setUpBusiness } from './setup.ts';

/** Creates the business with its owner, hours and catalog in one transaction, and returns its id. */
export function createBusiness(
  { db, clock }: AppContext,
  owner: { id: string; phone: string },
  input: CreateBusinessInput,
): Promise<string> {
  const { weeklyHours, resources, services, ...settings } = input;
  const createdAt = clock.now();
  return db.transaction().execute(async (transaction) => {
    await assertCanOwnBusiness(transaction, owner.id);
    const businessId = await insertBusiness(transaction, {
      ...settings,
      ownerId: owner.id,
      createdAt,
    });
    await setUpBusiness(
      transaction,
      { businessId, type: input.type, ownerPhone: owner.phone, createdAt },
      { weeklyHours, resources, services },
    );
    await publishEvents(transaction, [{ topic: 'user', id: owner.id }]);
    return businessId;
  });
}

export function updateBusiness(
  db: Database,
  businessId: string,
  changes: UpdateBusinessInput,
): Promise<void> {
  return withBusinessLock(db, businessId, async (transaction) => {
    await updateBusinessRow(transaction, businessId, changes);
    await publishToMembers(transaction, businessId);
  });
}

export async function closeBusiness(
  { db, clock }: AppContext,
  request: { businessId: string; userId: string; onAffected?: OnAffected },
): Promise<void> {
  const { businessId, userId, onAffected } = request;
  if (onAffected === 'keep') {
    throw createValidationError(
      'onAffected',
      'must be cancel, because a closed business keeps no booking',
    );
  }
  const now = clock.now();
  await withBusinessLock(db, businessId, async (transaction) => {
    await assertOwner(transaction, businessId, userId);
    await resolveAffectedBookings(transaction, {
      businessId,
      isAffected: () => true,
      onAffected,
      userId,
      now,
    });
    await replacePhoto(transaction, businessId, null);
    await archiveBusiness(transaction, businessId, now);
    await publishToMembers(transaction, businessId);
  });
}

export async function addFavorite(
  db: Database,
  userId: string,
  businessId: string,
): Promise<void> {
  const business = await getBusinessRow(db, businessId, userId);
  await insertFavorite(db, userId, business.id);
}
