import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme/tokens';
import { TIME_AXIS_WIDTH } from './TimeAxis';

const BLOCK_HEIGHTS = [96, 48, 72, 48, 120, 48, 96];
const BLOCK_COUNT = 4;

export function TimelineSkeleton({
  columnCount,
}: {
  columnCount: number;
}): ReactNode {
  return (
    <View style={styles.columns}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          <Skeleton height={24} />
          {[...BLOCK_HEIGHTS, ...BLOCK_HEIGHTS]
            .slice(columnIndex, columnIndex + BLOCK_COUNT)
            .map((height, blockIndex) => (
              <Skeleton key={blockIndex} height={height} />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: TIME_AXIS_WIDTH,
  },
  column: { flex: 1, gap: spacing.xl },
});
