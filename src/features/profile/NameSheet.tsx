import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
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
    <Sheet
      title={t('profile.editName')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isBusy={updateName.isPending}
          requiresConnection
          onPress={submit}
        />
      }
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
    </Sheet>
  );
}
