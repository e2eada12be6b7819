import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation-store';
import { showToast } from '@/components/toast-store';
import { leaveBusinessMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { usePanel } from './panel-context';
import { openCustomerSide } from './panel-navigation';

export function LeaveBusinessButton(): ReactNode {
  const { t } = useTranslation();
  const { businessName, path } = usePanel();
  const leaveBusiness = useMutation({
    ...leaveBusinessMutation(),
    onSuccess: () => {
      showToast(t('panelMenu.left'));
      openCustomerSide();
    },
  });

  const confirmLeave = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('panelMenu.leaveTitle'),
      message: t('panelMenu.leaveMessage', { businessName }),
      confirmLabel: t('panelMenu.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) leaveBusiness.mutate({ path });
  };

  return (
    <Button
      variant="destructive"
      icon={LogOut}
      label={t('panelMenu.leave')}
      isBusy={leaveBusiness.isPending}
      requiresConnection
      onPress={confirmLeave}
    />
  );
}
