import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { spacing, radius } from '@/theme/tokens';
import { AppText } from './AppText';
import { useToastStore } from './toast-store';

const TOAST_DURATION_MS = 4000;
const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

/** Shows the toast at the top, clear of footers, sheets and the keyboard. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const Icon = ICONS[toast.kind];
  return (
    <Animated.View
      key={toast.message}
      role="status"
      entering={FadeInUp.duration(200)}
      style={[
        styles.toast,
        toast.kind === 'error' && styles.error,
        { top: insets.top + spacing.sm },
      ]}
    >
      <Icon size={20} color={palette.onAccent} />
      <AppText variant="label" color="onAccent" style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: palette.text,
    boxShadow: palette.floatingShadow,
    pointerEvents: 'none',
  },
  error: { backgroundColor: palette.tones.red.foreground },
  message: { flex: 1 },
}));
