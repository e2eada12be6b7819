import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { showToast } from '@/components/toast-store';
import { updateMeMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import {
  updateSessionUser,
  useCurrentUser,
} from '@/services/session/session-store';
import { showFieldErrors, validateName } from '@/utils/validation';

export function NameSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: useCurrentUser().name } });
  const updateName = useMutation({
    ...updateMeMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
    onError: (error) => showFieldErrors(form, error),
    onSuccess(user) {
      updateSessionUser(user);
      showToast(t('common.saved'));
      onClose();
    },
  });
  const submit = form.handleSubmit((body) => updateName.mutate({ body }));

  return (
    <FormSheet
      title={t('profile.editName')}
      control={form.control}
      isBusy={updateName.isPending}
      onSubmit={submit}
      onClose={onClose}
    >
      <AppText variant="bodySmall" color="muted">
        {t('auth.nameHint')}
      </AppText>
      <FormTextField
        control={form.control}
        name="name"
        validate={validateName}
        label={t('auth.nameLabel')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
