import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { formatNightOf } from '@/features/booking/format';
import type { Booking } from '@/services/api/generated';
import { formatTimeRange, getLocalDate } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';
import { formatServices, isChangeable, isUpcoming } from './booking-actions';
import { BookingBadges } from './BookingBadges';
import { useStyles } from './BookingCard.styles';
import { CardActions } from './CardActions';
import { DateTile } from './DateTile';

interface BookingCardProps {
  booking: Booking;
  nowMs: number;
  onOpen(): void;
}

export function BookingCard({
  booking,
  nowMs,
  onOpen,
}: BookingCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { start, end, businessDate } = booking;
  const isBookingUpcoming = isUpcoming(booking, nowMs);

  return (
    <Card isFlush>
      <Touchable
        accessibilityHint={t('myBookings.openDetails')}
        onPress={onOpen}
        style={styles.summary}
      >
        <DateTile date={getLocalDate(start)} isUpcoming={isBookingUpcoming} />
        <View style={styles.text}>
          <Row gap="sm" style={styles.titleRow}>
            <AppText variant="subheading" numberOfLines={2} style={styles.name}>
              {booking.business.name}
            </AppText>
            <AppText variant="subheading" isNumeric>
              {formatPrice(booking.totalKurus)}
            </AppText>
          </Row>
          <AppText variant="label" isNumeric>
            {joinDetails(
              formatTimeRange(start, end),
              formatNightOf(start, businessDate),
            )}
          </AppText>
          <AppText variant="bodySmall" color="muted" numberOfLines={2}>
            {formatServices(booking)}
          </AppText>
          {isBookingUpcoming && !isChangeable(booking, nowMs) && (
            <AppText variant="bodySmall" color="muted">
              {t('myBookings.callToCancel')}
            </AppText>
          )}
          <BookingBadges booking={booking} nowMs={nowMs} />
        </View>
      </Touchable>
      <View style={styles.actions}>
        {/* The list recycles cards; the key keeps a pending cancellation with its booking. */}
        <CardActions key={booking.id} booking={booking} nowMs={nowMs} />
      </View>
    </Card>
  );
}
