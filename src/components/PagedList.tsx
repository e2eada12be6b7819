import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactNode, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { spacing } from '@/theme/tokens';
import { QueryContent, type QueryState } from './QueryContent';
import { contentStyles } from './ScrollContent';

interface PagedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'extraData'
> {
  query: PagedQuery<Item>;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactElement;
  footer?: ReactNode;
}

/** A virtualised list over an infinite query, with all its states and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  skeleton,
  header,
  footer,
  ...props
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items),
    [query.data],
  );
  return (
    <FlashList
      {...props}
      data={items}
      keyExtractor={(item) => item.id}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage)
          void query.fetchNextPage();
      }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => empty}
        </QueryContent>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              style={styles.spinner}
            />
          )}
          {footer}
        </>
      }
    />
  );
}

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  // Growing centers the empty and error states.
  content: { ...contentStyles.padded, flexGrow: 1 },
  separator: { height: spacing.md },
  spinner: { marginTop: spacing.lg },
});
