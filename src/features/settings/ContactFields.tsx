import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/FormTextField';
import { validateName, validatePhone } from '@/utils/validation';
import type { DetailsValues } from './business-details';

export function ContactFields({
  form: { control, setFocus },
}: {
  form: UseFormReturn<DetailsValues>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        validate={validateName}
        label={t('settings.contact.name')}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        validate={(text) => validatePhone(text)}
        label={t('settings.contact.phone')}
        hint={t('settings.contact.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
