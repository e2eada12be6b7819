import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { usePanel } from '@/features/panel/panel-context';
import { shareText } from '@/utils/links';
import { formatPhone } from '@/utils/phone';

/** The server sends no message to an invited phone, so the owner can share one. */
export function PendingInvitationCallout({
  phone,
}: {
  phone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { businessName } = usePanel();

  const shareInvitation = (): void =>
    shareText(
      t('members.invitationText', { businessName, phone: formatPhone(phone) }),
    );

  return (
    <Callout
      tone="amber"
      icon={Hourglass}
      message={t('members.pendingHint')}
      action={{ label: t('members.shareInvitation'), onPress: shareInvitation }}
    />
  );
}
