import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorActions } from '@/components/EditorActions';
import { FormTextField } from '@/components/FormTextField';
import { PresetButtons } from '@/components/PresetButtons';
import { Sheet } from '@/components/Sheet';
import { usePanel } from '@/features/panel/panel-context';
import type { RecurringBreak } from '@/services/api/generated';
import { createTextValidator, makeOptional } from '@/utils/validation';
import { DAILY_MIDDAY_PERIOD, listBreakPresets } from './break-presets';
import { validateWeekdays } from './weekly-period';
import { WeeklyPeriodFields } from './WeeklyPeriodFields';

interface BreakSheetProps {
  /** Omitted for a new break. */
  recurringBreak?: RecurringBreak;
  onSave(recurringBreak: RecurringBreak): void;
  onDelete(): void;
  onClose(): void;
}

const validateLabel = makeOptional(createTextValidator(40));

export function BreakSheet({
  recurringBreak,
  onSave,
  onDelete,
  onClose,
}: BreakSheetProps): ReactNode {
  const { t } = useTranslation();
  const { businessType } = usePanel();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: {
      label: recurringBreak?.label ?? '',
      period: recurringBreak ?? DAILY_MIDDAY_PERIOD,
    },
  });
  const { field, fieldState } = useController({
    control,
    name: 'period',
    rules: {
      validate: (period) =>
        period.startTime === period.endTime
          ? t('hours.breaks.sameTimes')
          : validateWeekdays(period),
    },
  });
  const submit = handleSubmit(({ label, period }) =>
    onSave({ ...period, label: label.trim() }),
  );

  return (
    <Sheet
      title={t(recurringBreak ? 'hours.breaks.edit' : 'hours.breaks.add')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <EditorActions
          isDraft
          onSave={submit}
          onDelete={recurringBreak && onDelete}
        />
      }
    >
      {!recurringBreak && (
        <PresetButtons
          presets={listBreakPresets(businessType)}
          onSelect={({ name, period }) => reset({ label: name, period })}
        />
      )}
      <FormTextField
        control={control}
        name="label"
        validate={validateLabel}
        label={t('hours.breaks.label')}
        enterKeyHint="done"
      />
      <WeeklyPeriodFields
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Sheet>
  );
}
