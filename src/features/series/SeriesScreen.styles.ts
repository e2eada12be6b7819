import { FAB_CLEARANCE } from '@/components/Fab';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  list: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: FAB_CLEARANCE,
  },
  item: { gap: spacing.sm, paddingBottom: spacing.md },
}));
