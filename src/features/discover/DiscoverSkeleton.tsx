import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { CARD_COVER_HEIGHT, useStyles } from './DiscoverScreen.styles';

export function DiscoverSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.skeletonList}>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} isFlush>
          <Skeleton height={CARD_COVER_HEIGHT} borderRadius={0} />
          <View style={styles.cardBody}>
            <Skeleton height={22} width="55%" />
            <Skeleton height={18} width="35%" />
          </View>
        </Card>
      ))}
    </View>
  );
}
