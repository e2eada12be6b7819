import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { useAppTheme, type ThemeToneName } from '@/theme/theme';
import { spacing, radius } from '@/theme/tokens';
import { AppText, getTextColor } from './AppText';

interface BadgeProps {
  label: string;
  tone?: ThemeToneName;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'accent',
  icon: Icon,
}: BadgeProps): ReactNode {
  const theme = useAppTheme();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: theme.palette.tones[tone].tint },
      ]}
    >
      {Icon && <Icon size={13} color={getTextColor(theme, tone)} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
