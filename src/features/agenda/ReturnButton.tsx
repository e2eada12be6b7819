import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { createStyleHook } from '@/theme/create-style-hook';
import { radius, spacing } from '@/theme/tokens';

interface ReturnButtonProps {
  label: string;
  onPress(): void;
}

/** Floats over a grid that shows another period than the current one. */
export function ReturnButton(props: ReturnButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn} style={styles.container}>
      <Button
        {...props}
        variant="tonal"
        icon={Undo2}
        isCompact
        style={styles.button}
      />
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  container: {
    position: 'absolute',
    bottom: spacing.xl,
    alignSelf: 'center',
    borderRadius: radius.full,
    boxShadow: palette.floatingShadow,
  },
  button: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
  },
}));
