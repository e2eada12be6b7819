import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EditorActions } from '@/components/EditorActions';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { usePanel } from '@/features/panel/panel-context';
import { createSuccessOptions } from '@/features/panel/success-options';
import {
  reorderResourcesMutation,
  reorderServicesMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { spacing } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

export type CatalogListName = 'services' | 'resources';

interface ReorderSheetProps {
  listName: CatalogListName;
  items: { id: string; name: string }[];
  hint: string;
  onClose(): void;
}

export function ReorderSheet({
  listName,
  items,
  hint,
  onClose,
}: ReorderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const [orderedItems, setOrderedItems] = useState(items);
  const options = createSuccessOptions('common.saved', onClose);
  const reorder = {
    services: useMutation({ ...reorderServicesMutation(), ...options }),
    resources: useMutation({ ...reorderResourcesMutation(), ...options }),
  }[listName];
  const ids = orderedItems.map(({ id }) => id);

  const moveItem = (fromIndex: number, toIndex: number): void => {
    const reordered = [...orderedItems];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    playSelectionHaptic();
    setOrderedItems(reordered);
  };

  return (
    <Sheet
      title={t('catalog.reorder.title')}
      hasUnsavedChanges={items.some(({ id }, index) => id !== ids[index])}
      onClose={onClose}
      footer={
        <EditorActions
          onSave={() => reorder.mutate({ path, body: { ids } })}
          isSaving={reorder.isPending}
        />
      }
    >
      <AppText variant="bodySmall" color="muted">
        {hint}
      </AppText>
      {orderedItems.map(({ id, name }, index) => (
        <Animated.View key={id} layout={LinearTransition}>
          <Card isFlush>
            <ListRow
              leading={
                <AppText variant="label" color="muted" isNumeric>
                  {index + 1}
                </AppText>
              }
              title={name}
              trailing={
                <Row gap="xxs">
                  <IconButton
                    icon={ArrowUp}
                    color="accent"
                    label={t('catalog.reorder.moveUp', { name })}
                    isDisabled={index === 0}
                    onPress={() => moveItem(index, index - 1)}
                  />
                  <IconButton
                    icon={ArrowDown}
                    color="accent"
                    label={t('catalog.reorder.moveDown', { name })}
                    isDisabled={index === ids.length - 1}
                    onPress={() => moveItem(index, index + 1)}
                  />
                </Row>
              }
              style={styles.row}
            />
          </Card>
        </Animated.View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
