import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { CustomerInput } from './panel-schemas.ts';

export const MAX_FUTURE_BOOKING_COUNT = 3;
const CUSTOMER_COLUMNS = [
  'id',
  'userId',
  'name',
  'phone',
  'isBlocked',
] as const;

export interface BookingCustomer {
  id: string;
  userId: string | null;
  name: string;
  phone: string | null;
  isBlocked: boolean;
}

export async function getBookingCustomer(
  db: Database,
  businessId: string,
  customerId: string,
): Promise<BookingCustomer> {
  const customer = await db
    .selectFrom('customers')
    .select(CUSTOMER_COLUMNS)
    .where('businessId', '=', businessId)
    .where('id', '=', customerId)
    .executeTakeFirst();
  if (!customer) throw createNotFoundError('customerId', customerId);
  return customer;
}

/**
 * Finds or creates the business's record of a customer, linked to the account
 * with that phone. The account's name is never read, and a record that has a
 * name keeps it.
 */
export function resolveCustomer(
  transaction: Database,
  businessId: string,
  { customerId, customerName, customerPhone }: CustomerInput,
  now: Date,
): Promise<BookingCustomer> {
  if (customerId) {
    return getBookingCustomer(transaction, businessId, customerId);
  }
  const phone = customerPhone ?? null;
  return transaction
    .insertInto('customers')
    .values((eb) => ({
      businessId,
      phone,
      name: customerName ?? '',
      userId: eb.selectFrom('users').select('id').where('phone', '=', phone),
      createdAt: now,
    }))
    .onConflict((conflict) =>
      conflict.columns(['businessId', 'phone']).doUpdateSet((eb) => ({
        userId: eb.ref('excluded.userId'),
        name: sql`coalesce(nullif(customers.name, ''), excluded.name)`,
      })),
    )
    .returning(CUSTOMER_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Occurrences of a series do not count. */
export async function hasReachedBookingLimit(
  db: Database,
  customerId: string,
  now: Date,
): Promise<boolean> {
  const { bookingCount } = await db
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll<number>().as('bookingCount'))
    .where('customerId', '=', customerId)
    .where('startAt', '>=', now)
    .where('status', '=', 'confirmed')
    .where('seriesId', 'is', null)
    .executeTakeFirstOrThrow();
  return bookingCount >= MAX_FUTURE_BOOKING_COUNT;
}

export function countCustomerVisits(
  db: Database,
  customerId: string,
): Promise<{ visitCount: number; noShowCount: number }> {
  return db
    .selectFrom('bookings')
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('status', '=', 'completed')
        .as('visitCount'),
      fn
        .countAll<number>()
        .filterWhere('status', '=', 'noshow')
        .as('noShowCount'),
    ])
    .where('customerId', '=', customerId)
    .executeTakeFirstOrThrow();
}
