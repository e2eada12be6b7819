import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  control: Control<Values>;
  /** Defaults to "Save". */
  submitLabel?: string;
  isBusy: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** A sheet around a form, with its submit button. It asks before discarding edits. */
export function FormSheet<Values extends FieldValues>({
  control,
  submitLabel,
  isBusy,
  onSubmit,
  ...props
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control });
  const label = submitLabel ?? t('common.save');
  return (
    <Sheet
      {...props}
      hasUnsavedChanges={isDirty}
      footer={
        <Button
          label={label}
          isBusy={isBusy}
          requiresConnection
          onPress={onSubmit}
        />
      }
    />
  );
}
