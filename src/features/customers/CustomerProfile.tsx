import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { usePanel } from '@/features/panel/panel-context';
import type { Customer } from '@/services/api/generated';
import { formatRelativeDate } from '@/utils/dates';
import { callPhone } from '@/utils/links';
import { useStyles } from './CustomerScreen.styles';
import { formatCustomerName, formatCustomerPhone } from './format';

/** A longer name is set in smaller type. */
const MAX_TITLE_LENGTH = 20;

/** The customer's identity, with the Call and New booking buttons. */
export function CustomerProfile({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasPermission } = usePanel();
  const { id, name, phone, isBlocked, lastVisitDate } = customer;

  const openManualBooking = (): void =>
    router.push({
      pathname: '/manual-booking',
      params: {
        customerId: id,
        customerName: name,
        customerPhone: phone ?? '',
        isCustomerBlocked: String(isBlocked),
      },
    });

  return (
    <>
      <Row gap="lg">
        <Avatar name={name} size={64} tone={isBlocked ? 'red' : 'accent'} />
        <View style={styles.identity}>
          <AppText
            role="heading"
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {formatCustomerName(name)}
          </AppText>
          <AppText variant="bodySmall" color="secondary" selectable>
            {formatCustomerPhone(phone)}
          </AppText>
          {lastVisitDate && (
            <AppText variant="caption" color="muted">
              {t('customers.lastVisit', {
                date: formatRelativeDate(lastVisitDate, 'withYear'),
              })}
            </AppText>
          )}
          {isBlocked && (
            <Row>
              <Badge tone="red" icon={Ban} label={t('customers.blocked')} />
            </Row>
          )}
        </View>
      </Row>
      <Row gap="sm" style={styles.actions}>
        {phone && (
          <Button
            variant="tonal"
            isCompact
            icon={Phone}
            label={t('common.call')}
            onPress={() => callPhone(phone)}
            style={styles.action}
          />
        )}
        {hasPermission('bookings') && (
          <Button
            isCompact
            icon={CalendarPlus}
            label={t('customers.newBooking')}
            requiresConnection
            onPress={openManualBooking}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}
