import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing, radius, CONTROL_HEIGHT } from '@/theme/tokens';
import { AppText } from './AppText';

export interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  /** Shown at the end of the hint line, for example "12/200". */
  counter?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  counter,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="label" weight="medium" color="secondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error || hint || counter ? (
        <View style={styles.messages}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'red' : 'muted'}
            style={styles.message}
          >
            {error ?? hint}
          </AppText>
          {counter ? (
            <AppText
              variant="caption"
              color={error ? 'red' : 'muted'}
              isNumeric
            >
              {counter}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyleHook(({ palette }) => ({
  field: { gap: 6 },
  messages: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surface,
  },
  boxFocused: {
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.accent}`,
  },
  boxInvalid: { borderColor: palette.tones.red.strong, boxShadow: 'none' },
}));
