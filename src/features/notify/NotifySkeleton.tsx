import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/Skeleton';
import { radius } from '@/theme/tokens';
import { useStyles } from './NotifyScreen.styles';

export function NotifySkeleton(): ReactNode {
  return (
    <View style={useStyles().skeleton}>
      {[86, 52, 112, 140].map((height) => (
        <Skeleton key={height} height={height} borderRadius={radius.control} />
      ))}
    </View>
  );
}
