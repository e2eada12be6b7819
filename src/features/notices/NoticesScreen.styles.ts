import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  hint: { marginBottom: spacing.md },
  dayHeading: { marginVertical: spacing.sm },
}));
