import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { lockPhone } from '../../db/phone-lock.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { CustomerInput } from './panel-schemas.ts';

export const MAX_FUTURE_BOOKING_COUNT = 3;

export interface BookingCustomer {
  id: string;
  userId: string | null;
  name: string;
  phone: string | null;
  isBlocked: boolean;
  /** Occurrences of a series do not count. */
  hasReachedBookingLimit: boolean;
}

function selectCustomerColumns(now: Date): RawBuilder<unknown> {
  return sql`id, user_id, name, phone, is_blocked, (
    select count(*) >= ${MAX_FUTURE_BOOKING_COUNT} from bookings
    where customer_id = customers.id and start_at >= ${now}
      and status = 'confirmed' and series_id is null
  ) as has_reached_booking_limit`;
}

export async function getBookingCustomer(
  db: Database,
  businessId: string,
  customerId: string,
  now: Date,
): Promise<BookingCustomer> {
  const { rows } = await sql<BookingCustomer>`
    select ${selectCustomerColumns(now)} from customers
    where business_id = ${businessId} and id = ${customerId}
  `.execute(db);
  if (!rows[0]) throw createNotFoundError('customerId', customerId);
  return rows[0];
}

/** The customer that staff name by id, by phone or as a walk-in. */
export async function resolveCustomer(
  transaction: Database,
  businessId: string,
  { customerId, customerName = '', customerPhone }: CustomerInput,
  now: Date,
): Promise<BookingCustomer> {
  if (customerId) {
    return getBookingCustomer(transaction, businessId, customerId, now);
  }
  if (customerPhone) await lockPhone(transaction, customerPhone);
  const identity = { name: customerName, phone: customerPhone ?? null };
  const { rows } = await createCustomerUpsert(
    businessId,
    identity,
    now,
  ).execute(transaction);
  return rows[0] as BookingCustomer;
}

/**
 * Finds or creates the business's record of a customer, linked to the account
 * with that phone. The account's name is never read, and a record that has a
 * name keeps it.
 */
export function createCustomerUpsert(
  businessId: string,
  { name, phone }: Pick<BookingCustomer, 'name' | 'phone'>,
  now: Date,
): RawBuilder<BookingCustomer> {
  // The row lock waits for a deletion of the account, and then finds no user.
  return sql`
    insert into customers (business_id, phone, name, user_id, created_at)
    values (
      ${businessId}, ${phone}, ${name},
      (select id from users where phone = ${phone} for key share), ${now}
    )
    on conflict (business_id, phone) do update
    set user_id = excluded.user_id, name = coalesce(nullif(customers.name, ''), excluded.name)
    returning ${selectCustomerColumns(now)}
  `;
}
