import { createStyleHook } from '@/theme/create-style-hook';
import { radius, spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(({ palette }) => ({
  intro: { marginBottom: spacing.xs },
  item: { alignItems: 'flex-start' },
  text: { flex: 1 },
  bullet: {
    width: 6,
    height: 6,
    marginTop: 7,
    borderRadius: radius.full,
    backgroundColor: palette.borderStrong,
  },
}));
