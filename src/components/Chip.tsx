import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { spacing, radius, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';
import { AppText, getTextColor } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: LucideIcon;
  /** `radio` for one of several, `checkbox` for an independent toggle. */
  role?: 'radio' | 'checkbox';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon: Icon,
  role = 'radio',
  'aria-label': ariaLabel,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const theme = useAppTheme();
  const color = isSelected ? 'onAccent' : 'secondary';
  const handlePress = (): void => {
    playSelectionHaptic();
    onPress();
  };
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel ?? label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {Icon && <Icon size={16} color={getTextColor(theme, color)} />}
      <AppText
        variant="label"
        weight="medium"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
