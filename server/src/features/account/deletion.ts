import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { lockSignInCode } from '../auth/repository.ts';
import { listSchedules } from '../availability/schedule-cache.ts';
import { cancelBookings } from '../bookings/cancel-bookings.ts';
import { publishEvents } from '../events/publish-events.ts';
import {
  anonymizeCustomerRecords,
  deleteAlerts,
  deleteUser,
  findOwnedBusiness,
  hasCustomerRecords,
  listFutureBookings,
  lockRelatedBusinesses,
  lockUserForDeletion,
} from './deletion-repository.ts';
import type { UserIdentity } from './repository.ts';

/** The user became a customer of a business that the transaction has not locked. */
class NewCustomerRecordError extends Error {}

export async function deleteAccount(
  context: AppContext,
  user: UserIdentity,
): Promise<void> {
  try {
    await attemptDeletion(context, user);
  } catch (error) {
    if (!(error instanceof NewCustomerRecordError)) throw error;
    await deleteAccount(context, user);
  }
}

function attemptDeletion(
  { db, clock }: AppContext,
  user: UserIdentity,
): Promise<void> {
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    // A sign-in also locks this row before the user's.
    await lockSignInCode(transaction, user.phone);
    await removeFromBusinesses(transaction, user, now);
    await deleteAlerts(transaction, user.id);
    await lockUserForDeletion(transaction, user.id);
    // Locking another business after the user row could deadlock with a booking there.
    if (await hasCustomerRecords(transaction, user)) {
      throw new NewCustomerRecordError();
    }

    const ownedBusiness = await findOwnedBusiness(transaction, user.id);
    if (ownedBusiness) {
      throw new ApiError(
        'business_owned',
        `businessId ${ownedBusiness.id} must be transferred or closed first`,
      );
    }
    await deleteUser(transaction, user);
  });
}

async function removeFromBusinesses(
  transaction: Database,
  user: UserIdentity,
  now: Date,
): Promise<void> {
  const businessIds = await lockRelatedBusinesses(transaction, user);
  const bookings = await listFutureBookings(
    transaction,
    user,
    businessIds,
    now,
  );
  const schedules = await listSchedules(
    transaction,
    bookings.map(({ businessId }) => businessId),
  );
  for (const schedule of schedules) {
    const businessBookings = bookings.filter(
      ({ businessId }) => businessId === schedule.businessId,
    );
    const seriesIds = businessBookings.flatMap(
      ({ seriesId }) => seriesId ?? [],
    );
    await cancelBookings(transaction, {
      schedule,
      bookingIds: businessBookings.map(({ id }) => id),
      endedSeriesIds: [...new Set(seriesIds)],
      cancelledBy: user.id,
      isByBusiness: false,
      notifyAlerts: true,
      now,
    });
  }
  await anonymizeCustomerRecords(transaction, user, businessIds, now);
  await publishEvents(
    transaction,
    businessIds.map((id) => ({ topic: 'business', id })),
  );
}
