import { LinearGradient } from 'expo-linear-gradient';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { usePanel } from '@/features/panel/panel-context';
import { brandColors } from '@/theme/palette';
import { useStyles } from './NotifyScreen.styles';

interface NotificationPreviewProps {
  label: string;
  title: string;
  body: string;
  timeText: string;
}

/** A broadcast drawn as the system notification on a customer's lock screen. */
export function NotificationPreview({
  label,
  title,
  body,
  timeText,
}: NotificationPreviewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { businessName } = usePanel();
  return (
    <View role="group" aria-label={label} style={styles.preview}>
      <AppText variant="label" weight="medium" color="secondary">
        {label}
      </AppText>
      <LinearGradient colors={brandColors.gradient} style={styles.wallpaper}>
        <View style={styles.notification}>
          <Row gap="sm" style={styles.notificationHeader}>
            <View style={styles.appIcon}>
              <BellRing size={13} color={brandColors.onGradient} />
            </View>
            <AppText variant="caption" color="muted" style={styles.fill}>
              {t('common.appName')}
            </AppText>
            <AppText variant="caption" weight="regular" color="muted">
              {timeText}
            </AppText>
          </Row>
          <AppText variant="label">{`${businessName}: ${title}`}</AppText>
          <AppText variant="bodySmall" color="secondary">
            {body}
          </AppText>
        </View>
      </LinearGradient>
    </View>
  );
}
