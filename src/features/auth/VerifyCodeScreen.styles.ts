import { createStyleHook } from '@/theme/create-style-hook';
import { spacing, radius, typography, CONTROL_HEIGHT } from '@/theme/tokens';

export const useStyles = createStyleHook(({ palette }) => ({
  digits: { gap: spacing.sm, marginTop: spacing.md },
  digit: {
    flex: 1,
    width: 'auto',
    height: 60,
    borderRadius: radius.control,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surface,
  },
  focusedDigit: { borderWidth: 2 },
  invalidDigit: { borderColor: palette.tones.red.strong },
  digitText: { ...typography.title, color: palette.text },
  status: { minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
}));
