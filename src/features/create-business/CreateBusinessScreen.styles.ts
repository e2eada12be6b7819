import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  step: { flex: 1 },
  introduction: { gap: spacing.xs, marginVertical: spacing.xs },
}));
