import Bell from 'lucide-react-native/icons/bell';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { formatCancelPolicy } from './format';

export function PolicyList({
  cancelCutoffMin,
}: {
  cancelCutoffMin: number;
}): ReactNode {
  const { t } = useTranslation();
  const policies = [
    { icon: Wallet, text: t('business.policies.payment') },
    { icon: Undo2, text: formatCancelPolicy(cancelCutoffMin) },
    { icon: Bell, text: t('business.policies.alert') },
  ];
  return (
    <>
      <SectionHeader title={t('business.policies.title')} />
      {policies.map(({ icon, text }) => (
        <Row key={text}>
          <IconTile icon={icon} tone="neutral" size={36} />
          <AppText variant="bodySmall" color="secondary" style={styles.text}>
            {text}
          </AppText>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
