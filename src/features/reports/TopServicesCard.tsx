import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import type { TopService } from '@/services/api/generated';
import { formatPrice } from '@/utils/money';
import { formatCount } from './format';
import { useStyles } from './ReportsScreen.styles';

export function TopServicesCard({
  services,
}: {
  services: TopService[];
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const maxKurus = Math.max(1, ...services.map((item) => item.revenueKurus));
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('reports.topServices')}
      </AppText>
      {services.map(({ serviceId, name, bookingCount, revenueKurus }) => (
        <View key={serviceId} accessible style={styles.service}>
          <Row>
            <AppText variant="bodySmall" style={styles.fill}>
              {name}
              <AppText
                variant="bodySmall"
                color="muted"
              >{` · ${formatCount(bookingCount)}`}</AppText>
            </AppText>
            <AppText variant="label" isNumeric>
              {formatPrice(revenueKurus)}
            </AppText>
          </Row>
          <View style={styles.serviceTrack}>
            <View
              style={[
                styles.serviceBar,
                { width: `${(revenueKurus / maxKurus) * 100}%` },
              ]}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
