import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import type { Customer } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { formatPrice } from '@/utils/money';
import { formatCustomerName, formatCustomerPhone } from './format';

export function CustomerCard({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { isBlocked, noShowCount, visitCount, totalSpentKurus } = customer;
  return (
    <Card
      onPress={() => router.push(`/customer/${customer.id}`)}
      style={styles.card}
    >
      <Row>
        <Avatar name={customer.name} tone={isBlocked ? 'red' : 'accent'} />
        <View style={styles.text}>
          <Row gap="sm">
            <AppText
              variant="subheading"
              color={customer.name ? 'default' : 'muted'}
              numberOfLines={2}
              style={styles.name}
            >
              {formatCustomerName(customer.name)}
            </AppText>
            {totalSpentKurus > 0 && (
              <AppText variant="label" isNumeric>
                {formatPrice(totalSpentKurus)}
              </AppText>
            )}
          </Row>
          <View style={styles.details}>
            <AppText variant="bodySmall" color="muted">
              {formatCustomerPhone(customer.phone)}
            </AppText>
            <AppText variant="caption" color="muted">
              {t('customers.visitCount', { count: visitCount })}
            </AppText>
          </View>
          {(isBlocked || noShowCount > 0) && (
            <Row gap="xs" style={styles.badges}>
              {isBlocked && (
                <Badge tone="red" icon={Ban} label={t('customers.blocked')} />
              )}
              {noShowCount > 0 && (
                <Badge
                  tone="neutral"
                  icon={UserX}
                  label={t('customers.noShowCount', { count: noShowCount })}
                />
              )}
            </Row>
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  name: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  badges: { flexWrap: 'wrap', marginTop: spacing.xs },
});
