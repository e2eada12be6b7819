import Bell from 'lucide-react-native/icons/bell';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import type { DateStripDay } from '@/components/slots/DateButton';
import { DateStrip } from '@/components/slots/DateStrip';
import { hasVaryingPrices, SlotGrid } from '@/components/slots/SlotGrid';
import { useSlotAlerts } from '@/features/alerts/use-slot-alerts';
import { useIsOnline } from '@/hooks/use-is-online';
import { i18n } from '@/i18n';
import type { DaySlots } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { formatRelativeDate } from '@/utils/dates';
import { NoteRow } from './NoteRow';
import { countFreeSlots, findSlot, findVisibleDay } from './slot-lookup';
import type { BookingFlow } from './use-booking-flow';

interface SlotPickerProps {
  flow: BookingFlow;
  days: DaySlots[];
}

function toStripDay(day: DaySlots): DateStripDay {
  const { date, isClosed, slots } = day;
  const freeCount = countFreeSlots(day);
  if (freeCount > 0) {
    const caption = i18n.t('booking.day.free', { freeCount });
    return { date, caption, isAvailable: true };
  }
  if (isClosed) return { date, caption: i18n.t('common.closed') };
  const hasSlots = slots.length > 0;
  return { date, caption: i18n.t(`booking.day.${hasSlots ? 'full' : 'none'}`) };
}

/** The date strip above the visible date's slots and their alerts. */
export function SlotPicker({ flow, days }: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { draft, selection, updateDraft } = flow;
  const day = findVisibleDay(days, draft);
  const date = day?.date;
  const selectSlot = useCallback(
    (start: string) => updateDraft({ date, start }),
    [date, updateDraft],
  );
  const { alertStarts, toggleAlert } = useSlotAlerts(selection, selectSlot);
  if (!day) return null;

  const selectDate = (newDate: string): void =>
    updateDraft({ date: newDate, start: null });
  const freeDays = days.filter((other) => countFreeSlots(other) > 0);
  const nearestFreeDay =
    freeDays.find((other) => other.date > day.date) ?? freeDays.at(-1);
  const freeDayAction = nearestFreeDay && {
    label: t('booking.day.goToFreeDay', {
      date: formatRelativeDate(nearestFreeDay.date, 'medium'),
    }),
    onPress: () => selectDate(nearestFreeDay.date),
  };
  const freeCount = countFreeSlots(day);

  return (
    <View style={styles.picker}>
      <DateStrip
        days={days.map(toStripDay)}
        selectedDate={day.date}
        onSelect={selectDate}
      />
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
        <Callout
          tone="amber"
          icon={Bell}
          title={t('booking.day.fullTitle')}
          message={t('booking.alerts.gridHint')}
          action={freeDayAction}
        />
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

const styles = StyleSheet.create({ picker: { flexGrow: 1, gap: spacing.lg } });
