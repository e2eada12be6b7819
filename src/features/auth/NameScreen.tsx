import { useMutation } from '@tanstack/react-query';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useIsOnline } from '@/hooks/use-is-online';
import {
  signOutMutation,
  updateMeMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import {
  endSession,
  updateSessionUser,
} from '@/services/session/session-store';
import { showFieldErrors, validateName } from '@/utils/validation';
import { useStyles } from './NameScreen.styles';

export function NameScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { name: '' } });
  const updateMe = useMutation({
    ...updateMeMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: updateSessionUser,
    onError: (error) => showFieldErrors(form, error),
  });
  const signOut = useMutation({ ...signOutMutation(), onSuccess: endSession });
  const submit = form.handleSubmit((body) => {
    // The keyboard's Enter key submits although the button is disabled.
    if (!updateMe.isPending && isOnline) updateMe.mutate({ body });
  });

  return (
    <Screen
      background="surface"
      footer={
        <Button
          label={t('auth.start')}
          isBusy={updateMe.isPending}
          requiresConnection
          onPress={submit}
        />
      }
    >
      <ScrollContent style={styles.content}>
        <IconTile icon={Hand} size={56} />
        <AppText role="heading" variant="title">
          {t('auth.nameTitle')}
        </AppText>
        <AppText color="muted">{t('auth.nameHint')}</AppText>
        <FormTextField
          control={form.control}
          name="name"
          validate={validateName}
          label={t('auth.nameLabel')}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={submit}
          style={styles.field}
        />
        <Button
          variant="text"
          isCompact
          label={t('auth.changeNumber')}
          isBusy={signOut.isPending}
          requiresConnection
          onPress={() => signOut.mutate({})}
        />
      </ScrollContent>
    </Screen>
  );
}
