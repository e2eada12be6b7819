import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { spacing } from '@/theme/tokens';

interface CatalogCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  price?: string;
  badge?: ReactNode;
  onPress(): void;
}

export function CatalogCard({
  leading,
  title,
  subtitle,
  price,
  badge,
  onPress,
}: CatalogCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row style={styles.row}>
        {leading}
        <View style={styles.text}>
          <Row gap="sm" style={styles.row}>
            <AppText variant="subheading" style={styles.text}>
              {title}
            </AppText>
            {price ? (
              <AppText variant="subheading" isNumeric>
                {price}
              </AppText>
            ) : null}
          </Row>
          <AppText variant="bodySmall" color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
          {badge ? <View style={styles.badge}>{badge}</View> : null}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: spacing.sm },
});
