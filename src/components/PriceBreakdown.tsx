import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { formatPrice } from '@/utils/money';
import { AppText } from './AppText';
import { Row } from './Row';

interface PriceBreakdownProps {
  services: {
    id: string;
    name: string;
    durationMin: number;
    priceKurus: number;
  }[];
  totalKurus: number;
}

/** A booking's services with their prices, and its total. */
export function PriceBreakdown({
  services,
  totalKurus,
}: PriceBreakdownProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {services.map(({ id, name, durationMin, priceKurus }) => (
        <Row key={id}>
          <AppText variant="bodySmall" style={styles.name}>
            {name}
            <AppText
              variant="bodySmall"
              color="muted"
            >{` · ${t('common.duration', { minutes: durationMin })}`}</AppText>
          </AppText>
          <AppText variant="label" isNumeric>
            {formatPrice(priceKurus)}
          </AppText>
        </Row>
      ))}
      <Divider bold />
      <Row>
        <AppText variant="subheading" style={styles.name}>
          {t('common.total')}
        </AppText>
        <AppText variant="heading" color="green" isNumeric>
          {formatPrice(totalKurus)}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
