import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { NoSearchResults } from '@/components/NoSearchResults';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { usePanel } from '@/features/panel/panel-context';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import { listCustomersInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/services/api/pagination';
import { CustomerCard } from './CustomerCard';
import { ExportCustomersButton } from './ExportCustomersButton';

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const { path, hasPermission } = usePanel();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const customers = useInfiniteQuery({
    ...listCustomersInfiniteOptions({
      path,
      query: { search: search || undefined },
    }),
    ...cursorPagination,
    // Offline, the previous rows would stay as if they matched the new search.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  const hasNoCustomers =
    !search && customers.data?.pages[0]?.items.length === 0;
  const newBookingAction = {
    label: t('customers.newBooking'),
    requiresConnection: true,
    onPress: () => router.push('/manual-booking'),
  };

  return (
    <Screen isTab>
      <TabHeader
        title={t('common.tabs.customers')}
        trailing={!hasNoCustomers && <ExportCustomersButton />}
      >
        <SearchField
          placeholder={t('customers.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </TabHeader>
      <PagedList
        key={search}
        query={customers}
        renderItem={({ item }) => <CustomerCard customer={item} />}
        empty={
          search ? (
            <NoSearchResults onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon={Users}
              title={t('customers.emptyTitle')}
              hint={t('customers.emptyHint')}
              action={hasPermission('bookings') ? newBookingAction : undefined}
            />
          )
        }
      />
    </Screen>
  );
}
