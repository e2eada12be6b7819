import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { View, TextInput, type TextInputProps } from 'react-native';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { spacing, typography, fontFamily } from '@/theme/tokens';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  counter,
  style,
  icon: Icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { palette } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      counter={counter}
      style={style}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.boxFocused,
          Boolean(error) && fieldStyles.boxInvalid,
        ]}
      >
        {Icon && <Icon size={20} color={palette.textMuted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textMuted}
          selectionColor={palette.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  // The box around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamily.regular,
    fontSize: typography.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
