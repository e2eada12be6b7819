import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  children: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** The content draws under the status bar and applies the top inset itself. */
  isEdgeToEdge?: boolean;
  background?: 'background' | 'surface';
}

/** The frame of every screen: safe areas, the footer and the offline banner. */
export function Screen({
  children,
  footer,
  isTab,
  isEdgeToEdge,
  background = 'background',
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View style={[styles.fill, styles[background]]}>
      <View
        style={[styles.fill, { paddingTop: isEdgeToEdge ? 0 : insets.top }]}
      >
        {children}
      </View>
      <KeyboardStickyView
        enabled={Boolean(footer)}
        offset={{ opened: bottomInset }}
      >
        <OfflineBanner />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
        <View
          style={[{ height: bottomInset }, Boolean(footer) && styles.surface]}
        />
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  fill: { flex: 1 },
  background: { backgroundColor: palette.background },
  surface: { backgroundColor: palette.surface },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
