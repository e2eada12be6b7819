import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/theme/theme';
import { spacing, fontFamily } from '@/theme/tokens';

const TAB_BAR_HEIGHT = 60;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.accent,
    tabBarInactiveTintColor: palette.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontFamily: fontFamily.medium,
      fontWeight: 'normal',
      fontSize: 11,
      lineHeight: 16,
      marginHorizontal: -5,
      maxWidth: 96,
    },
    tabBarBadgeStyle: {
      fontFamily: fontFamily.semibold,
      fontWeight: 'normal',
      fontSize: 11,
      color: palette.onAccent,
      backgroundColor: palette.tones.red.foreground,
    },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingTop: spacing.xxs,
    },
  };
}

export function createTabOptions(
  title: string,
  Icon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
  };
}
