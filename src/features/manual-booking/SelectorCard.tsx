import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

interface SelectorCardProps {
  icon: LucideIcon;
  label: string;
  value: string;
  /** Shown below the value in place of the label. */
  detail?: string;
  onPress(): void;
}

export function SelectorCard({
  icon,
  label,
  value,
  detail,
  onPress,
}: SelectorCardProps): ReactNode {
  return (
    <Card isFlush>
      <ListRow
        aria-label={`${label}: ${value}`}
        leading={<IconTile icon={icon} />}
        title={value}
        subtitle={detail ?? label}
        onPress={onPress}
      />
    </Card>
  );
}
