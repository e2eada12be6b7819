import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { Locale } from '../../db/tables/accounts.ts';
import { ApiError } from '../../http/errors.ts';
import type { UserChanges } from './schemas.ts';

export interface UserIdentity {
  id: string;
  phone: string;
}

export function getUser(
  db: Database,
  userId: string,
): Promise<Selectable<Tables['users']>> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(
      () => new ApiError('unauthorized', `userId ${userId} was deleted`),
    );
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** The caller holds the lock on the phone's sign-in code, so two calls cannot race. */
export async function findOrCreateUser(
  transaction: Database,
  values: { phone: string; locale: Locale; createdAt: Date },
): Promise<{ id: string; isNew: boolean }> {
  const existingUser = await transaction
    .selectFrom('users')
    .select('id')
    .where('phone', '=', values.phone)
    .executeTakeFirst();
  if (existingUser) return { id: existingUser.id, isNew: false };

  const { id } = await transaction
    .insertInto('users')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, isNew: true };
}

/** Gives the user the customer records, bookings and invitations that staff made for their phone. */
export async function linkRecordsByPhone(
  db: Database,
  { id, phone }: UserIdentity,
): Promise<void> {
  await sql`
    with linked_customers as (
      update customers set user_id = ${id}
      where phone = ${phone} and user_id is null
      returning id
    ), linked_bookings as (
      update bookings set user_id = ${id}
      where customer_id in (select id from linked_customers)
    )
    update members set user_id = ${id} where phone = ${phone} and user_id is null
  `.execute(db);
}
