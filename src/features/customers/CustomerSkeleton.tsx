import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListSkeleton } from '@/components/ListSkeleton';
import { Row } from '@/components/Row';
import { contentStyles } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { CONTROL_HEIGHT, radius } from '@/theme/tokens';
import { useStyles } from './CustomerScreen.styles';

export function CustomerSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[contentStyles.padded, styles.summary]}>
      <Row gap="lg">
        <Skeleton width={64} height={64} borderRadius={radius.full} />
        <Skeleton width="55%" height={24} />
      </Row>
      <Skeleton height={CONTROL_HEIGHT} borderRadius={radius.control} />
      <Skeleton height={74} borderRadius={radius.card} />
      <ListSkeleton rowCount={3} />
    </View>
  );
}
