import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import type { Booking, Slot } from '@/services/api/generated';
import { callPhone } from '@/utils/links';
import { formatPrice } from '@/utils/money';
import { TakenSlotOffer } from './TakenSlotOffer';
import type { BookingFlow } from './use-booking-flow';
import { useBookingSubmission } from './use-booking-submission';

interface SummaryFooterProps {
  flow: BookingFlow;
  slot: Slot;
  onBooked(booking: Booking): void;
}

/** The Confirm button, or what to do instead once the slot cannot be booked. */
export function SummaryFooter({
  flow,
  slot,
  onBooked,
}: SummaryFooterProps): ReactNode {
  const { t } = useTranslation();
  const { submit, isPending, isOutcomeUnknown, errorCode } =
    useBookingSubmission(flow, onBooked);
  const [initialSlot] = useState(slot);
  const previousTotalKurus = (flow.movedBooking ?? initialSlot).totalKurus;

  if (errorCode === 'booking_limit_reached') {
    return (
      <>
        <Callout
          tone="amber"
          title={t('booking.limitTitle')}
          message={t('errors.booking_limit_reached')}
        />
        <Button
          label={t('booking.viewBookings')}
          onPress={() => router.dismissTo('/bookings?period=upcoming')}
        />
      </>
    );
  }

  if (
    errorCode === 'customer_blocked' ||
    errorCode === 'cancel_cutoff_passed'
  ) {
    return (
      <>
        <Callout tone="amber" message={t(`errors.${errorCode}`)} />
        <Button
          icon={Phone}
          label={t('booking.callBusiness')}
          onPress={() => callPhone(flow.business.phone)}
        />
      </>
    );
  }

  // During or after an unanswered request, the user's own booking may be what took the slot.
  if (slot.status === 'taken' && !isPending && !isOutcomeUnknown) {
    return (
      <TakenSlotOffer
        flow={flow}
        start={slot.start}
        isJustTaken={
          initialSlot.status === 'free' || errorCode === 'slot_taken'
        }
      />
    );
  }

  return (
    <>
      {slot.totalKurus !== previousTotalKurus && (
        <Callout
          tone="amber"
          icon={Tag}
          title={t('booking.priceChangedTitle')}
          message={t('booking.priceChanged', {
            previousTotal: formatPrice(previousTotalKurus),
            total: formatPrice(slot.totalKurus),
          })}
        />
      )}
      {isOutcomeUnknown && (
        <Callout tone="amber" message={t('booking.outcomeUnknown')} />
      )}
      <Button
        label={t(isOutcomeUnknown ? 'common.retry' : 'booking.confirm')}
        isBusy={isPending}
        requiresConnection
        onPress={() => submit(slot)}
      />
    </>
  );
}
