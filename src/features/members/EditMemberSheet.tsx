import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/FormSheet';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import type { Member } from '@/services/api/generated';
import { updateMemberMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatPhone } from '@/utils/phone';
import { showFieldErrors } from '@/utils/validation';
import { MemberFields, type MemberFormValues } from './MemberFields';
import { PendingInvitationCallout } from './PendingInvitationCallout';
import { sortPermissions } from './permissions';
import { RemoveMemberButton } from './RemoveMemberButton';
import { TransferOwnershipButton } from './TransferOwnershipButton';

interface EditMemberSheetProps {
  member: Member;
  onClose(): void;
}

export function EditMemberSheet({
  member,
  onClose,
}: EditMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const { businessId } = usePanel();
  const form = useForm<MemberFormValues>({
    defaultValues: {
      phone: member.phone,
      name: member.name,
      permissions: sortPermissions(member.permissions),
    },
  });
  const updateMember = useMutation({
    ...updateMemberMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: () => {
      showToast(t('common.saved'));
      onClose();
    },
    onError: (error) => showFieldErrors(form, error),
  });
  const submit = form.handleSubmit(({ name, permissions }) =>
    updateMember.mutate({
      path: { businessId, memberId: member.id },
      body: { name, permissions },
    }),
  );

  return (
    <FormSheet
      title={formatPhone(member.phone)}
      control={form.control}
      onClose={onClose}
      isBusy={updateMember.isPending}
      onSubmit={submit}
    >
      {member.isPending && <PendingInvitationCallout phone={member.phone} />}
      <MemberFields control={form.control} />
      {!member.isPending && (
        <TransferOwnershipButton member={member} onTransferred={onClose} />
      )}
      <RemoveMemberButton member={member} onRemoved={onClose} />
    </FormSheet>
  );
}
