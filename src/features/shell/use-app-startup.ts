import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { restoreSession } from '@/services/session/session-storage';
import { useSessionStore } from '@/services/session/session-store';
import { fontAssets } from '@/theme/fonts';

/** Loads the fonts and the session, then hides the splash screen. Returns true from then on. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  // Text falls back to the system font when the app's fonts fail to load.
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored;

  useEffect(() => {
    void restoreSession();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
