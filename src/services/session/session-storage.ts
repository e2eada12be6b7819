import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n } from '@/i18n';
import { useSessionStore, type Session } from './session-store';

const SESSION_KEY = 'session';
const LOCALE_KEY = 'locale';

async function loadStoredState(): Promise<void> {
  const [storedSession, storedLocale] = await Promise.all([
    AsyncStorage.getItem(SESSION_KEY),
    AsyncStorage.getItem(LOCALE_KEY),
  ]);
  if (storedLocale) await i18n.changeLanguage(storedLocale);
  if (storedSession)
    useSessionStore.setState(JSON.parse(storedSession) as Session);
}

/**
 * Loads the stored session and language, then stores each later change. The
 * app starts signed out when the stored session is unreadable.
 */
export async function restoreSession(): Promise<void> {
  // Android remounts the app in the same runtime when it recreates the Activity.
  if (useSessionStore.getState().isRestored) return;
  try {
    await loadStoredState();
  } catch (error) {
    console.warn('Failed to restore the stored session', error);
  }
  useSessionStore.setState({ isRestored: true });

  i18n.on('languageChanged', (locale) =>
    AsyncStorage.setItem(LOCALE_KEY, locale),
  );
  useSessionStore.subscribe(
    ({ token, user, side, panelBusinessId, pushChoice }) => {
      const session: Session = {
        token,
        user,
        side,
        panelBusinessId,
        pushChoice,
      };
      void AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
    },
  );
}
