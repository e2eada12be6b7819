import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { UserIdentity } from './repository.ts';

function selectCustomerIds({ id, phone }: UserIdentity): RawBuilder<unknown> {
  return sql`
    select id from customers
    where user_id = ${id} or (phone = ${phone} and user_id is null)
  `;
}

/** Leaves out a record that another business created after `lockRelatedBusinesses`. */
function selectLockedCustomerIds(
  user: UserIdentity,
  lockedBusinessIds: string[],
): RawBuilder<unknown> {
  return sql`
    select id from customers
    where id in (${selectCustomerIds(user)}) and business_id = any(${lockedBusinessIds}::uuid[])
  `;
}

/** Locks, in id order, every business where the user is a customer or a member. */
export async function lockRelatedBusinesses(
  transaction: Database,
  user: UserIdentity,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from businesses
    where id in (
      select business_id from customers where id in (${selectCustomerIds(user)})
      union
      select business_id from members where user_id = ${user.id}
    )
    order by id
    for no key update
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

export async function hasCustomerRecords(
  db: Database,
  user: UserIdentity,
): Promise<boolean> {
  const { rows } = await selectCustomerIds(user).execute(db);
  return rows.length > 0;
}

interface FutureBookingRow {
  id: string;
  businessId: string;
  seriesId: string | null;
}

export async function listFutureBookings(
  db: Database,
  user: UserIdentity,
  lockedBusinessIds: string[],
  now: Date,
): Promise<FutureBookingRow[]> {
  const { rows } = await sql<FutureBookingRow>`
    select id, business_id, series_id from bookings
    where customer_id in (${selectLockedCustomerIds(user, lockedBusinessIds)})
      and status = 'confirmed' and start_at > ${now}
  `.execute(db);
  return rows;
}

/** Ends the user's series and erases their name, phone and notes; bookings keep their totals. */
export async function anonymizeCustomerRecords(
  db: Database,
  user: UserIdentity,
  lockedBusinessIds: string[],
  now: Date,
): Promise<void> {
  await sql`
    with anonymized_customers as (
      update customers set name = '', phone = null, note = '', user_id = null
      where id in (${selectLockedCustomerIds(user, lockedBusinessIds)})
      returning id, business_id
    ), ended_series as (
      update booking_series set ended_at = ${now}
      where (customer_id, business_id) in (table anonymized_customers)
        and ended_at is null
    )
    update notices set params = params || '{"customerName": ""}'
    where params ? 'customerName' and booking_id in (
      select id from bookings
      where customer_id in (select id from anonymized_customers)
    )
  `.execute(db);
}

export async function deleteAlerts(
  db: Database,
  userId: string,
): Promise<void> {
  await db.deleteFrom('slotAlerts').where('userId', '=', userId).execute();
}

/** Waits for, and then blocks, every write that refers to the user. */
export async function lockUserForDeletion(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .execute();
}

export function findOwnedBusiness(
  db: Database,
  userId: string,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('businesses')
    .select('id')
    .where('ownerId', '=', userId)
    .where('archivedAt', 'is', null)
    .executeTakeFirst();
}

/** Foreign keys remove the user's sessions, push tokens, memberships, favorites and notices. */
export async function deleteUser(
  db: Database,
  { id, phone }: UserIdentity,
): Promise<void> {
  await sql`
    with deleted_invitations as (
      delete from members where phone = ${phone} and user_id is null
    ), deleted_code as (
      delete from sign_in_codes where phone = ${phone}
    )
    delete from users where id = ${id}
  `.execute(db);
}
