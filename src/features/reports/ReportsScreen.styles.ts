import { createStyleHook } from '@/theme/create-style-hook';
import { radius, spacing } from '@/theme/tokens';

export const useStyles = createStyleHook(({ palette }) => ({
  fill: { flex: 1 },
  stack: { gap: spacing.md },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // A card grows with its figure, and the row wraps rather than clip a long one.
  statistic: { flexGrow: 1, minWidth: '47%' },
  statisticText: { gap: spacing.xxs },
  cardHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  barDetails: {
    borderRadius: radius.control,
    backgroundColor: palette.surfaceMuted,
  },
  service: { gap: 6 },
  serviceTrack: {
    height: 6,
    borderRadius: radius.full,
    backgroundColor: palette.surfaceMuted,
  },
  serviceBar: {
    height: '100%',
    borderRadius: radius.full,
    backgroundColor: palette.tones.accent.strong,
  },
}));
