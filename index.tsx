import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { App } from '@/App';
import { configureApiClient } from '@/services/api/client';
import { nativeDeviceServices } from '@/services/device/native';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('API_URL must be set when the app is built');
}
configureApiClient(apiUrl);

function ProductionApp(): ReactNode {
  return <App deviceServices={nativeDeviceServices} />;
}

registerRootComponent(ProductionApp);
