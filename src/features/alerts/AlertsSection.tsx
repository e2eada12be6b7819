import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { SectionHeader } from '@/components/SectionHeader';
import { PushDeniedHint } from '@/features/push/PushDeniedHint';
import { listAlertsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { spacing } from '@/theme/tokens';
import { AlertCard } from './AlertCard';

/** The user's active alerts; renders nothing without any. */
export function AlertsSection(): ReactNode {
  const { t } = useTranslation();
  const { data: alertList } = useQuery(listAlertsOptions());
  if (!alertList?.items.length) return null;

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader
          title={t('booking.alerts.title')}
          trailing={
            <AppText variant="bodySmall" color="muted" isNumeric>
              {`${alertList.items.length}/${alertList.maxAlertCount}`}
            </AppText>
          }
        />
        <AppText variant="bodySmall" color="muted">
          {t('booking.alerts.hint')}
        </AppText>
      </View>
      {alertList.items.map((alert) => (
        <Animated.View key={alert.id} layout={LinearTransition}>
          <AlertCard alert={alert} />
        </Animated.View>
      ))}
      <PushDeniedHint />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.lg },
});
