import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  trailing,
}: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
  title: { flex: 1 },
});
