import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { requestConfirmation } from '@/components/confirmation-store';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { SlotAlert } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { useAlertDeletion } from './use-alert-deletion';

export function AlertCard({ alert }: { alert: SlotAlert }): ReactNode {
  const { t } = useTranslation();
  const deletion = useAlertDeletion();
  const time = formatDateTime(alert.start);

  const openSlot = (): void =>
    router.push({
      pathname: '/book/[businessId]',
      params: {
        businessId: alert.businessId,
        serviceIds: alert.serviceIds.join(','),
        start: alert.start,
        ...(alert.resourceId && { resourceId: alert.resourceId }),
      },
    });

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('booking.alerts.deleteTitle'),
      message: t('booking.alerts.deleteMessage', { time }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { alertId: alert.id } });
  };

  return (
    <Card isFlush style={styles.card}>
      <ListRow
        title={time}
        subtitle={joinDetails(alert.businessName, alert.resourceName)}
        leading={<IconTile icon={BellRing} tone="amber" />}
        trailing={null}
        onPress={openSlot}
        style={styles.row}
      />
      <IconButton
        icon={Trash}
        color="muted"
        label={t('booking.alerts.deleteLabel', { time })}
        isDisabled={deletion.isPending}
        requiresConnection
        onPress={confirmDeletion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  row: { flex: 1, paddingRight: 0 },
});
