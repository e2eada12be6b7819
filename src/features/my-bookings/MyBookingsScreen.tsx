import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import { AlertsSection } from '@/features/alerts/AlertsSection';
import { useNow } from '@/hooks/use-now';
import {
  listAlertsQueryKey,
  listBookingsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/services/api/pagination';
import { BookingCard } from './BookingCard';
import { BookingSheet } from './BookingSheet';

/** Below more bookings than this, the alerts would be out of sight, so they come first. */
const MAX_BOOKINGS_ABOVE_ALERTS = 4;

export function MyBookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const queryClient = useQueryClient();
  const params = useLocalSearchParams<{
    period?: string;
    bookingId?: string;
  }>();
  const period = params.period === 'past' ? 'past' : 'upcoming';

  const upcomingQuery = useInfiniteQuery({
    ...listBookingsInfiniteOptions({ query: { period: 'upcoming' } }),
    ...cursorPagination,
  });
  const pastQuery = useInfiniteQuery({
    ...listBookingsInfiniteOptions({ query: { period: 'past' } }),
    ...cursorPagination,
    enabled: period === 'past',
  });
  const query = period === 'past' ? pastQuery : upcomingQuery;
  const bookings = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const upcomingCount =
    upcomingQuery.data?.pages.flatMap(({ items }) => items).length ?? 0;
  const upcomingLabel =
    upcomingCount === 0
      ? t('myBookings.upcoming.tab')
      : `${t('myBookings.upcoming.tab')} (${upcomingCount}${upcomingQuery.hasNextPage ? '+' : ''})`;
  const alerts = period === 'upcoming' ? <AlertsSection /> : undefined;
  const areAlertsFirst = upcomingCount > MAX_BOOKINGS_ABOVE_ALERTS;
  const refetchWithAlerts = (): Promise<unknown> =>
    Promise.all([
      query.refetch(),
      queryClient.refetchQueries({ queryKey: listAlertsQueryKey() }),
    ]);

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.bookings')}>
        <SegmentedControl
          options={[
            { value: 'upcoming', label: upcomingLabel },
            { value: 'past', label: t('myBookings.past.tab') },
          ]}
          value={period}
          onChange={(value) => router.setParams({ period: value })}
        />
      </TabHeader>
      <PagedList
        key={period}
        query={{ ...query, refetch: refetchWithAlerts }}
        extraData={nowMs}
        renderItem={({ item }) => (
          <BookingCard
            booking={item}
            nowMs={nowMs}
            onOpen={() => router.setParams({ bookingId: item.id })}
          />
        )}
        header={areAlertsFirst ? alerts : undefined}
        footer={areAlertsFirst ? undefined : alerts}
        empty={
          <EmptyState
            icon={period === 'past' ? History : CalendarCheck}
            title={t(`myBookings.${period}.emptyTitle`)}
            hint={t(`myBookings.${period}.emptyHint`)}
            action={{
              label: t('myBookings.discover'),
              onPress: () => router.navigate('/'),
            }}
          />
        }
      />
      {params.bookingId ? (
        <BookingSheet
          bookingId={params.bookingId}
          listedBooking={bookings.find(({ id }) => id === params.bookingId)}
          nowMs={nowMs}
          onClose={() => router.setParams({ bookingId: undefined })}
        />
      ) : null}
    </Screen>
  );
}
