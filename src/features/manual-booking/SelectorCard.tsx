import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { joinDetails } from '@/utils/join-details';

interface SelectorCardProps {
  icon: LucideIcon;
  label: string;
  value: string;
  /** Shown after the label. */
  detail?: string;
  onPress(): void;
}

export function SelectorCard({
  icon,
  label,
  value,
  detail,
  onPress,
}: SelectorCardProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Card
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row>
        <IconTile icon={icon} />
        <View style={styles.text}>
          <AppText variant="caption" color="muted">
            {joinDetails(label, detail)}
          </AppText>
          <AppText variant="subheading" weight="medium">
            {value}
          </AppText>
        </View>
        <ChevronRight size={20} color={palette.textMuted} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  text: { flex: 1 },
});
