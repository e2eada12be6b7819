import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdayField } from '@/components/WeekdayField';
import { toggleItem } from '@/utils/toggle-item';
import { TimeRangeFields } from './TimeRangeFields';
import type { WeeklyPeriod } from './weekly-period';

interface WeeklyPeriodFieldsProps {
  value: WeeklyPeriod;
  onChange(period: WeeklyPeriod): void;
  error?: string;
}

export function WeeklyPeriodFields({
  value,
  onChange,
  error,
}: WeeklyPeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const hasWeekdays = value.weekdays.length > 0;
  return (
    <>
      <WeekdayField
        role="checkbox"
        label={t('hours.weekdays.label')}
        error={hasWeekdays ? undefined : error}
        selectedWeekdays={value.weekdays}
        onPress={(weekday) =>
          onChange({ ...value, weekdays: toggleItem(value.weekdays, weekday) })
        }
      />
      <TimeRangeFields
        value={value}
        onChange={(range) => onChange({ ...value, ...range })}
        error={hasWeekdays ? error : undefined}
      />
    </>
  );
}
