import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import { getErrorCode } from '@/services/api/errors';
import { inviteMemberMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showFieldErrors, validatePhone } from '@/utils/validation';
import { MemberFields, type MemberFormValues } from './MemberFields';

export function InviteMemberSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const form = useForm<MemberFormValues>({
    defaultValues: { phone: '', name: '', permissions: ['agenda'] },
  });
  const inviteMember = useMutation({
    ...inviteMemberMutation(),
    meta: { handledErrorCodes: ['validation_failed', 'member_exists'] },
    onSuccess: () => {
      showToast(t('members.invited'));
      onClose();
    },
    onError: (error) => {
      if (getErrorCode(error) === 'member_exists') {
        form.setError(
          'phone',
          { message: t('errors.member_exists') },
          { shouldFocus: true },
        );
      }
      showFieldErrors(form, error);
    },
  });
  const submit = form.handleSubmit((body) =>
    inviteMember.mutate({ path, body }),
  );

  return (
    <FormSheet
      title={t('members.invite')}
      control={form.control}
      onClose={onClose}
      submitLabel={t('members.sendInvitation')}
      isBusy={inviteMember.isPending}
      onSubmit={submit}
    >
      <FormTextField
        control={form.control}
        name="phone"
        validate={(text) => validatePhone(text)}
        label={t('common.phone.label')}
        hint={t('members.inviteHint')}
        inputMode="tel"
        autoComplete="off"
      />
      <MemberFields control={form.control} />
    </FormSheet>
  );
}
