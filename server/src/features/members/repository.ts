import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { permissionSchema } from '../../http/access.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { publishEvents } from '../events/publish-events.ts';
import type { MemberResponse, MembershipResponse } from './schemas.ts';

/** The open businesses that the user belongs to, by name. */
export async function listMemberships(
  db: Database,
  userId: string,
): Promise<MembershipResponse[]> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('businesses', 'businesses.id', 'members.businessId')
    .select(['businessId', 'businesses.name', 'type', 'ownerId', 'permissions'])
    .where('userId', '=', userId)
    .where('archivedAt', 'is', null)
    .orderBy('businesses.name')
    .execute();
  return rows.map((row) => ({
    businessId: row.businessId,
    businessName: row.name,
    businessType: row.type,
    isOwner: row.ownerId === userId,
    permissions:
      row.ownerId === userId ? permissionSchema.options : row.permissions,
  }));
}

/** The owner first, then the members in the order of their invitation. */
export async function listMembers(
  db: Database,
  businessId: string,
): Promise<MemberResponse[]> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('businesses', 'businesses.id', 'members.businessId')
    .leftJoin('users as owner', (join) =>
      join
        .onRef('owner.id', '=', 'members.userId')
        .onRef('owner.id', '=', 'businesses.ownerId'),
    )
    .select(['members.id', 'members.phone', 'members.name'])
    .select(['userId', 'permissions', 'owner.name as ownerName'])
    .where('businessId', '=', businessId)
    .orderBy('owner.id', (order) => order.asc().nullsLast())
    .orderBy('members.createdAt')
    .orderBy('members.phone')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    businessId,
    phone: row.phone,
    name: row.ownerName ?? row.name,
    isOwner: row.ownerName !== null,
    isPending: row.userId === null,
    permissions:
      row.ownerName === null ? row.permissions : permissionSchema.options,
  }));
}

export type MemberRow = Selectable<Tables['members']>;

export function getMemberRow(
  db: Database,
  businessId: string,
  key: 'id' | 'userId',
  id: string,
): Promise<MemberRow> {
  return db
    .selectFrom('members')
    .selectAll()
    .where('businessId', '=', businessId)
    .where(key, '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('memberId', id));
}

/** Links the member to the phone's account, if it has one, and returns the member's id. */
export async function insertMember(
  db: Database,
  values: Omit<Insertable<Tables['members']>, 'userId'>,
): Promise<string> {
  // The row lock waits for a deletion of the account, and then finds no user.
  const userId = db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', values.phone)
    .forKeyShare();
  const { id } = await db
    .insertInto('members')
    .values({ ...values, userId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateMemberRow(
  db: Database,
  id: string,
  values: Updateable<Tables['members']>,
): Promise<void> {
  if (Object.keys(values).length === 0) return;
  await db.updateTable('members').set(values).where('id', '=', id).execute();
}

export async function deleteMemberRow(db: Database, id: string): Promise<void> {
  await db.deleteFrom('members').where('id', '=', id).execute();
}

export async function getOwnerId(
  db: Database,
  businessId: string,
): Promise<string | null> {
  const { ownerId } = await db
    .selectFrom('businesses')
    .select('ownerId')
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();
  return ownerId;
}

/** Repeats the route's access check under the business lock, because a transfer may have committed in between. */
export async function assertOwner(
  transaction: Database,
  businessId: string,
  userId: string,
): Promise<void> {
  if ((await getOwnerId(transaction, businessId)) === userId) return;
  throw new ApiError(
    'forbidden',
    `Access to businessId ${businessId} requires: owner`,
  );
}

/** Tells the members' open apps to refetch their memberships. */
export async function publishToMembers(
  db: Database,
  businessId: string,
): Promise<void> {
  const members = await db
    .selectFrom('members')
    .select('userId')
    .where('businessId', '=', businessId)
    .execute();
  await publishEvents(
    db,
    members.flatMap(({ userId }) =>
      userId ? { topic: 'user' as const, id: userId } : [],
    ),
  );
}
