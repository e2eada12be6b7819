import { i18n } from '@/i18n';
import type { Member, Permission } from '@/services/api/generated';

/** Every permission but `members`, which belongs to the owner alone. */
export const GRANTABLE_PERMISSIONS = [
  'agenda',
  'bookings',
  'customers',
  'catalog',
  'hours',
  'reports',
  'notify',
] as const satisfies Permission[];

type GrantablePermission = (typeof GRANTABLE_PERMISSIONS)[number];

/** The grantable ones among `permissions`, in the order of the form. */
export function sortPermissions(
  permissions: Permission[],
): GrantablePermission[] {
  return GRANTABLE_PERMISSIONS.filter((permission) =>
    permissions.includes(permission),
  );
}

export function describePermissions({ permissions }: Member): string {
  const granted = sortPermissions(permissions);
  return granted.length === GRANTABLE_PERMISSIONS.length
    ? i18n.t('members.allPermissions')
    : granted
        .map((permission) => i18n.t(`members.permissions.${permission}`))
        .join(', ');
}
