import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { brandColors } from '@/theme/palette';

interface BusinessCoverProps {
  business: { id: string; type: 'barber' | 'pitch'; photoUrl: string | null };
  style: StyleProp<ViewStyle>;
}

export function BusinessCover({ style }: BusinessCoverProps): ReactNode {
  return <LinearGradient colors={brandColors.gradient} style={style} />;
}
