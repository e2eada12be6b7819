import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ThemeToneName } from '@/theme/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface IconPointProps {
  icon: LucideIcon;
  text: string;
  tone?: ThemeToneName;
}

/** One item in a list of benefits or consequences. */
export function IconPoint({
  icon,
  text,
  tone = 'neutral',
}: IconPointProps): ReactNode {
  return (
    <Row>
      <IconTile icon={icon} tone={tone} size={32} />
      <AppText variant="bodySmall" color="secondary" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
