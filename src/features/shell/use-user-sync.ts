import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { i18n } from '@/i18n';
import type { Membership } from '@/services/api/generated';
import { getMeOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/services/api/query-client';
import { getBusinessId } from '@/services/api/query-keys';
import {
  findMembership,
  updateSessionUser,
  useCurrentUser,
} from '@/services/session/session-store';

function hasLostPermission({ businessId, permissions }: Membership): boolean {
  const currentPermissions = findMembership(businessId)?.permissions ?? [];
  return permissions.some(
    (permission) => !currentPermissions.includes(permission),
  );
}

/** Keeps the session's user, the language and the cached panel data in line with GET /me. */
export function useUserSync(): void {
  const { data: fetchedUser } = useQuery(getMeOptions());
  const { locale, memberships } = useCurrentUser();
  const previousMembershipsRef = useRef(memberships);

  useEffect(() => {
    if (fetchedUser) updateSessionUser(fetchedUser);
  }, [fetchedUser]);

  useEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  // The screens of a lost permission have unmounted by now, so their queries are inactive.
  useEffect(() => {
    for (const { businessId } of previousMembershipsRef.current.filter(
      hasLostPermission,
    )) {
      queryClient.removeQueries({
        type: 'inactive',
        predicate: ({ queryKey }) => getBusinessId(queryKey) === businessId,
      });
    }
    previousMembershipsRef.current = memberships;
  }, [memberships]);
}
