import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';

export function SlotGridSkeleton(): ReactNode {
  return (
    <View style={styles.rows}>
      <Skeleton width={96} height={16} />
      {Array.from({ length: 4 }, (_row, rowIndex) => (
        <Row key={rowIndex} gap="sm">
          {Array.from({ length: 4 }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <Skeleton height={MIN_TOUCH_SIZE} borderRadius={radius.control} />
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  cell: { flex: 1 },
});
