import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, type TextColor } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Customer } from '@/services/api/generated';
import { formatPrice } from '@/utils/money';
import { useStyles } from './CustomerScreen.styles';

export function CustomerStatistics({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { visitCount, noShowCount, totalSpentKurus } = customer;
  return (
    <Card style={styles.statistics}>
      <Statistic label={t('customers.visits')} value={visitCount} />
      <Statistic
        label={t('customers.noShows')}
        value={noShowCount}
        color={noShowCount > 0 ? 'red' : 'default'}
      />
      <Statistic
        label={t('customers.totalSpent')}
        value={formatPrice(totalSpentKurus)}
      />
    </Card>
  );
}

interface StatisticProps {
  label: string;
  value: string | number;
  color?: TextColor;
}

function Statistic({ label, value, color }: StatisticProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.statistic}
    >
      <AppText variant="heading" color={color} isNumeric>
        {value}
      </AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}
