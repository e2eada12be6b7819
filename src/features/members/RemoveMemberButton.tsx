import { useMutation } from '@tanstack/react-query';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation-store';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import type { Member } from '@/services/api/generated';
import { removeMemberMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatMemberName } from './format';

interface RemoveMemberButtonProps {
  member: Member;
  onRemoved(): void;
}

/** Removes a member, or withdraws an invitation that is still pending. */
export function RemoveMemberButton({
  member,
  onRemoved,
}: RemoveMemberButtonProps): ReactNode {
  const { t } = useTranslation();
  const { businessId } = usePanel();
  const action = member.isPending ? 'withdraw' : 'remove';
  const removeMember = useMutation({
    ...removeMemberMutation(),
    onSuccess: () => {
      showToast(t(member.isPending ? 'members.withdrawn' : 'members.removed'));
      onRemoved();
    },
  });

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t(`members.${action}Title`),
      message: t(`members.${action}Message`, {
        name: formatMemberName(member),
      }),
      confirmLabel: t(`members.${action}Confirm`),
      isDestructive: true,
    });
    if (isConfirmed)
      removeMember.mutate({ path: { businessId, memberId: member.id } });
  };

  return (
    <Button
      variant="destructive"
      icon={UserMinus}
      label={t(`members.${action}`)}
      isBusy={removeMember.isPending}
      requiresConnection
      onPress={confirmRemoval}
    />
  );
}
