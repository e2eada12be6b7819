import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  const port: string = Constants.expoConfig?.extra?.apiPort;
  if (Platform.OS === 'web') {
    // Each browser test runs its own server and stores that address here.
    return (
      localStorage.getItem('devApiUrl') ?? `http://${location.hostname}:${port}`
    );
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${port}`;
}
