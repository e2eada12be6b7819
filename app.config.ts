import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sıra Sende',
  slug: 'sira-sende',
  scheme: 'sirasende',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: 'app.sirasende' },
  android: { package: 'app.sirasende', allowBackup: false },
  plugins: ['expo-router'],
  extra: {
    apiUrl: process.env.API_URL,
    mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN,
  },
};

export default config;
