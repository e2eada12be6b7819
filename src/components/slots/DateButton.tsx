import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '@/theme/create-style-hook';
import { radius, spacing } from '@/theme/tokens';
import { formatDate, getToday } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';
import { AppText, type TextColor } from '../AppText';
import { Touchable } from '../Touchable';

export interface DateStripDay {
  date: string;
  /** A short status below the day of the month, such as "3 free". */
  caption?: string;
  /** The caption is then green. */
  isAvailable?: boolean;
}

interface DateButtonProps {
  day: DateStripDay;
  isSelected: boolean;
  onSelect(date: string): void;
}

export function DateButton({
  day: { date, caption, isAvailable },
  isSelected,
  onSelect,
}: DateButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const getColor = (color: TextColor): TextColor =>
    isSelected ? 'onAccent' : color;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDate(date), caption].filter(Boolean).join(', ')}
      onPress={() => {
        playSelectionHaptic();
        onSelect(date);
      }}
      style={[styles.button, isSelected && styles.selected]}
    >
      <AppText variant="caption" color={getColor('secondary')}>
        {date === getToday()
          ? t('common.today')
          : formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText variant="heading" color={getColor('default')} isNumeric>
        {formatDate(date, 'dayOfMonth')}
      </AppText>
      {caption ? (
        <AppText
          variant="caption"
          color={getColor(isAvailable ? 'green' : 'muted')}
        >
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    minWidth: 58,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
