import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, View, TextInput, type TextInputProps } from 'react-native';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import {
  spacing,
  typography,
  fontFamily,
  MAX_FONT_SCALE,
} from '@/theme/tokens';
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
          accessibilityHint={error ?? hint}
          // Android draws the highlight in this exact color; iOS lightens it.
          selectionColor={
            Platform.OS === 'android'
              ? palette.tones.accent.soft
              : palette.accent
          }
          cursorColor={palette.accent}
          selectionHandleColor={palette.accent}
          // The default blurs first, which drops the keyboard between two fields.
          submitBehavior={
            inputProps.enterKeyHint === 'next' ? 'submit' : undefined
          }
          maxFontSizeMultiplier={MAX_FONT_SCALE}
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
