import { useMutation } from '@tanstack/react-query';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation-store';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import type { Member } from '@/services/api/generated';
import { transferOwnershipMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatPhone } from '@/utils/phone';

interface TransferOwnershipButtonProps {
  member: Member;
  onTransferred(): void;
}

export function TransferOwnershipButton({
  member,
  onTransferred,
}: TransferOwnershipButtonProps): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const transferOwnership = useMutation({
    ...transferOwnershipMutation(),
    onSuccess: () => {
      showToast(t('members.transferred'));
      onTransferred();
    },
  });

  const confirmTransfer = async (): Promise<void> => {
    // The name is only the owner's own label; the phone number identifies the account.
    const name = `${member.name} ${formatPhone(member.phone)}`.trim();
    const isConfirmed = await requestConfirmation({
      title: t('members.transferTitle'),
      message: t('members.transferMessage', { name }),
      confirmLabel: t('members.transferConfirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      transferOwnership.mutate({ path, body: { memberId: member.id } });
  };

  return (
    <Button
      variant="neutral"
      icon={Crown}
      label={t('members.transfer')}
      isBusy={transferOwnership.isPending}
      requiresConnection
      onPress={confirmTransfer}
    />
  );
}
