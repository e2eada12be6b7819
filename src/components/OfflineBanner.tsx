import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { tint, foreground } = useAppTheme().palette.tones.amber;
  if (useIsOnline()) return null;
  return (
    <Row
      role="alert"
      gap="sm"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <WifiOff size={16} color={foreground} />
      <AppText variant="caption" color="amber" style={styles.text}>
        {t('common.states.offlineBanner')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
