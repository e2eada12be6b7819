import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/DateField';
import { DatePickerSheet } from '@/components/DatePickerSheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectField } from '@/components/SelectField';
import { formatDateRange, getToday } from '@/utils/dates';
import { toClosureBody, type ClosureValues } from './closure-form';
import { TimeRangeFields } from './TimeRangeFields';

export function ClosurePeriodFields({
  control,
}: {
  control: Control<ClosureValues>;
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
        const { end } = toClosureBody(values);
        if (end && Date.parse(end) <= Date.now())
          return t('hours.closures.inPast');
      },
    },
  });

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
            minDate={getToday()}
            onChange={(date) => dates.onChange({ from: date, to: date })}
          />
          <TimeRangeFields
            value={times.field.value}
            onChange={times.field.onChange}
            error={times.fieldState.error?.message}
          />
        </>
      )}
      {isPickerOpen && (
        <DatePickerSheet
          title={t('hours.closures.dates')}
          mode="range"
          initialRange={dates.value}
          minDate={getToday()}
          onSelect={dates.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
