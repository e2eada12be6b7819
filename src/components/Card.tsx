import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing, radius } from '@/theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** No padding or gap, for rows and covers that reach the edge. */
  isFlush?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  onPress,
  isFlush,
  style,
  ...props
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: palette.cardShadow,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
