import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipField } from '@/components/ChipField';
import { EditorActions } from '@/components/EditorActions';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import type { Catalog } from '@/services/api/generated';
import { createClosureMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { addDays, getToday } from '@/utils/dates';
import { createTextValidator, makeOptional } from '@/utils/validation';
import { toClosureBody, type ClosureValues } from './closure-form';
import { ClosurePeriodFields } from './ClosurePeriodFields';
import { useAffectedBookings } from './use-affected-bookings';

interface ClosureSheetProps {
  catalog: Catalog;
  onClose(): void;
}

const validateReason = makeOptional(createTextValidator(100));

export function ClosureSheet({
  catalog: { resources, weeklyHours },
  onClose,
}: ClosureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const tomorrow = addDays(getToday(), 1);
  const { control, formState, handleSubmit } = useForm<ClosureValues>({
    defaultValues: {
      mode: 'wholeDays',
      dates: { from: tomorrow, to: tomorrow },
      times: { startTime: '12:00', endTime: '14:00' },
      resourceId: null,
      reason: '',
    },
  });
  const resourceId = useController({ control, name: 'resourceId' }).field;
  const createClosure = useAffectedBookings({
    ...createClosureMutation(),
    onSuccess() {
      showToast(t('hours.closures.added'));
      onClose();
    },
  });
  const submit = handleSubmit((values) =>
    createClosure.mutate({ path, body: toClosureBody(values, weeklyHours) }),
  );
  const scopes = [
    { id: null, name: t('hours.closures.wholeBusiness') },
    ...resources,
  ];

  return (
    <Sheet
      title={t('hours.closures.sheetTitle')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <EditorActions onSave={submit} isSaving={createClosure.isPending} />
      }
    >
      <ClosurePeriodFields control={control} weeklyHours={weeklyHours} />
      <ChipField label={t('hours.closures.scope')}>
        {scopes.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={resourceId.value === id}
            onPress={() => resourceId.onChange(id)}
          />
        ))}
      </ChipField>
      <FormTextField
        control={control}
        name="reason"
        validate={validateReason}
        label={t('hours.closures.reason')}
        placeholder={t('hours.closures.reasonPlaceholder')}
        enterKeyHint="done"
      />
      {createClosure.affectedBookingsSheet}
    </Sheet>
  );
}
