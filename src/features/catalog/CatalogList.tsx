import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NoSearchResults } from '@/components/NoSearchResults';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { matchesSearch } from '@/utils/text';
import { ReorderSheet, type CatalogListName } from './ReorderSheet';

interface CatalogListProps<Item> {
  listName: CatalogListName;
  textKey: 'catalog.services' | `catalog.resources.${'barber' | 'pitch'}`;
  emptyIcon: LucideIcon;
  items: Item[];
  renderCard(item: Item): ReactNode;
  onAdd(): void;
}

/** A search field and a reorder button over the cards of one catalog list. */
export function CatalogList<Item extends { id: string; name: string }>({
  listName,
  textKey,
  emptyIcon,
  items,
  renderCard,
  onAdd,
}: CatalogListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isReordering, setIsReordering] = useState(false);
  const matchingItems = items.filter(({ name }) => matchesSearch(name, search));

  if (items.length === 0) {
    return (
      <EmptyState
        icon={emptyIcon}
        title={t(`${textKey}.emptyTitle`)}
        hint={t(`${textKey}.emptyHint`)}
        action={{
          label: t(`${textKey}.add`),
          onPress: onAdd,
          requiresConnection: true,
        }}
      />
    );
  }
  return (
    <>
      <Row gap="sm">
        <View style={styles.search}>
          <SearchField
            placeholder={t(`${textKey}.search`)}
            value={search}
            onChangeText={setSearch}
          />
        </View>
        {items.length > 1 && (
          <IconButton
            icon={ArrowUpDown}
            variant="tonal"
            label={t('catalog.reorder.title')}
            requiresConnection
            onPress={() => setIsReordering(true)}
          />
        )}
      </Row>
      {matchingItems.map((item) => (
        <Animated.View
          key={item.id}
          entering={FadeIn}
          layout={LinearTransition}
        >
          {renderCard(item)}
        </Animated.View>
      ))}
      {matchingItems.length === 0 && (
        <NoSearchResults onClear={() => setSearch('')} />
      )}
      {isReordering && (
        <ReorderSheet
          listName={listName}
          items={items}
          hint={t(`${textKey}.reorderHint`)}
          onClose={() => setIsReordering(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
