import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { spacing, radius } from '@/theme/tokens';
import { Button } from './Button';
import { Chip } from './Chip';
import { Field } from './Field';
import { Sheet } from './Sheet';

interface TimePickerSheetProps {
  title: string;
  /** HH:mm. */
  initialTime: string;
  onSelect(time: string): void;
  onClose(): void;
}

function listTwoDigitValues(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    String(index * step).padStart(2, '0'),
  );
}

const HOURS = listTwoDigitValues(24, 1);
const MINUTES = listTwoDigitValues(12, 5);

export function TimePickerSheet({
  title,
  initialTime,
  onSelect,
  onClose,
}: TimePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));
  const time = `${hour}:${minute}`;
  const handleConfirm = (): void => {
    onSelect(time);
    onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={`${t('common.select')} · ${time}`}
          aria-label={t('common.select')}
          onPress={handleConfirm}
        />
      }
    >
      <ValueGrid
        label={t('common.hour')}
        values={HOURS}
        selectedValue={hour}
        onSelect={setHour}
      />
      <ValueGrid
        label={t('common.minute')}
        values={MINUTES}
        selectedValue={minute}
        onSelect={setMinute}
      />
    </Sheet>
  );
}

interface ValueGridProps {
  label: string;
  values: string[];
  selectedValue: string;
  onSelect(value: string): void;
}

function ValueGrid({
  label,
  values,
  selectedValue,
  onSelect,
}: ValueGridProps): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => (
          <Chip
            key={value}
            label={value}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.cell}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxs,
    rowGap: spacing.xs,
    justifyContent: 'space-between',
  },
  cell: { width: '15.7%', paddingHorizontal: 0, borderRadius: radius.control },
});
