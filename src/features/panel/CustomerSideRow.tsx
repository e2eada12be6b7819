import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { openCustomerSide } from './panel-navigation';

export function CustomerSideRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('panelMenu.customerSide')}
      leading={<IconTile icon={ArrowLeftRight} tone="blue" />}
      onPress={openCustomerSide}
    />
  );
}
