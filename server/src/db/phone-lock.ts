import { sql } from 'kysely';
import type { Database } from './database.ts';

/**
 * Serializes, until the transaction ends, the writes that link a phone number to its account.
 * Without it a first sign-in and a new customer or member record cannot see each other's
 * uncommitted row, and the record stays unlinked. Take it after any business lock.
 */
export async function lockPhone(
  transaction: Database,
  phone: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${phone}, 0))`.execute(
    transaction,
  );
}
