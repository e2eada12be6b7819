import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, type TextColor } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { AgendaDay } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { radius, spacing } from '@/theme/tokens';
import { formatDate } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';

interface DayButtonProps {
  date: string;
  /** Undefined while the week loads. */
  day: AgendaDay | undefined;
  isCurrent: boolean;
  /** Given when the button is one of a group with a selection. */
  isSelected?: boolean;
  onPress(date: string): void;
}

/** A weekday and its day of the month, with a dot when it has bookings. */
export function DayButton({
  date,
  day,
  isCurrent,
  isSelected,
  onPress,
}: DayButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const bookingCount = day?.bookings.length ?? 0;
  const label = [
    formatDate(date),
    isCurrent && t('common.today'),
    day?.isClosed && t('common.closed'),
    bookingCount > 0 && t('agenda.bookingCount', { count: bookingCount }),
  ]
    .filter(Boolean)
    .join(', ');
  const getColor = (): TextColor => {
    if (isSelected) return 'onAccent';
    if (isCurrent) return 'accent';
    return day?.isClosed ? 'muted' : 'default';
  };
  const textProps = { color: getColor(), maxFontSizeMultiplier: 1.3 };
  const handlePress = (): void => {
    playSelectionHaptic();
    onPress(date);
  };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.button,
        isCurrent && styles.current,
        isSelected && styles.selected,
      ]}
    >
      <AppText {...textProps} variant="caption" weight="regular">
        {formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText
        {...textProps}
        variant="subheading"
        weight={day?.isClosed ? 'regular' : 'bold'}
        isNumeric
      >
        {formatDate(date, 'dayOfMonth')}
      </AppText>
      <View
        style={[
          styles.dot,
          bookingCount > 0 &&
            (isSelected ? styles.dotOnAccent : styles.selected),
        ]}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: spacing.xs,
    borderRadius: radius.control,
  },
  current: { backgroundColor: palette.tones.accent.tint },
  selected: { backgroundColor: palette.accent },
  dot: { width: 4, height: 4, borderRadius: radius.full },
  dotOnAccent: { backgroundColor: palette.onAccent },
}));
