import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  content: { paddingTop: spacing.xxl },
  field: { marginTop: spacing.md },
}));
