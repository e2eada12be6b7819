import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@/services/api/generated';
import { callPhone, openDirections } from '@/utils/links';
import {
  isChangeable,
  isUpcoming,
  openRebooking,
  openReschedule,
  shareBooking,
} from './booking-actions';
import { CardAction } from './CardAction';
import { useBookingCancellation } from './use-booking-cancellation';

interface CardActionsProps {
  booking: Booking;
  nowMs: number;
}

/** The actions most needed before the cancellation deadline, after it, and after the booking. */
export function CardActions({ booking, nowMs }: CardActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isCancelling, requestCancellation } = useBookingCancellation(booking);

  if (!isUpcoming(booking, nowMs)) {
    return (
      <CardAction
        icon={RotateCcw}
        color="accent"
        label={t('myBookings.bookAgain')}
        requiresConnection
        onPress={() => openRebooking(booking)}
      />
    );
  }

  const directions = (
    <CardAction
      icon={Navigation}
      label={t('common.directions')}
      onPress={() => openDirections(booking.business)}
    />
  );

  if (!isChangeable(booking, nowMs)) {
    return (
      <>
        <CardAction
          icon={Phone}
          label={t('common.call')}
          onPress={() => callPhone(booking.business.phone)}
        />
        {directions}
        <CardAction
          icon={Share}
          label={t('common.share')}
          onPress={() => shareBooking(booking)}
        />
      </>
    );
  }

  return (
    <>
      {directions}
      <CardAction
        icon={CalendarClock}
        label={t('myBookings.reschedule')}
        requiresConnection
        onPress={() => openReschedule(booking)}
      />
      <CardAction
        icon={X}
        color="red"
        label={t('myBookings.cancel')}
        isBusy={isCancelling}
        requiresConnection
        onPress={requestCancellation}
      />
    </>
  );
}
