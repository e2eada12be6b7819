import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import type { BusinessType } from '@/services/api/generated';
import { listBusinessesInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/services/api/pagination';
import { DiscoverCard } from './DiscoverCard';
import { DiscoverEmptyState } from './DiscoverEmptyState';
import { useStyles } from './DiscoverScreen.styles';
import { DiscoverSkeleton } from './DiscoverSkeleton';
import { LocationNotice } from './LocationNotice';
import { TypeFilter } from './TypeFilter';
import { useNearMe } from './use-near-me';

export function DiscoverScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState<BusinessType>();
  const nearMe = useNearMe();
  const search = useDebouncedValue(searchText.trim()) || undefined;

  const filters = { type, search, ...nearMe.origin };
  const query = useInfiniteQuery({
    ...listBusinessesInfiniteOptions({ query: filters }),
    ...cursorPagination,
    // Offline, the previous list would stay under filters that it does not match.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  // The server lists favorites first.
  const businesses = query.data?.pages.flatMap((page) => page.items) ?? [];
  const favoriteCount = businesses.filter(
    ({ isFavorite }) => isFavorite,
  ).length;

  const clearFilters = (): void => {
    setSearchText('');
    setType(undefined);
  };

  return (
    <Screen isTab>
      <TabHeader
        title={t('common.tabs.discover')}
        trailing={
          <Chip
            role="checkbox"
            icon={Navigation}
            label={t('discover.nearMe')}
            isSelected={nearMe.origin !== null}
            onPress={nearMe.toggle}
          />
        }
      >
        <SearchField
          placeholder={t('discover.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <TypeFilter type={type} onChange={setType} />
      </TabHeader>
      <PagedList
        // A change of filters or location status restarts the list at its top.
        key={JSON.stringify([filters, nearMe.status])}
        query={query}
        extraData={favoriteCount}
        header={<LocationNotice nearMe={nearMe} />}
        skeleton={<DiscoverSkeleton />}
        empty={
          <DiscoverEmptyState
            search={search}
            type={type}
            onClearFilters={clearFilters}
          />
        }
        renderItem={({ item, index }) => (
          <>
            {favoriteCount > 0 && (index === 0 || index === favoriteCount) && (
              <AppText
                role="heading"
                variant="label"
                color="muted"
                style={styles.groupTitle}
              >
                {t(
                  item.isFavorite
                    ? 'discover.favorites'
                    : 'discover.otherBusinesses',
                )}
              </AppText>
            )}
            <DiscoverCard business={item} />
          </>
        )}
      />
    </Screen>
  );
}
