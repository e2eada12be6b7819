import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, getTextColor, type TextColor } from '@/components/AppText';
import { Row } from '@/components/Row';
import { useAppTheme } from '@/theme/theme';

interface NoteRowProps {
  icon: LucideIcon;
  text: string;
  color?: TextColor;
}

export function NoteRow({
  icon: Icon,
  text,
  color = 'muted',
}: NoteRowProps): ReactNode {
  const theme = useAppTheme();
  return (
    <Row gap="sm">
      <Icon size={18} color={getTextColor(theme, color)} />
      <AppText variant="bodySmall" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
