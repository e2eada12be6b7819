import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsOnline } from '@/hooks/use-is-online';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import {
  spacing,
  radius,
  MIN_TOUCH_SIZE,
  CONTROL_HEIGHT,
} from '@/theme/tokens';
import { getTextColor, type TextColor } from './AppText';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Set on every button that writes data: it is disabled while offline. */
  requiresConnection?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onAccent',
  tonal: 'accent',
  neutral: 'secondary',
  destructive: 'red',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isBusy,
  isDisabled,
  requiresConnection,
  'aria-label': ariaLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useAppTheme();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresConnection && !isOnline);
  const labelColor = isUnavailable ? 'muted' : LABEL_COLORS[variant];
  const iconColor = getTextColor(theme, labelColor);

  return (
    <Touchable
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      disabled={isUnavailable || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isUnavailable && variant !== 'text' && styles.neutral,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={iconColor} />}
      {!isBusy && Icon && <Icon size={18} color={iconColor} />}
      <AppText
        variant={isCompact ? 'label' : 'subheading'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.accent },
  tonal: { backgroundColor: palette.tones.accent.tint },
  neutral: { backgroundColor: palette.surfaceMuted },
  destructive: { backgroundColor: palette.tones.red.tint },
  text: {},
}));
