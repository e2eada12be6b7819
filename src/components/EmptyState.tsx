import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import type { ThemeToneName } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  tone?: ThemeToneName;
  action?: { label: string; onPress(): void; requiresConnection?: boolean };
}

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText
        role="heading"
        variant="heading"
        isCentered
        style={styles.spaced}
      >
        {title}
      </AppText>
      <AppText variant="bodySmall" color="muted" isCentered>
        {hint}
      </AppText>
      {action && <Button variant="tonal" style={styles.spaced} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  spaced: { marginTop: spacing.sm },
});
