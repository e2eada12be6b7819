import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { DateField } from '@/components/DateField';
import { DatePickerSheet } from '@/components/DatePickerSheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectField } from '@/components/SelectField';
import { formatNightOf } from '@/features/booking/format';
import { useNow } from '@/hooks/use-now';
import type { DayHours } from '@/services/api/generated';
import {
  addDays,
  formatDateRange,
  formatDateTime,
  formatTime,
  getLocalDate,
  getToday,
} from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import {
  toClosureBody,
  toClosureRange,
  type ClosureValues,
} from './closure-form';
import { TimeRangeFields } from './TimeRangeFields';
import { getCalendarDate } from './weekly-hours';

export function ClosurePeriodFields({
  control,
  weeklyHours,
}: {
  control: Control<ClosureValues>;
  weeklyHours: DayHours[];
}): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mode = useController({
    control,
    name: 'mode',
    rules: { deps: 'times' },
  }).field;
  const dates = useController({
    control,
    name: 'dates',
    rules: { deps: 'times' },
  }).field;
  const times = useController({
    control,
    name: 'times',
    rules: {
      validate(_, values) {
        const { end } = toClosureBody(values, weeklyHours);
        if (end && Date.parse(end) <= Date.now())
          return t('hours.closures.inPast');
      },
    },
  });
  const range = toClosureRange(
    { dates: dates.value, times: times.field.value },
    weeklyHours,
  );
  const today = getToday();
  const yesterday = addDays(today, -1);
  const isYesterdayRunning =
    getCalendarDate(weeklyHours, yesterday, formatTime(useNow())) === today;

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'wholeDays', label: t('hours.closures.wholeDays') },
          { value: 'timeRange', label: t('hours.closures.timeRange') },
        ]}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === 'wholeDays' ? (
        <SelectField
          label={t('hours.closures.dates')}
          icon={CalendarRange}
          valueText={formatDateRange(dates.value.from, dates.value.to)}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <>
          <DateField
            label={t('hours.closures.date')}
            value={dates.value.from}
            minDate={isYesterdayRunning ? yesterday : today}
            onChange={(date) => dates.onChange({ from: date, to: date })}
          />
          <TimeRangeFields
            value={times.field.value}
            onChange={times.field.onChange}
            error={times.fieldState.error?.message}
          />
          {getLocalDate(range.start) !== dates.value.from && (
            <Callout
              message={joinDetails(
                formatDateTime(range.start),
                formatNightOf(range.start, dates.value.from),
              )}
            />
          )}
        </>
      )}
      {isPickerOpen && (
        <DatePickerSheet
          title={t('hours.closures.dates')}
          mode="range"
          initialRange={dates.value}
          minDate={today}
          onSelect={dates.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
