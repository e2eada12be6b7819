import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useAppStartup } from '@/features/shell/use-app-startup';
import '@/i18n';
import {
  DeviceServicesContext,
  type DeviceServices,
} from '@/services/device/DeviceServices';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({
  deviceServices,
}: {
  deviceServices: DeviceServices;
}): ReactNode {
  const isReady = useAppStartup();
  if (!isReady) return null;
  return (
    <DeviceServicesContext value={deviceServices}>
      <ExpoRoot context={routeContext} />
    </DeviceServicesContext>
  );
}
