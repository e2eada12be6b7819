import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PriceBreakdown } from '@/components/PriceBreakdown';
import { QueryContent } from '@/components/QueryContent';
import { Sheet } from '@/components/Sheet';
import { BookingFacts } from '@/features/booking/BookingFacts';
import { BookingTerms } from '@/features/booking/BookingTerms';
import type { Booking } from '@/services/api/generated';
import { getBookingOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { isUpcoming } from './booking-actions';
import { BookingBadges } from './BookingBadges';
import { BookingShortcuts } from './BookingShortcuts';
import { BookingSheetFooter } from './BookingSheetFooter';

interface BookingSheetProps {
  bookingId: string;
  /** The list's copy, which needs no request. */
  listedBooking?: Booking;
  nowMs: number;
  onClose(): void;
}

export function BookingSheet({
  bookingId,
  listedBooking,
  nowMs,
  onClose,
}: BookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery({
    ...getBookingOptions({ path: { bookingId } }),
    enabled: !listedBooking,
  });
  const shownBooking = listedBooking ?? data;

  return (
    <Sheet
      title={t('myBookings.detailsTitle')}
      footer={
        shownBooking && (
          <BookingSheetFooter
            booking={shownBooking}
            nowMs={nowMs}
            onClose={onClose}
          />
        )
      }
      onClose={onClose}
    >
      <QueryContent
        query={{ data: shownBooking, error, refetch }}
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {(booking) => (
          <>
            <BookingBadges booking={booking} nowMs={nowMs} />
            <BookingFacts {...booking} />
            <BookingShortcuts
              booking={booking}
              isUpcoming={isUpcoming(booking, nowMs)}
              onClose={onClose}
            />
            <Card>
              <PriceBreakdown {...booking} />
            </Card>
            {isUpcoming(booking, nowMs) && (
              <BookingTerms cancelDeadline={booking.cancelDeadline} />
            )}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
