import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Slot } from '@/services/api/generated';
import { useAppTheme } from '@/theme/theme';
import { MAX_FONT_SCALE, spacing } from '@/theme/tokens';
import { addDays, formatDate } from '@/utils/dates';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { groupSlotsByPeriod } from './day-periods';
import { SlotButton, type SlotState } from './SlotButton';

type GridSlot = Pick<Slot, 'start' | 'status' | 'totalKurus'>;

interface SlotGridProps {
  /** The business date of `slots`. */
  date: string;
  slots: GridSlot[];
  selectedStart?: string | null;
  /** With stable callbacks, only the slots that change render again. */
  onSelect(start: string): void;
  /** Gives taken slots a bell; without it they are disabled. */
  onToggleAlert?(start: string): void;
  alertStarts?: string[];
  /** By default prices show when they differ within `slots`. */
  showsPrices?: boolean;
}

const PERIOD_ICONS = {
  morning: Sunrise,
  afternoon: Sun,
  evening: Sunset,
  afterMidnight: Moon,
};
const MIN_COLUMN_WIDTH = 80;
const MAX_COLUMN_COUNT = 6;

export function hasVaryingPrices(slots: GridSlot[]): boolean {
  return new Set(slots.map(({ totalKurus }) => totalKurus)).size > 1;
}

/** One date's slots, grouped by period of the day. */
export function SlotGrid({
  date,
  slots,
  selectedStart,
  onSelect,
  onToggleAlert,
  alertStarts = [],
  showsPrices = hasVaryingPrices(slots),
}: SlotGridProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const minColumnWidth = MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor((width - 2 * spacing.gutter) / minColumnWidth),
  );
  const cellStyle = { width: `${100 / columnCount - 0.01}%` } as const;

  const getState = ({ start, status }: GridSlot): SlotState => {
    if (status === 'free') return start === selectedStart ? 'selected' : 'free';
    return alertStarts.includes(start) ? 'alerted' : 'taken';
  };

  return (
    <View style={styles.periods}>
      {groupSlotsByPeriod(date, slots).map((group) => {
        const Icon = PERIOD_ICONS[group.period];
        return (
          <View key={group.period} style={styles.period}>
            <Row gap="sm">
              <Icon size={16} color={palette.textMuted} />
              <AppText role="heading" variant="label" color="muted">
                {t(`booking.slots.periods.${group.period}`, {
                  nextWeekday: formatDate(addDays(date, 1), 'weekday'),
                })}
              </AppText>
            </Row>
            <View style={styles.cells}>
              {group.slots.map((slot) => (
                <View key={slot.start} style={[styles.cell, cellStyle]}>
                  <SlotButton
                    start={slot.start}
                    state={getState(slot)}
                    priceKurus={showsPrices ? slot.totalKurus : undefined}
                    onPress={slot.status === 'free' ? onSelect : onToggleAlert}
                  />
                </View>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  periods: { gap: spacing.lg },
  period: { gap: spacing.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
