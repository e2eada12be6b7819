import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { formatTime } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';
import { formatPrice } from '@/utils/money';
import { AppText, getTextColor } from '../AppText';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

export type SlotState = keyof typeof TEXT_COLORS;

interface SlotButtonProps {
  start: string;
  state: SlotState;
  /** Shown below the time when given. */
  priceKurus?: number;
  /** Without it the slot is disabled. */
  onPress?(start: string): void;
}

const TEXT_COLORS = {
  free: 'default',
  selected: 'onAccent',
  taken: 'muted',
  alerted: 'amber',
} as const;

export const SlotButton = memo(function SlotButton({
  start,
  state,
  priceKurus,
  onPress,
}: SlotButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useAppTheme();
  const { t } = useTranslation();
  const time = formatTime(start);
  const price = priceKurus === undefined ? '' : formatPrice(priceKurus);
  const color = TEXT_COLORS[state];
  const isTaken = state === 'taken' || state === 'alerted';
  const hasBell = state === 'alerted' || (isTaken && onPress !== undefined);
  const BellIcon = state === 'alerted' ? BellRing : Bell;
  const detail = isTaken
    ? t(hasBell ? 'booking.slots.takenWithBell' : 'booking.slots.taken')
    : price;

  return (
    <Touchable
      role={hasBell ? 'checkbox' : 'radio'}
      aria-checked={state === 'selected' || state === 'alerted'}
      aria-label={detail ? `${time}, ${detail}` : time}
      disabled={!onPress}
      onPress={() => {
        playSelectionHaptic();
        onPress?.(start);
      }}
      style={[styles.button, styles[state]]}
    >
      <Row gap="xs">
        {hasBell && <BellIcon size={14} color={getTextColor(theme, color)} />}
        <AppText
          variant="label"
          weight={state === 'taken' ? 'medium' : 'semibold'}
          color={color}
          isNumeric
          style={isTaken && !hasBell && styles.struck}
        >
          {time}
        </AppText>
      </Row>
      {price ? (
        <AppText variant="caption" color={state === 'free' ? 'muted' : color}>
          {price}
        </AppText>
      ) : null}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  free: { borderColor: palette.borderStrong, backgroundColor: palette.surface },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
  taken: {
    borderColor: palette.surfaceMuted,
    backgroundColor: palette.surfaceMuted,
  },
  alerted: {
    borderColor: palette.tones.amber.soft,
    backgroundColor: palette.tones.amber.tint,
  },
  struck: { textDecorationLine: 'line-through' },
}));
