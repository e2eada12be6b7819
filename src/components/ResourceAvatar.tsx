import Goal from 'lucide-react-native/icons/goal';
import type { ReactNode } from 'react';
import type { BusinessType } from '@/services/api/generated';
import { Avatar } from './Avatar';
import { IconTile } from './IconTile';

interface ResourceAvatarProps {
  resource: { name: string; active?: boolean };
  businessType: BusinessType;
  size?: number;
}

/** A barber's initials or a pitch's icon; grey for an inactive resource. */
export function ResourceAvatar({
  resource: { name, active = true },
  businessType,
  size = 40,
}: ResourceAvatarProps): ReactNode {
  return businessType === 'barber' ? (
    <Avatar name={name} tone={active ? 'accent' : 'neutral'} size={size} />
  ) : (
    <IconTile icon={Goal} tone={active ? 'green' : 'neutral'} size={size} />
  );
}
