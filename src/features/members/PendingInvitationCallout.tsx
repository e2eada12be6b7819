import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Callout } from '@/components/Callout';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import { formatPhone } from '@/utils/phone';

/** The server sends no message to an invited phone, so the owner can share one. */
export function PendingInvitationCallout({
  phone,
}: {
  phone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { businessName } = usePanel();

  const shareInvitation = (): void => {
    Share.share({
      message: t('members.invitationText', {
        businessName,
        phone: formatPhone(phone),
      }),
    }).catch(() => showToast(t('business.shareFailed'), 'error'));
  };

  return (
    <Callout
      tone="amber"
      icon={Hourglass}
      message={t('members.pendingHint')}
      action={{ label: t('members.shareInvitation'), onPress: shareInvitation }}
    />
  );
}
