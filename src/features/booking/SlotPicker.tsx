import Bell from 'lucide-react-native/icons/bell';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { hasVaryingPrices, SlotGrid } from '@/components/slots/SlotGrid';
import { useSlotAlerts } from '@/features/alerts/use-slot-alerts';
import { useIsOnline } from '@/hooks/use-is-online';
import type { DaySlots } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { formatRelativeDate } from '@/utils/dates';
import { NoteRow } from './NoteRow';
import { countFreeSlots, findSlot } from './slot-lookup';
import type { BookingFlow } from './use-booking-flow';

interface SlotPickerProps {
  flow: BookingFlow;
  days: DaySlots[];
  day: DaySlots;
  onSelectDate(date: string): void;
}

/** One date's slots and their alerts, or the reason that it has none. */
export function SlotPicker({
  flow,
  days,
  day,
  onSelectDate,
}: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { draft, selection, updateDraft } = flow;
  const { date } = day;
  const selectSlot = useCallback(
    (start: string) => updateDraft({ date, start }),
    [date, updateDraft],
  );
  const { alertStarts, toggleAlert } = useSlotAlerts(selection, selectSlot);

  const freeDays = days.filter((other) => countFreeSlots(other) > 0);
  const nearestFreeDay =
    freeDays.find((other) => other.date > day.date) ?? freeDays.at(-1);
  const freeDayAction = nearestFreeDay && {
    label: t('booking.day.goToFreeDay', {
      date: formatRelativeDate(nearestFreeDay.date, 'short'),
    }),
    onPress: () => onSelectDate(nearestFreeDay.date),
  };
  const freeCount = countFreeSlots(day);

  return (
    <View style={styles.picker}>
      {day.slots.length === 0 && (
        <EmptyState
          icon={CalendarOff}
          tone="neutral"
          title={t(day.isClosed ? 'common.closed' : 'booking.day.noneTitle')}
          hint={t(`booking.day.${day.isClosed ? 'closedHint' : 'noneHint'}`)}
          action={freeDayAction}
        />
      )}
      {day.slots.length > 0 && freeCount === 0 && (
        <View style={styles.notice}>
          <Callout
            tone="amber"
            icon={Bell}
            title={t('booking.day.fullTitle')}
            message={t('booking.alerts.gridHint')}
          />
          {freeDayAction && (
            <Button variant="tonal" isCompact {...freeDayAction} />
          )}
        </View>
      )}
      <SlotGrid
        date={day.date}
        slots={day.slots}
        selectedStart={findSlot([day], draft.start)?.slot.start}
        alertStarts={alertStarts}
        showsPrices={hasVaryingPrices(days.flatMap(({ slots }) => slots))}
        onSelect={selectSlot}
        onToggleAlert={isOnline ? toggleAlert : undefined}
      />
      {isOnline && freeCount > 0 && freeCount < day.slots.length && (
        <NoteRow icon={Bell} text={t('booking.alerts.gridHint')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, gap: spacing.lg },
  notice: { gap: spacing.sm },
});
