import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { formatDate, getToday } from '@/utils/dates';
import { DatePickerSheet } from './DatePickerSheet';
import { SelectField, type SelectFieldProps } from './SelectField';

interface DateFieldProps extends Omit<
  SelectFieldProps,
  'valueText' | 'onPress'
> {
  label: string;
  /** YYYY-MM-DD. */
  value: string | null;
  minDate?: string;
  maxDate?: string;
  onChange(date: string): void;
}

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...props
}: DateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const initialDate = value ?? minDate ?? getToday();
  return (
    <>
      <SelectField
        icon={Calendar}
        {...props}
        valueText={value ? formatDate(value, 'medium') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          title={props.label}
          mode="single"
          initialRange={{ from: initialDate, to: initialDate }}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={({ from }) => onChange(from)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
