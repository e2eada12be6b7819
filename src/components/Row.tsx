import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { spacing } from '@/theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Lays its children out side by side, centered vertically. */
export function Row({ gap = 'md', style, ...props }: RowProps): ReactNode {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: spacing[gap] },
        style,
      ]}
      {...props}
    />
  );
}
