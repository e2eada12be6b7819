import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme, type ThemeToneName } from '@/theme/theme';
import { getTextColor } from './AppText';

interface IconTileProps {
  icon: LucideIcon;
  tone?: ThemeToneName;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tone = 'accent',
  size = 40,
}: IconTileProps): ReactNode {
  const theme = useAppTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.3,
        backgroundColor: theme.palette.tones[tone].tint,
      }}
    >
      <Icon size={size / 2} color={getTextColor(theme, tone)} />
    </View>
  );
}
