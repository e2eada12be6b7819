import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

export const MAX_BAR_HEIGHT = 120;
const VALUE_WIDTH = 100;
const BAR_RADIUS = 6;

export const useStyles = createStyleHook(({ palette }) => ({
  value: { width: VALUE_WIDTH, marginLeft: -VALUE_WIDTH / 2 },
  row: { flexDirection: 'row', marginTop: spacing.xs },
  column: { flex: 1, alignItems: 'center' },
  track: {
    justifyContent: 'flex-end',
    width: '70%',
    maxWidth: 40,
    height: MAX_BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
  },
  selectedTrack: { backgroundColor: palette.tones.accent.tint },
  bar: {
    minHeight: 2,
    borderRadius: BAR_RADIUS,
    backgroundColor: palette.tones.accent.strong,
    opacity: 0.4,
  },
  selectedBar: { backgroundColor: palette.accent, opacity: 1 },
  axisLabel: { width: 48, maxWidth: 48 },
}));
