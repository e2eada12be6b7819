import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PriceBreakdown } from '@/components/PriceBreakdown';
import type { PanelBooking } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';
import { formatTimeRange } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import {
  formatBookingDate,
  formatOrigin,
  getBookingOrigin,
  ORIGIN_APPEARANCES,
  STATUS_APPEARANCES,
} from '../booking-presentation';

interface BookingSummaryProps {
  booking: PanelBooking;
  onEdit?(): void;
}

export function BookingSummary({
  booking,
  onEdit,
}: BookingSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const origin = getBookingOrigin(booking);
  const servicesTotalKurus = booking.services.reduce(
    (sum, { priceKurus }) => sum + priceKurus,
    0,
  );
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.row}>
          <AppText variant="subheading" isNumeric>
            {formatTimeRange(booking.start, booking.end)}
          </AppText>
          <Badge
            label={t(`common.bookingStatus.${booking.status}`)}
            tone={STATUS_APPEARANCES[booking.status].tone}
          />
        </View>
        <AppText variant="bodySmall" color="muted">
          {joinDetails(formatBookingDate(booking), booking.resourceName)}
        </AppText>
      </View>
      <PriceBreakdown
        services={booking.services}
        totalKurus={booking.totalKurus}
      />
      <View style={styles.footer}>
        <Badge
          label={formatOrigin(origin)}
          tone="neutral"
          icon={ORIGIN_APPEARANCES[origin].icon}
        />
        {booking.totalKurus !== servicesTotalKurus && (
          <Badge label={t('agenda.sheet.customPrice')} tone="amber" />
        )}
        {booking.isCustomerBlocked && (
          <Badge label={t('agenda.sheet.blocked')} tone="red" icon={Ban} />
        )}
        {onEdit && (
          <Button
            label={t('common.edit')}
            variant="text"
            icon={Pencil}
            isCompact
            requiresConnection
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: { backgroundColor: palette.background },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  editButton: {
    marginLeft: 'auto',
    marginVertical: -10,
    marginRight: -spacing.md,
  },
}));
