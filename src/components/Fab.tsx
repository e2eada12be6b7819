import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { spacing, radius } from '@/theme/tokens';
import { Touchable } from './Touchable';

interface FabProps {
  label: string;
  onPress(): void;
}

const FAB_SIZE = 56;

/** The bottom padding that keeps scrolled content clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * spacing.gutter;

/** The floating "+" of a screen. It starts a write, so it is disabled while offline. */
export function Fab({ label, onPress }: FabProps): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label}
        disabled={!isOnline}
        onPress={onPress}
        style={[styles.button, !isOnline && styles.unavailable]}
      >
        <Plus
          size={26}
          color={isOnline ? palette.onAccent : palette.textMuted}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  container: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    borderRadius: radius.full,
    boxShadow: palette.floatingShadow,
  },
  button: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.accent,
  },
  unavailable: { backgroundColor: palette.border },
}));
