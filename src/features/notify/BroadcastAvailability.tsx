import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import type { BroadcastStatus } from '@/services/api/generated';
import { formatRelativeDate, formatTime, getLocalDate } from '@/utils/dates';

/** Says who would receive a broadcast, or why none can be sent now. */
export function BroadcastAvailability({
  nextAllowedAt,
  recipientCount,
}: Pick<BroadcastStatus, 'nextAllowedAt' | 'recipientCount'>): ReactNode {
  const { t } = useTranslation();
  if (nextAllowedAt) {
    return (
      <Callout
        icon={CircleCheck}
        title={t('notify.limitTitle')}
        message={t('notify.nextAllowed', {
          date: formatRelativeDate(getLocalDate(nextAllowedAt)),
          time: formatTime(nextAllowedAt),
        })}
      />
    );
  }
  return recipientCount === 0 ? (
    <Callout
      tone="amber"
      icon={Users}
      title={t('notify.noRecipientsTitle')}
      message={t('notify.noRecipientsHint')}
    />
  ) : (
    <Callout
      icon={Users}
      title={t('notify.recipientCount', { count: recipientCount })}
      message={t('notify.recipientHint')}
    />
  );
}
