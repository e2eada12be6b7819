import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';

export type SignInCode = Selectable<Tables['signInCodes']>;

/** Locks the phone's row, creating it if absent, so that parallel requests run one by one. */
export function lockSignInCode(
  transaction: Database,
  phone: string,
): Promise<SignInCode> {
  return transaction
    .insertInto('signInCodes')
    .values({ phone })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateSignInCode(
  db: Database,
  phone: string,
  changes: Updateable<Tables['signInCodes']>,
): Promise<void> {
  await db
    .updateTable('signInCodes')
    .set(changes)
    .where('phone', '=', phone)
    .execute();
}

export async function deleteSignInCode(
  db: Database,
  phone: string,
): Promise<void> {
  await db.deleteFrom('signInCodes').where('phone', '=', phone).execute();
}

export async function deleteSignInCodesUnusedSince(
  db: Database,
  since: Date,
): Promise<void> {
  await sql`
    delete from sign_in_codes
    where greatest(sent_at, expires_at, locked_until, '-infinity') < ${since}
  `.execute(db);
}
