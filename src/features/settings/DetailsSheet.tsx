import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/FormSheet';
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
    <FormSheet
      title={t(`settings.${section}.title`)}
      control={form.control}
      onClose={onClose}
      isBusy={isSaving}
      onSubmit={submit}
    >
      {section === 'contact' ? (
        <ContactFields form={form} />
      ) : (
        <LocationFields form={form} />
      )}
    </FormSheet>
  );
}
