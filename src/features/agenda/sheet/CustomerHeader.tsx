import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { usePanel } from '@/features/panel/panel-context';
import { i18n } from '@/i18n';
import type { PanelBooking } from '@/services/api/generated';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { joinDetails } from '@/utils/join-details';
import { callPhone } from '@/utils/links';
import { formatCustomerLabel } from '../booking-presentation';

interface CustomerHistory {
  visitCount: number;
  noShowCount: number;
}

interface CustomerHeaderProps {
  booking: PanelBooking;
  history: CustomerHistory | undefined;
  /** Called before the customer's screen opens. */
  onLeave(): void;
}

function formatHistory({ visitCount, noShowCount }: CustomerHistory): string {
  if (visitCount + noShowCount === 0) return i18n.t('agenda.sheet.firstVisit');
  return joinDetails(
    i18n.t('customers.visitCount', { count: visitCount }),
    noShowCount > 0 && i18n.t('customers.noShowCount', { count: noShowCount }),
  );
}

export function CustomerHeader({
  booking,
  history,
  onLeave,
}: CustomerHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const canOpenCustomer = usePanel().hasPermission('customers');
  const { customerId, customerName, customerPhone } = booking;
  const name = formatCustomerLabel(booking);
  const historyText = history ? formatHistory(history) : ' ';
  const openCustomer = (): void => {
    onLeave();
    router.push(`/customer/${customerId}`);
  };

  const identity = (
    <>
      <Avatar name={customerName || '?'} size={48} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="bodySmall" color="muted">
          {historyText}
        </AppText>
      </View>
    </>
  );
  return (
    <Row gap="sm">
      {canOpenCustomer ? (
        <Touchable
          role="link"
          aria-label={`${name}, ${historyText}`}
          accessibilityHint={t('agenda.sheet.openCustomer')}
          onPress={openCustomer}
          style={styles.identity}
        >
          {identity}
          <View>
            <ChevronRight size={18} color={palette.textMuted} />
          </View>
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {customerPhone ? (
        <IconButton
          icon={Phone}
          variant="tonal"
          label={t('common.call')}
          onPress={() => callPhone(customerPhone)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});
