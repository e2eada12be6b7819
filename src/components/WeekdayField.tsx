import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import { formatWeekday, WEEKDAYS } from '@/utils/dates';
import { Chip } from './Chip';
import { ChipField } from './ChipField';

interface WeekdayFieldProps {
  label: string;
  error?: string;
  role: 'radio' | 'checkbox';
  selectedWeekdays: number[];
  onPress(weekday: number): void;
}

export function WeekdayField({
  role,
  selectedWeekdays,
  onPress,
  ...props
}: WeekdayFieldProps): ReactNode {
  return (
    <ChipField {...props} gap="xs">
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role={role}
          label={formatWeekday(weekday, 'weekdayShort')}
          aria-label={formatWeekday(weekday)}
          isSelected={selectedWeekdays.includes(weekday)}
          onPress={() => onPress(weekday)}
          style={styles.chip}
        />
      ))}
    </ChipField>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: spacing.xs } });
