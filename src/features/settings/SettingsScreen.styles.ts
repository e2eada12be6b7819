import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  skeleton: { gap: spacing.xl },
}));
