import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import {
  getBookingOptions,
  getBusinessOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { callPhone } from '@/utils/links';
import type { BookingParams } from './booking-draft';
import { BookingSteps } from './BookingSteps';

export function BookingScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<BookingParams>();
  const { businessId, bookingId = '' } = params;
  const businessQuery = useQuery(getBusinessOptions({ path: { businessId } }));
  const bookingQuery = useQuery({
    ...getBookingOptions({ path: { bookingId } }),
    enabled: bookingId !== '',
  });
  const business = businessQuery.data;
  // The draft copies the booking, so a cached one that staff have since changed is not used.
  const movedBooking = bookingQuery.isFetchedAfterMount
    ? bookingQuery.data
    : undefined;
  const isReady = bookingId ? movedBooking : business?.services.length;

  if (business && isReady) {
    return (
      <BookingSteps
        // Another link starts a new flow.
        key={JSON.stringify(params)}
        business={business}
        params={params}
        movedBooking={movedBooking}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('booking.title')} subtitle={business?.name} />
      <ScrollContent>
        <QueryContent query={businessQuery}>
          {({ phone }) =>
            bookingId ? (
              <QueryContent query={{ ...bookingQuery, data: movedBooking }}>
                {() => null}
              </QueryContent>
            ) : (
              <EmptyState
                icon={CalendarOff}
                tone="neutral"
                title={t('booking.noServicesTitle')}
                hint={t('booking.noServicesHint')}
                action={{
                  label: t('booking.callBusiness'),
                  onPress: () => callPhone(phone),
                }}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
