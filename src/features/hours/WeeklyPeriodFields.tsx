import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipField } from '@/components/ChipField';
import { spacing } from '@/theme/tokens';
import { formatWeekday, WEEKDAYS } from '@/utils/dates';
import { TimeRangeFields } from './TimeRangeFields';
import { toggleItem } from '@/utils/toggle-item';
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
      <ChipField
        label={t('hours.weekdays.label')}
        error={hasWeekdays ? undefined : error}
        gap="xs"
      >
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={formatWeekday(day, 'weekdayShort')}
            aria-label={formatWeekday(day)}
            style={styles.weekday}
            isSelected={value.weekdays.includes(day)}
            onPress={() =>
              onChange({ ...value, weekdays: toggleItem(value.weekdays, day) })
            }
          />
        ))}
      </ChipField>
      <TimeRangeFields
        value={value}
        onChange={(range) => onChange({ ...value, ...range })}
        error={hasWeekdays ? error : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  weekday: { paddingHorizontal: spacing.xs },
});
