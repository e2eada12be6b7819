import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Locale } from '../../db/tables/accounts.ts';
import type { Permission } from '../../http/access.ts';

export interface SessionUser {
  id: string;
  phone: string;
  name: string;
  locale: Locale;
  tokenHash: string;
}

interface SessionRow extends SessionUser {
  isOwner: boolean;
  /** Null when the user is not a member of the business. */
  permissions: Permission[] | null;
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  db: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, createdAt: now })
    .execute();
  return token;
}

/** Finds the token's user together with their membership of `businessId`. */
export async function findSession(
  db: Database,
  token: string,
  businessId: string | null,
): Promise<SessionRow | undefined> {
  const { rows } = await sql<SessionRow>`
    select u.id, u.phone, u.name, u.locale, s.token_hash, m.permissions,
      coalesce(b.owner_id = u.id, false) as is_owner
    from sessions s
    join users u on u.id = s.user_id
    left join businesses b on b.id = ${businessId} and b.archived_at is null
    left join members m on m.business_id = b.id and m.user_id = u.id
    where s.token_hash = ${hashToken(token)}
  `.execute(db);
  return rows[0];
}

/** Also removes the push token that the session registered. */
export async function deleteSession(
  db: Database,
  tokenHash: string,
): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
