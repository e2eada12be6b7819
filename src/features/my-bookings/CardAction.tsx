import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText, getTextColor, type TextColor } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/hooks/use-is-online';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

interface CardActionProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: TextColor;
  isBusy?: boolean;
  requiresConnection?: boolean;
}

/** Below this width, three actions fit only with smaller text. */
const NARROW_WIDTH = 360;

/** One of the buttons along the bottom of a booking's card. */
export function CardAction({
  icon: Icon,
  label,
  onPress,
  color = 'secondary',
  isBusy,
  requiresConnection,
}: CardActionProps): ReactNode {
  const iconColor = getTextColor(useAppTheme(), color);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const isUnavailable = !useIsOnline() && requiresConnection;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isUnavailable || isBusy}
      onPress={onPress}
      style={[styles.action, isUnavailable && styles.unavailable]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={16} color={iconColor} />
      ) : (
        <Icon size={16} color={iconColor} />
      )}
      <AppText
        variant={isNarrow ? 'caption' : 'label'}
        weight="semibold"
        color={color}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  unavailable: { opacity: 0.4 },
});
