import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast-store';
import { formatBookingDate } from '@/features/agenda/booking-presentation';
import { useBookingUpdate } from '@/features/manual-booking/use-booking-update';
import type { PanelBooking } from '@/services/api/generated';
import { formatTimeRange } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';
import { confirmSkipWeek } from './confirm-skip-week';

export function SeriesWeekRow({
  booking,
}: {
  booking: PanelBooking;
}): ReactNode {
  const { t } = useTranslation();
  const { updateBooking, isUpdating } = useBookingUpdate();
  const date = formatBookingDate(booking);
  const isSkipped = booking.status === 'cancelled';

  const skipWeek = async (): Promise<void> => {
    const isConfirmed = await confirmSkipWeek(booking);
    if (isConfirmed && (await updateBooking(booking, { status: 'cancelled' })))
      showToast(t('series.skip.done'));
  };

  return (
    <ListRow
      title={date}
      titleColor={isSkipped ? 'muted' : 'default'}
      subtitle={joinDetails(
        formatTimeRange(booking.start, booking.end),
        formatPrice(booking.totalKurus),
      )}
      trailing={
        isSkipped ? (
          <Badge label={t('series.skip.badge')} tone="amber" />
        ) : (
          <Button
            label={t('series.skip.action')}
            aria-label={t('series.skip.label', { date })}
            variant="neutral"
            isCompact
            isBusy={isUpdating}
            requiresConnection
            onPress={skipWeek}
          />
        )
      }
    />
  );
}
