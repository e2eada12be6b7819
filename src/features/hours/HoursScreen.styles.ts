import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  tabs: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
