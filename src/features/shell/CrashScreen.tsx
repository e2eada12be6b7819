import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { openCustomerSide } from '@/features/panel/panel-navigation';
import { eraseQueryCache } from '@/services/api/query-persistence';
import { useDeviceServices } from '@/services/device/DeviceServices';
import { AppThemeProvider } from '@/theme/AppThemeProvider';

/** Replaces the root layout after a render error, so it brings its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { cacheStorage } = useDeviceServices();

  // A cached reply that caused the error would cause it again.
  async function restartApp(): Promise<void> {
    await eraseQueryCache(cacheStorage);
    await retry();
    openCustomerSide();
  }

  return (
    <KeyboardProvider>
      <AppThemeProvider side="customer">
        <Screen>
          <ScrollContent>
            <EmptyState
              icon={TriangleAlert}
              tone="red"
              title={t('common.states.crashTitle')}
              hint={t('common.states.crashHint')}
              action={{
                label: t('common.states.goHome'),
                onPress: restartApp,
              }}
            />
          </ScrollContent>
        </Screen>
      </AppThemeProvider>
    </KeyboardProvider>
  );
}
