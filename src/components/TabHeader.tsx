import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { spacing, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** Fixed controls below the title, such as a search field. */
  children?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({
  title,
  trailing,
  children,
}: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Row gap="xs" style={styles.titleRow}>
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
