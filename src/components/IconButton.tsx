import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { radius, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { getTextColor, type TextColor } from './AppText';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'tonal' | 'surface';
  color?: TextColor;
  isDisabled?: boolean;
  requiresConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tonal' ? 'accent' : 'default',
  isDisabled,
  requiresConnection,
  style,
}: IconButtonProps): ReactNode {
  const styles = useIconButtonStyles();
  const theme = useAppTheme();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresConnection && !isOnline);
  return (
    <Touchable
      aria-label={label}
      disabled={isUnavailable}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isUnavailable && styles.unavailable,
        style,
      ]}
    >
      <Icon size={22} color={getTextColor(theme, color)} />
    </Touchable>
  );
}

export const useIconButtonStyles = createStyleHook(({ palette }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  plain: {},
  tonal: { backgroundColor: palette.tones.accent.tint },
  surface: { backgroundColor: palette.surface },
  unavailable: { opacity: 0.35 },
}));
