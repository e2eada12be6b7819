import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Membership } from '@/services/api/generated';
import { useCurrentUser } from '@/services/session/session-store';

function hasLostAccess(previous: Membership, current: Membership[]): boolean {
  const membership = current.find(
    ({ businessId }) => businessId === previous.businessId,
  );
  return (
    !membership ||
    previous.permissions.some(
      (permission) => !membership.permissions.includes(permission),
    )
  );
}

/**
 * Drops a business's cached data when the user loses a permission there.
 * It runs as an effect, after the route guards have unmounted the forbidden
 * screens, so their queries are inactive by then. Screens that stay open refetch.
 */
export function useRevokedDataEviction(): void {
  const queryClient = useQueryClient();
  const { memberships } = useCurrentUser();
  const previousMembershipsRef = useRef(memberships);

  useEffect(() => {
    for (const previous of previousMembershipsRef.current) {
      if (!hasLostAccess(previous, memberships)) continue;
      const queryKey = [{ path: { businessId: previous.businessId } }];
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      void queryClient.invalidateQueries({ queryKey });
    }
    previousMembershipsRef.current = memberships;
  }, [memberships, queryClient]);
}
