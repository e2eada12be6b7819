import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorActions } from '@/components/EditorActions';
import { Sheet } from '@/components/Sheet';
import {
  toBusinessDetails,
  toDetailsValues,
  type BusinessDetails,
} from './business-details';
import { ContactFields } from './ContactFields';
import { LocationFields } from './LocationFields';
import { useBusinessUpdate } from './use-business-update';

interface DetailsSheetProps {
  section: 'contact' | 'location';
  details: BusinessDetails;
  onClose(): void;
}

export function DetailsSheet({
  section,
  details,
  onClose,
}: DetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toDetailsValues(details) });
  const { saveChanges, isSaving } = useBusinessUpdate(onClose);
  const submit = form.handleSubmit((values) =>
    saveChanges(toBusinessDetails(values)),
  );
  return (
    <Sheet
      title={t(`settings.${section}.title`)}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<EditorActions onSave={submit} isSaving={isSaving} />}
    >
      {section === 'contact' ? (
        <ContactFields form={form} />
      ) : (
        <LocationFields form={form} />
      )}
    </Sheet>
  );
}
