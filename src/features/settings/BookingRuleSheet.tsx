import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { ChoiceRow } from '@/components/ChoiceRow';
import { EditorActions } from '@/components/EditorActions';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import { useBusinessUpdate, type BusinessChanges } from './use-business-update';

interface BookingRuleSheetProps<Value> {
  rule: 'slotStep' | 'cutoff';
  options: Value[];
  initialValue: Value;
  formatOption(value: Value): string;
  toChanges(value: Value): BusinessChanges;
  onClose(): void;
}

export function BookingRuleSheet<Value extends number>({
  rule,
  options,
  initialValue,
  formatOption,
  toChanges,
  onClose,
}: BookingRuleSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const { saveChanges, isSaving } = useBusinessUpdate(onClose);
  return (
    <Sheet
      title={t(`settings.${rule}.title`)}
      onClose={onClose}
      footer={
        <EditorActions
          onSave={() => saveChanges(toChanges(value))}
          isSaving={isSaving}
        />
      }
    >
      <AppText variant="bodySmall" color="muted">
        {t(`settings.${rule}.hint`)}
      </AppText>
      <ListGroup>
        {options.map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            title={formatOption(option)}
            isChecked={option === value}
            onPress={() => setValue(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
