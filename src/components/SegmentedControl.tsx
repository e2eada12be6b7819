import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing, radius, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'default' : 'muted'}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ palette, dark }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radius.control + spacing.xxs,
    backgroundColor: palette.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  selected: {
    backgroundColor: dark ? palette.borderStrong : palette.surface,
    boxShadow: palette.cardShadow,
  },
}));
