import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import {
  formatServiceNames,
  STATUS_APPEARANCES,
} from '@/features/agenda/booking-presentation';
import { usePanel } from '@/features/panel/panel-context';
import type { PanelBooking } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { formatDate, formatTime, getLocalDate } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';

/** One booking of a customer's history. It opens in the agenda for members who can see that. */
export function HistoryCard({ booking }: { booking: PanelBooking }): ReactNode {
  const { t } = useTranslation();
  const { hasPermission } = usePanel();
  const { id, businessDate, start, status } = booking;

  const openInAgenda = (): void =>
    router.dismissTo({
      pathname: '/agenda',
      params: { date: businessDate, bookingId: id },
    });

  return (
    <Card
      onPress={hasPermission('agenda', 'bookings') ? openInAgenda : undefined}
      style={styles.card}
    >
      <View style={styles.heading}>
        <AppText variant="label">
          {joinDetails(
            formatDate(getLocalDate(start), 'withYear'),
            formatTime(start),
          )}
        </AppText>
        <Badge
          tone={STATUS_APPEARANCES[status].tone}
          label={t(`common.bookingStatus.${status}`)}
        />
      </View>
      <Row>
        <AppText variant="bodySmall" color="muted" style={styles.services}>
          {joinDetails(formatServiceNames(booking), booking.resourceName)}
        </AppText>
        <AppText
          variant="label"
          color={status === 'completed' ? 'default' : 'muted'}
          isNumeric
        >
          {formatPrice(booking.totalKurus)}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  services: { flex: 1 },
});
