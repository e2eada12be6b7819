import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  identity: { flex: 1, gap: spacing.xxs },
  version: { marginTop: spacing.sm },
}));
