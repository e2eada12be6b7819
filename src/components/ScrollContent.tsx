import type { ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { spacing } from '@/theme/tokens';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Room between the focused field and the keyboard, for the field's error and a button. */
export const KEYBOARD_CLEARANCE = 130;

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
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      ref={ref}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={
        Platform.OS === 'android' ? 'on-drag' : 'interactive'
      }
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        contentStyles.padded,
        contentStyles.stacked,
        style,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
