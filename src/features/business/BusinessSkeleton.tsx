import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton } from '@/components/Skeleton';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import { COVER_HEIGHT, useStyles } from './BusinessScreen.styles';

export function BusinessSkeleton(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <Skeleton height={insets.top + COVER_HEIGHT} borderRadius={0} />
      <View style={styles.body}>
        <Skeleton height={26} width="60%" />
        <Skeleton height={16} width="45%" />
        <Skeleton height={MIN_TOUCH_SIZE} borderRadius={radius.control} />
        <Skeleton height={66} borderRadius={radius.card} />
        <Skeleton height={22} width="35%" />
        <Skeleton height={52} />
        <Skeleton height={52} />
      </View>
    </>
  );
}
