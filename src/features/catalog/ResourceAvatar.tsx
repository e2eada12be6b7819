import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import type { BusinessType } from '@/services/api/generated';

interface ResourceAvatarProps {
  resource: { name: string; active?: boolean };
  businessType: BusinessType;
}

export function ResourceAvatar({
  resource: { name, active = true },
  businessType,
}: ResourceAvatarProps): ReactNode {
  const tone = active ? 'accent' : 'neutral';
  return businessType === 'barber' ? (
    <Avatar name={name} tone={tone} size={40} />
  ) : (
    <IconTile icon={LandPlot} tone={tone} />
  );
}
