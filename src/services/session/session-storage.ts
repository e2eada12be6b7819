import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n } from '@/i18n';
import { useSessionStore, type Session } from './session-store';

const SESSION_KEY = 'session';
const LOCALE_KEY = 'locale';

/** Loads the stored session and language, then stores each later change. */
export async function restoreSession(): Promise<void> {
  const [storedSession, storedLocale] = await Promise.all([
    AsyncStorage.getItem(SESSION_KEY),
    AsyncStorage.getItem(LOCALE_KEY),
  ]);
  if (storedLocale) await i18n.changeLanguage(storedLocale);
  useSessionStore.setState({
    ...(storedSession ? (JSON.parse(storedSession) as Session) : {}),
    isRestored: true,
  });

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
