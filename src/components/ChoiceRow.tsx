import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';
import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface ChoiceRowProps extends Omit<ListRowProps, 'role'> {
  isChecked: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio' | 'switch';
}

/** A row that is itself a checkbox, a radio button or a switch. */
export function ChoiceRow({
  isChecked,
  onPress,
  role = 'checkbox',
  trailing,
  ...props
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  return (
    <ListRow
      {...props}
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      trailing={
        <>
          {trailing}
          {role === 'switch' ? (
            <SwitchIndicator isOn={isChecked} />
          ) : (
            <View
              style={[
                styles.box,
                role === 'radio' && styles.circle,
                isChecked && styles.checked,
              ]}
            >
              {isChecked && (
                <Check size={16} strokeWidth={3} color={palette.onAccent} />
              )}
            </View>
          )}
        </>
      }
    />
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: palette.borderStrong,
  },
  circle: { borderRadius: radius.full },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
