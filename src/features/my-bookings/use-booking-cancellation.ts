import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/confirmation-store';
import { showToast } from '@/components/toast-store';
import type { Booking } from '@/services/api/generated';
import { cancelBookingMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/utils/dates';

interface BookingCancellation {
  isCancelling: boolean;
  /** Asks first, then cancels. */
  requestCancellation(): Promise<void>;
}

export function useBookingCancellation(
  booking: Booking,
  onCancelled?: () => void,
): BookingCancellation {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    ...cancelBookingMutation(),
    onSuccess() {
      showToast(t('myBookings.cancelledToast'));
      onCancelled?.();
    },
  });

  const requestCancellation = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('myBookings.cancelTitle'),
      message: t(
        booking.seriesId
          ? 'myBookings.cancelSeriesMessage'
          : 'myBookings.cancelMessage',
        {
          business: booking.business.name,
          time: formatDateTime(booking.start),
        },
      ),
      confirmLabel: t('myBookings.cancelConfirm'),
      cancelLabel: t('myBookings.keep'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ path: { bookingId: booking.id } });
  };

  return { isCancelling: isPending, requestCancellation };
}
