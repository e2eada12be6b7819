import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const CARD_COVER_HEIGHT = 152;

export const useStyles = createStyleHook(() => ({
  groupTitle: { marginBottom: spacing.sm },
  locationNotice: { marginBottom: spacing.md },
  cover: { height: CARD_COVER_HEIGHT },
  favoriteButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  cardBody: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleRow: { alignItems: 'flex-start' },
  name: { flex: 1 },
  detailRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  location: { flexShrink: 1 },
  skeletonList: { gap: spacing.md },
}));
