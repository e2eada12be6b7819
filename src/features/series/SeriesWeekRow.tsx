import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation-store';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast-store';
import { useBookingUpdate } from '@/features/manual-booking/use-booking-update';
import type { PanelBooking } from '@/services/api/generated';
import { formatDate, formatTimeRange } from '@/utils/dates';
import { formatPrice } from '@/utils/money';

export function SeriesWeekRow({
  booking,
}: {
  booking: PanelBooking;
}): ReactNode {
  const { t } = useTranslation();
  const { updateBooking, isUpdating } = useBookingUpdate();
  const date = formatDate(booking.businessDate);
  const isSkipped = booking.status === 'cancelled';

  const skipWeek = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('series.skip.title'),
      message: t('series.skip.message', { date }),
      confirmLabel: t('series.skip.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await updateBooking(booking, { status: 'cancelled' })))
      showToast(t('series.skip.done'));
  };

  return (
    <ListRow
      title={date}
      titleColor={isSkipped ? 'muted' : 'default'}
      subtitle={`${formatTimeRange(booking.start, booking.end)} · ${formatPrice(booking.totalKurus)}`}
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
