import type { AppContext } from '../../context.ts';
import { getUtcOffsetMin } from '../../utils/local-time.ts';
import { listMemberships } from '../members/repository.ts';
import { getUser, updateUser } from './repository.ts';
import type { UserChanges, UserResponse } from './schemas.ts';

export async function getProfile(
  { db, clock }: AppContext,
  userId: string,
): Promise<UserResponse> {
  const [user, memberships] = await Promise.all([
    getUser(db, userId),
    listMemberships(db, userId),
  ]);
  return {
    id: user.id,
    phone: user.phone,
    name: user.name,
    locale: user.locale,
    notificationsEnabled: user.notificationsEnabled,
    broadcastsEnabled: user.broadcastsEnabled,
    createdAt: user.createdAt.toISOString(),
    utcOffsetMin: getUtcOffsetMin(clock.now().getTime()),
    memberships,
  };
}

export async function updateProfile(
  context: AppContext,
  userId: string,
  changes: UserChanges,
): Promise<UserResponse> {
  if (Object.keys(changes).length > 0) {
    await updateUser(context.db, userId, changes);
  }
  return getProfile(context, userId);
}
