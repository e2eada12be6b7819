import type { UseQueryResult } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { DatePickerSheet } from '@/components/DatePickerSheet';
import { Row } from '@/components/Row';
import { DateStrip } from '@/components/slots/DateStrip';
import { TimePickerSheet } from '@/components/TimePickerSheet';
import { useCurrentBusinessDate } from '@/features/agenda/use-agenda-week';
import { useCatalogQuery } from '@/features/catalog/use-catalog-query';
import { getCalendarDate } from '@/features/hours/weekly-hours';
import type { PanelSlotGrid } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { formatTime, toInstant } from '@/utils/dates';
import {
  getCurrentStart,
  listStripDates,
  type BookingTime,
} from './booking-time';
import { DaySlotGrid } from './DaySlotGrid';

interface PanelSlotPickerProps {
  time: BookingTime;
  slotsQuery: UseQueryResult<PanelSlotGrid, unknown>;
  onChange(time: BookingTime): void;
}

/** A date strip and its slot grid, with pickers for any other date and time. */
export function PanelSlotPicker({
  time: { date, start },
  slotsQuery,
  onChange,
}: PanelSlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const currentDate = useCurrentBusinessDate();
  const weeklyHours = useCatalogQuery().data?.weeklyHours;

  return (
    <>
      <DateStrip
        days={listStripDates(date, currentDate).map((stripDate) => ({
          date: stripDate,
        }))}
        selectedDate={date}
        onSelect={(selectedDate) => onChange({ date: selectedDate })}
        trailing={
          <Button
            label={t('manualBooking.time.otherDate')}
            icon={CalendarDays}
            variant="text"
            isCompact
            onPress={() => setOpenPicker('date')}
            style={styles.dateButton}
          />
        }
      />
      <Row gap="sm" style={styles.shortcuts}>
        {date === currentDate && (
          <Button
            label={t('manualBooking.time.now')}
            icon={Zap}
            variant="tonal"
            isCompact
            onPress={() => onChange({ date, start: getCurrentStart() })}
            style={styles.shortcut}
          />
        )}
        <Button
          label={t('manualBooking.time.otherTime')}
          icon={Clock}
          variant="tonal"
          isCompact
          isDisabled={!weeklyHours}
          onPress={() => setOpenPicker('time')}
          style={styles.shortcut}
        />
      </Row>
      <DaySlotGrid
        query={slotsQuery}
        currentDate={currentDate}
        selectedStart={start}
        onSelect={(selectedStart) => onChange({ date, start: selectedStart })}
      />
      {openPicker === 'date' && (
        <DatePickerSheet
          title={t('manualBooking.time.otherDate')}
          mode="single"
          initialRange={{ from: date, to: date }}
          maxDate={slotsQuery.data?.horizonDate}
          onSelect={({ from }) => onChange({ date: from })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'time' && weeklyHours && (
        <TimePickerSheet
          title={t('manualBooking.time.otherTime')}
          initialTime={formatTime(start ?? getCurrentStart())}
          onSelect={(pickedTime) =>
            onChange({
              date,
              start: toInstant(
                getCalendarDate(weeklyHours, date, pickedTime),
                pickedTime,
              ),
            })
          }
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateButton: { marginRight: -spacing.md, marginVertical: -spacing.xs },
  shortcuts: { flexWrap: 'wrap' },
  shortcut: { flexGrow: 1, flexBasis: 130 },
});
