import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { NoSearchResults } from '@/components/NoSearchResults';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { StackHeader } from '@/components/StackHeader';
import { usePanel } from '@/features/panel/panel-context';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import type { Series } from '@/services/api/generated';
import { listSeriesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatWeekday } from '@/utils/dates';
import { matchesSearch } from '@/utils/text';
import { SeriesCard } from './SeriesCard';
import { useStyles } from './SeriesScreen.styles';
import { SeriesSheet } from './SeriesSheet';

function openNewSeries(): void {
  router.push('/new-series');
}

export function SeriesScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { path, businessName } = usePanel();
  const query = useQuery(listSeriesOptions({ path }));
  const refreshControl = useRefreshControl(query.refetch);
  const [search, setSearch] = useState('');
  const [openSeries, setOpenSeries] = useState<Series | null>(null);
  const allSeries = query.data?.items ?? [];
  const hasSeries = allSeries.length > 0;
  const visibleSeries = allSeries.filter(({ customerName, customerPhone }) =>
    matchesSearch(`${customerName} ${customerPhone ?? ''}`, search),
  );

  return (
    <Screen>
      <StackHeader title={t('series.title')} subtitle={businessName} />
      {hasSeries && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('series.search')}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      {visibleSeries.length > 0 ? (
        <FlashList
          data={visibleSeries}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          renderItem={({ item, index }) => (
            <View style={styles.item}>
              {item.weekday !== visibleSeries[index - 1]?.weekday && (
                <SectionHeader title={formatWeekday(item.weekday)} />
              )}
              <SeriesCard series={item} onPress={() => setOpenSeries(item)} />
            </View>
          )}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <QueryContent query={query}>
            {() =>
              hasSeries ? (
                <NoSearchResults onClear={() => setSearch('')} />
              ) : (
                <EmptyState
                  icon={Repeat}
                  title={t('series.emptyTitle')}
                  hint={t('series.emptyHint')}
                  action={{
                    label: t('series.new'),
                    onPress: openNewSeries,
                    requiresConnection: true,
                  }}
                />
              )
            }
          </QueryContent>
        </ScrollContent>
      )}
      {hasSeries && <Fab label={t('series.new')} onPress={openNewSeries} />}
      {openSeries && (
        <SeriesSheet series={openSeries} onClose={() => setOpenSeries(null)} />
      )}
    </Screen>
  );
}
