import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation-store';
import { showToast } from '@/components/toast-store';
import { useAffectedBookings } from '@/features/hours/use-affected-bookings';
import { usePanel } from '@/features/panel/panel-context';
import { openCustomerSide } from '@/features/panel/panel-navigation';
import { closeBusinessMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { spacing } from '@/theme/tokens';

export function CloseBusinessButton(): ReactNode {
  const { t } = useTranslation();
  const { path, businessName } = usePanel();
  const closeBusiness = useAffectedBookings(
    {
      ...closeBusinessMutation(),
      onSuccess() {
        showToast(t('settings.close.done'));
        openCustomerSide();
      },
    },
    { canKeep: false },
  );

  const confirmClosing = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.close.title'),
      message: t('settings.close.message', { name: businessName }),
      confirmLabel: t('settings.close.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) closeBusiness.mutate({ path });
  };

  return (
    <>
      <Button
        label={t('settings.close.action')}
        variant="destructive"
        isBusy={closeBusiness.isPending}
        requiresConnection
        onPress={confirmClosing}
        style={{ marginTop: spacing.md }}
      />
      <AppText variant="caption" color="muted" isCentered>
        {t('settings.close.hint')}
      </AppText>
      {closeBusiness.affectedBookingsSheet}
    </>
  );
}
