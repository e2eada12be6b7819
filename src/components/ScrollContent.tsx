import type { ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { spacing } from '@/theme/tokens';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

export const contentStyles = StyleSheet.create({
  padded: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  stacked: { flexGrow: 1, gap: spacing.md },
});

/** The scrolling body of a screen, with gutters and a gap between its children. */
export function ScrollContent({
  children,
  onRefresh,
  style,
  ref,
}: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        contentStyles.padded,
        contentStyles.stacked,
        style,
      ]}
    >
      {children}
    </ScrollView>
  );
}
