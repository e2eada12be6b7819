import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '@/theme/theme';

export interface TouchableProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'accessibilityHint'
  | 'onLayout'
  | 'testID'
> {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, and feedback while pressed. */
export function Touchable({
  children,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={palette.ripple}
      underlayColor={palette.ripple}
      onPress={() => onPress()}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
