import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { CONTROL_HEIGHT, radius, spacing } from '@/theme/tokens';
import { WEEKDAYS } from '@/utils/dates';

export function WeeklyHoursSkeleton(): ReactNode {
  return (
    <View style={{ gap: spacing.md }}>
      {WEEKDAYS.map((day) => (
        <Card key={day}>
          <Skeleton width="45%" height={20} />
          <Skeleton height={CONTROL_HEIGHT} borderRadius={radius.control} />
        </Card>
      ))}
    </View>
  );
}
