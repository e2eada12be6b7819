import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { configureApiClient } from '@/services/api/client';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { getDevApiUrl } from './api-url';
import { browserDeviceServices } from './browser-device-services';
import { SmsCodeBanner } from './SmsCodeBanner';

configureApiClient(getDevApiUrl());

async function loadDeviceServices(): Promise<DeviceServices> {
  // A static import, or one outside this condition, would pull Mapbox into the browser bundle.
  return Platform.OS === 'web'
    ? browserDeviceServices
    : (await import('./native-device-services')).nativeDeviceServices;
}

const deviceServicesPromise = loadDeviceServices();

function LoadedApp(): ReactNode {
  return <App deviceServices={use(deviceServicesPromise)} />;
}

function DevApp(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
      <SmsCodeBanner />
    </Suspense>
  );
}

registerRootComponent(DevApp);
