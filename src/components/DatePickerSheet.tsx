import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet, useWindowDimensions } from 'react-native';
import {
  Calendar,
  en,
  registerTranslation,
  tr,
} from 'react-native-paper-dates';
import { spacing } from '@/theme/tokens';
import { formatDateRange } from '@/utils/dates';
import { Button } from './Button';
import { Sheet } from './Sheet';

registerTranslation('tr', tr);
registerTranslation('en', en);

/** Fits seven day circles. */
const MIN_CALENDAR_WIDTH = 320;
/** Fits a month of six weeks. */
const MAX_CALENDAR_HEIGHT = 440;
/** The height taken by the insets, the sheet's header and, in range mode, its footer. */
const SHEET_FRAME_HEIGHT = { single: 140, range: 230 };

/** Inclusive YYYY-MM-DD dates. In single mode they are equal. */
export interface DateRange {
  from: string;
  to: string;
}

interface DatePickerSheetProps {
  title: string;
  mode: 'single' | 'range';
  initialRange: DateRange;
  minDate?: string;
  maxDate?: string;
  onSelect(range: DateRange): void;
  onClose(): void;
}

// The calendar works with Date objects at the device's local midnight.
function toDeviceDate(date?: string): Date | undefined {
  return date ? dayjs(date).toDate() : undefined;
}

function fromDeviceDate(date?: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

export function DatePickerSheet({
  title,
  mode,
  initialRange,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { width, height } = useWindowDimensions();
  const calendarSize = {
    width: Math.max(MIN_CALENDAR_WIDTH, width - 2 * spacing.sm),
    height: Math.min(MAX_CALENDAR_HEIGHT, height - SHEET_FRAME_HEIGHT[mode]),
  };
  const [selection, setSelection] = useState({
    startDate: toDeviceDate(initialRange.from),
    endDate: toDeviceDate(initialRange.to),
  });
  const selectedRange = {
    from: fromDeviceDate(selection.startDate),
    to: fromDeviceDate(selection.endDate ?? selection.startDate),
  };
  const selectRange = (range: DateRange): void => {
    onSelect(range);
    onClose();
  };
  const calendarProps = {
    locale: i18n.language,
    startWeekOnMonday: true,
    validRange: {
      startDate: toDeviceDate(minDate),
      endDate: toDeviceDate(maxDate),
    },
  };

  return (
    <Sheet
      title={title}
      hasScrollingContent
      onClose={onClose}
      footer={
        mode === 'range' && (
          <Button
            label={`${t('common.select')} · ${formatDateRange(selectedRange.from, selectedRange.to)}`}
            aria-label={t('common.select')}
            onPress={() => selectRange(selectedRange)}
          />
        )
      }
    >
      <View style={[styles.calendar, calendarSize]}>
        {mode === 'range' ? (
          <Calendar
            {...calendarProps}
            mode="range"
            {...selection}
            onChange={setSelection}
          />
        ) : (
          <Calendar
            {...calendarProps}
            mode="single"
            date={selection.startDate}
            onChange={({ date }) =>
              selectRange({
                from: fromDeviceDate(date),
                to: fromDeviceDate(date),
              })
            }
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
