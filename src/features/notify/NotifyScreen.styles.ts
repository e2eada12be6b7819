import { createStyleHook } from '@/theme/create-style-hook';
import { brandColors } from '@/theme/palette';
import { radius, spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(({ palette }) => ({
  fill: { flex: 1 },
  skeleton: { gap: spacing.xl },
  preview: { gap: 6 },
  wallpaper: { padding: spacing.lg, borderRadius: radius.card },
  notification: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
    boxShadow: palette.floatingShadow,
  },
  notificationHeader: { marginBottom: spacing.xs },
  appIcon: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: brandColors.primary,
  },
}));
