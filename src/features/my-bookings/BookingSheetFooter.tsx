import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import type { Booking } from '@/services/api/generated';
import { callPhone } from '@/utils/links';
import {
  isChangeable,
  isUpcoming,
  openRebooking,
  openReschedule,
} from './booking-actions';
import { useBookingCancellation } from './use-booking-cancellation';

interface BookingSheetFooterProps {
  booking: Booking;
  nowMs: number;
  onClose(): void;
}

export function BookingSheetFooter({
  booking,
  nowMs,
  onClose,
}: BookingSheetFooterProps): ReactNode {
  const { t } = useTranslation();
  const { isCancelling, requestCancellation } = useBookingCancellation(
    booking,
    onClose,
  );

  if (!isUpcoming(booking, nowMs)) {
    return (
      <Button
        label={t('myBookings.bookAgain')}
        requiresConnection
        onPress={() => {
          onClose();
          openRebooking(booking);
        }}
      />
    );
  }
  if (!isChangeable(booking, nowMs)) {
    return (
      <Button
        label={t('booking.callBusiness')}
        onPress={() => callPhone(booking.business.phone)}
      />
    );
  }
  return (
    <Row gap="sm">
      <Button
        variant="destructive"
        label={t('myBookings.cancel')}
        isBusy={isCancelling}
        requiresConnection
        onPress={requestCancellation}
        style={styles.half}
      />
      <Button
        label={t('myBookings.reschedule')}
        requiresConnection
        onPress={() => {
          onClose();
          openReschedule(booking);
        }}
        style={styles.half}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
