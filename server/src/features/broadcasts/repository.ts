import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';

export type BroadcastRow = Selectable<Tables['broadcasts']>;

interface Recipient {
  userId: string;
  businessName: string;
}

/** The users who have booked at the business and accept its broadcasts. */
export async function listRecipients(
  db: Database,
  businessId: string,
): Promise<Recipient[]> {
  const { rows } = await sql<Recipient>`
    select u.id as user_id, b.name as business_name
    from customers c
    join users u on u.id = c.user_id
    join businesses b on b.id = c.business_id
    where c.business_id = ${businessId}
      and u.notifications_enabled and u.broadcasts_enabled
      and exists (select from bookings where customer_id = c.id)
  `.execute(db);
  return rows;
}

export function findLastBroadcast(
  db: Database,
  businessId: string,
): Promise<BroadcastRow | undefined> {
  return db
    .selectFrom('broadcasts')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('sentDate', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns undefined when the business already has a broadcast on `sentDate`. */
export function insertBroadcast(
  db: Database,
  values: Insertable<Tables['broadcasts']>,
): Promise<BroadcastRow | undefined> {
  return db
    .insertInto('broadcasts')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['businessId', 'sentDate']).doNothing(),
    )
    .returningAll()
    .executeTakeFirst();
}
