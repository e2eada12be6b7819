import { createStyleHook } from '@/theme/create-style-hook';
import { brandColors } from '@/theme/palette';
import { spacing, radius, MIN_TOUCH_SIZE } from '@/theme/tokens';

export const useStyles = createStyleHook(({ palette }) => ({
  fill: { flex: 1 },
  hero: {
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl + radius.sheet,
  },
  heroText: { color: brandColors.onGradient },
  logo: {
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: brandColors.onGradient,
  },
  languageButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: brandColors.overlay,
  },
  cover: {
    flex: 1,
    height: 120,
    overflow: 'hidden',
    borderRadius: radius.card,
    boxShadow: palette.floatingShadow,
  },
  leftCover: { transform: [{ rotate: '-3deg' }] },
  rightCover: { transform: [{ rotate: '3deg' }] },
  form: {
    gap: spacing.lg,
    marginTop: -radius.sheet,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  titles: { gap: spacing.xs },
  phoneRow: { flexDirection: 'row', gap: spacing.sm },
  privacyLink: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
}));
