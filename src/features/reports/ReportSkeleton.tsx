import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { useStyles } from './ReportsScreen.styles';

export function ReportSkeleton(): ReactNode {
  const styles = useStyles();
  const statistic = (
    <Card style={styles.fill}>
      <Skeleton width="40%" height={12} />
      <Skeleton width="80%" height={24} />
      <Skeleton width="55%" height={8} />
    </Card>
  );
  return (
    <View style={styles.stack}>
      <View style={styles.statistics}>
        {statistic}
        {statistic}
      </View>
      {[210, 110].map((height) => (
        <Card key={height}>
          <Skeleton width="45%" height={18} />
          <Skeleton height={height} />
        </Card>
      ))}
    </View>
  );
}
