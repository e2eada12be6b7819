import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import '@/i18n';
import {
  DeviceServicesContext,
  type DeviceServices,
} from '@/services/device/DeviceServices';
import { useSessionStore } from '@/services/session/session-store';
import { restoreSession } from '@/services/session/session-storage';
import { fontAssets } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({
  deviceServices,
}: {
  deviceServices: DeviceServices;
}): ReactNode {
  const [areFontsLoaded] = useFonts(fontAssets);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = areFontsLoaded && isSessionRestored;

  useEffect(() => {
    void restoreSession();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <DeviceServicesContext value={deviceServices}>
      <ExpoRoot context={routeContext} />
    </DeviceServicesContext>
  );
}
