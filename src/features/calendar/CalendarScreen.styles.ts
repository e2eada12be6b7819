import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  body: { flex: 1, overflow: 'hidden' },
  titleRow: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
