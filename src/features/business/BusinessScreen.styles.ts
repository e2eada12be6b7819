import { StyleSheet } from 'react-native';
import { createStyleHook } from '@/theme/create-style-hook';
import { radius, spacing } from '@/theme/tokens';

/** Excludes the top safe-area inset. */
export const COVER_HEIGHT = 212;

export const useStyles = createStyleHook(({ palette }) => ({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  body: {
    gap: spacing.lg,
    marginTop: -radius.sheet,
    padding: spacing.gutter,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '45%' },
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  toolbarBackground: {
    ...StyleSheet.absoluteFillObject,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
