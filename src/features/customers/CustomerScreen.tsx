import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PagedList } from '@/components/PagedList';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { usePanel } from '@/features/panel/panel-context';
import {
  getCustomerOptions,
  listCustomerBookingsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/services/api/pagination';
import { CustomerSkeleton } from './CustomerSkeleton';
import { CustomerSummary } from './CustomerSummary';
import { EditCustomerSheet } from './EditCustomerSheet';
import { HistoryCard } from './HistoryCard';

export function CustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const path = { businessId: usePanel().businessId, customerId };
  const customerQuery = useQuery(getCustomerOptions({ path }));
  const history = useInfiniteQuery({
    ...listCustomerBookingsInfiniteOptions({ path }),
    ...cursorPagination,
  });
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = (): void => setIsEditing(true);
  const refetchAll = (): Promise<unknown> =>
    Promise.all([customerQuery.refetch(), history.refetch()]);

  return (
    <Screen>
      <StackHeader
        title={t('customers.title')}
        trailing={
          customerQuery.data && (
            <IconButton
              icon={Pencil}
              label={t('common.edit')}
              requiresConnection
              onPress={openEditor}
            />
          )
        }
      />
      <QueryContent
        query={{ ...customerQuery, refetch: refetchAll }}
        skeleton={<CustomerSkeleton />}
      >
        {(customer) => (
          <>
            <PagedList
              query={{ ...history, refetch: refetchAll }}
              header={
                <CustomerSummary customer={customer} onEdit={openEditor} />
              }
              renderItem={({ item }) => <HistoryCard booking={item} />}
              skeleton={<ListSkeleton rowCount={3} />}
              empty={
                <EmptyState
                  icon={CalendarDays}
                  tone="neutral"
                  title={t('customers.historyEmptyTitle')}
                  hint={t('customers.historyEmptyHint')}
                />
              }
            />
            {isEditing && (
              <EditCustomerSheet
                customer={customer}
                onClose={() => setIsEditing(false)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
