import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme, type ThemeToneName } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { getInitials } from '@/utils/text';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: ThemeToneName;
}

export function Avatar({
  name,
  size = 44,
  tone = 'accent',
}: AvatarProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
        backgroundColor: palette.tones[tone].tint,
      }}
    >
      {name ? (
        <AppText
          weight="semibold"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </AppText>
      ) : (
        <UserRound size={size / 2} color={palette.tones[tone].foreground} />
      )}
    </View>
  );
}
