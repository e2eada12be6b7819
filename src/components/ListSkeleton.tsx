import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { spacing, radius } from '@/theme/tokens';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

export function ListSkeleton({
  rowCount = 5,
}: {
  rowCount?: number;
}): ReactNode {
  return (
    <View style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={44} height={44} borderRadius={radius.control} />
            <View style={styles.lines}>
              <Skeleton width="60%" height={14} />
              <Skeleton width="40%" height={12} />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
