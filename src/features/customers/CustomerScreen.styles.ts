import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(() => ({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
  identity: { flex: 1, gap: spacing.xxs },
  actions: { flexWrap: 'wrap', marginTop: spacing.xs },
  action: { flexGrow: 1, minWidth: '35%' },
  statistics: { flexDirection: 'row', flexWrap: 'wrap' },
  statistic: { flexGrow: 1, alignItems: 'center' },
}));
