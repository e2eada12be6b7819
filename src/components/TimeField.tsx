import { useState, type ReactNode } from 'react';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TimePickerSheet } from './TimePickerSheet';

interface TimeFieldProps extends Omit<
  SelectFieldProps,
  'valueText' | 'onPress'
> {
  /** HH:mm. */
  value: string;
  onChange(time: string): void;
}

export function TimeField({
  value,
  onChange,
  ...props
}: TimeFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...props}
        valueText={value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerSheet
          title={props['aria-label'] ?? props.label ?? ''}
          initialTime={value || '09:00'}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
