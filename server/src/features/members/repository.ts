import type { Database } from '../../db/database.ts';
import { permissionSchema } from '../../http/access.ts';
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
    phone: row.phone,
    name: row.ownerName ?? row.name,
    isOwner: row.ownerName !== null,
    isPending: row.userId === null,
    permissions:
      row.ownerName === null ? row.permissions : permissionSchema.options,
  }));
}
