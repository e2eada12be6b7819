import Bell from 'lucide-react-native/icons/bell';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconPoint } from '@/components/IconPoint';
import { SectionHeader } from '@/components/SectionHeader';
import { formatCancelPolicy } from './format';

export function PolicyList({
  cancelCutoffMin,
}: {
  cancelCutoffMin: number;
}): ReactNode {
  const { t } = useTranslation();
  const policies = [
    { icon: Wallet, text: t('booking.payAtVenue') },
    { icon: Undo2, text: formatCancelPolicy(cancelCutoffMin) },
    { icon: Bell, text: t('business.policies.alert') },
  ];
  return (
    <>
      <SectionHeader title={t('business.policies.title')} />
      {policies.map(({ icon, text }) => (
        <IconPoint key={text} icon={icon} text={text} />
      ))}
    </>
  );
}
