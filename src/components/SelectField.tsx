import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppTheme } from '@/theme/theme';
import { AppText } from './AppText';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends FieldProps {
  /** The chosen value as text; the placeholder shows when it is empty. */
  valueText?: string;
  placeholder?: string;
  icon?: LucideIcon;
  /** Names the control when it has no visible label. */
  'aria-label'?: string;
  onPress(): void;
}

/** A field whose value is picked in a sheet. */
export function SelectField({
  valueText,
  placeholder,
  icon: Icon,
  'aria-label': ariaLabel,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const text = valueText || (placeholder ?? t('common.select'));
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${ariaLabel ?? fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[styles.box, Boolean(fieldProps.error) && styles.boxInvalid]}
      >
        {Icon && <Icon size={20} color={palette.textMuted} />}
        <AppText
          color={valueText ? 'default' : 'muted'}
          style={{ flexGrow: 1, flexShrink: 1 }}
        >
          {text}
        </AppText>
        <ChevronDown size={18} color={palette.textMuted} />
      </Touchable>
    </Field>
  );
}
