import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { formatPrice } from '@/utils/money';
import { formatServiceDuration } from '@/utils/service-duration';
import { AppText } from './AppText';
import { Row } from './Row';

interface PricedService {
  id: string;
  name: string;
  durationMin: number;
  priceKurus: number;
}

interface PriceBreakdownProps {
  services: PricedService[];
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
      {services.map((service) => (
        <ServiceRow key={service.id} service={service} />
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

function ServiceRow({ service }: { service: PricedService }): ReactNode {
  const duration = formatServiceDuration(service);
  return (
    <Row>
      <AppText variant="bodySmall" style={styles.name}>
        {service.name}
        {duration ? (
          <AppText
            variant="bodySmall"
            color="muted"
          >{` · ${duration}`}</AppText>
        ) : null}
      </AppText>
      <AppText variant="label" isNumeric>
        {formatPrice(service.priceKurus)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
