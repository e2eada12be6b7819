import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme, type ThemeToneName } from '@/theme/theme';
import { spacing, radius, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { joinDetails } from '@/utils/join-details';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CalloutProps {
  message: string;
  title?: string;
  tone?: ThemeToneName;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** An inline hint, warning or error. */
export function Callout({
  message,
  title,
  tone = 'accent',
  icon: Icon = Info,
  action,
}: CalloutProps): ReactNode {
  const { tint, foreground } = useAppTheme().palette.tones[tone];
  const isWarning = tone === 'red' || tone === 'amber';
  useAnnouncement(isWarning ? joinDetails(title, message) : undefined);
  return (
    <View role="alert" style={[styles.callout, { backgroundColor: tint }]}>
      <Icon size={20} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="bodySmall" color="secondary">
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
  },
});
