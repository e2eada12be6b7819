import type { Request } from 'express';
import { z } from 'zod';
import type { Database } from '../db/database.ts';
import { findSession, type SessionUser } from '../features/auth/sessions.ts';
import { ApiError } from './errors.ts';
import { parseInput } from './parse-input.ts';
import { businessParamsSchema } from './schemas.ts';

export const permissionSchema = z
  .enum([
    'agenda',
    'bookings',
    'catalog',
    'hours',
    'customers',
    'reports',
    'notify',
    'members',
  ])
  .meta({ id: 'Permission' });

export type Permission = z.infer<typeof permissionSchema>;

/** Applies to the business in the `businessId` path parameter. A list admits any one of its permissions. */
export type PanelAccess = 'member' | 'owner' | Permission[];
export type Access = 'public' | 'user' | PanelAccess;

export interface Membership {
  isOwner: boolean;
  /** The owner holds every permission. */
  permissions: Permission[];
}

interface Caller {
  user?: SessionUser;
  member?: Membership;
}

export function isPanelAccess(access: Access): access is PanelAccess {
  return access !== 'public' && access !== 'user';
}

/** Reads session and membership on every request, so a revocation applies at once. */
export async function authorizeRequest(
  db: Database,
  request: Request,
  access: Access,
): Promise<Caller> {
  if (access === 'public') return {};

  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const businessId = isPanelAccess(access)
    ? parseInput(businessParamsSchema, request.params).businessId
    : null;
  const session = token && (await findSession(db, token, businessId));
  if (!session) {
    throw new ApiError('unauthorized', 'Bearer token is missing or revoked');
  }
  const { isOwner, permissions, ...user } = session;
  if (access === 'user') return { user };

  const member = permissions && {
    isOwner,
    permissions: isOwner ? permissionSchema.options : permissions,
  };
  if (!member || !grantsAccess(member, access)) {
    throw new ApiError(
      'forbidden',
      `Access to businessId ${businessId} requires: ${[access].flat().join(' or ')}`,
    );
  }
  return { user, member };
}

function grantsAccess(member: Membership, access: PanelAccess): boolean {
  if (access === 'member') return true;
  if (access === 'owner') return member.isOwner;
  return access.some((permission) => member.permissions.includes(permission));
}
