import { use, createContext } from 'react';
import type { Membership, Permission } from '@/services/api/generated';

export const PanelContext = createContext<Membership | null>(null);

export interface Panel extends Membership {
  /** The `path` argument of every panel call. */
  path: { businessId: string };
  /** True when the member holds any of the given permissions. */
  hasPermission(...permissions: Permission[]): boolean;
}

/** The caller's membership of the business that the panel shows. */
export function usePanel(): Panel {
  const membership = use(PanelContext);
  if (!membership) throw new Error('PanelContext has no provider');
  return {
    ...membership,
    path: { businessId: membership.businessId },
    hasPermission: (...permissions) =>
      permissions.some((permission) =>
        membership.permissions.includes(permission),
      ),
  };
}
