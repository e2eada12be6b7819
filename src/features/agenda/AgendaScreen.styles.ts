import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  body: { flex: 1, overflow: 'hidden' },
  emptyDay: { flex: 1, paddingBottom: spacing.xxl * 2 },
}));
