import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import type { Broadcast } from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';
import { NotificationPreview } from './NotificationPreview';

export function LastBroadcast({
  broadcast,
}: {
  broadcast: Broadcast;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NotificationPreview
        label={t('notify.lastBroadcast')}
        title={broadcast.title}
        body={broadcast.body}
        timeText={formatDateTime(broadcast.sentAt, 'short')}
      />
      <AppText variant="bodySmall" color="muted" isCentered>
        {t('notify.sentCount', { count: broadcast.recipientCount })}
      </AppText>
    </>
  );
}
