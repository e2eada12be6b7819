import type { PushPermission, PushService } from '@/services/device/push';

// The state lives in localStorage, where a test or the browser console can set it.
const PERMISSION_KEY = 'devPushPermission';
/** The answer to the next system prompt; "granted" when unset. */
const PROMPT_ANSWER_KEY = 'devPushPromptAnswer';
/** The JSON data of a tapped push. It is read at launch, and on a window event of the same name. */
const TAP_KEY = 'devPushTap';

function readPermission(key: string): PushPermission | null {
  return localStorage.getItem(key) as PushPermission | null;
}

export const browserPush: PushService = {
  async getPermission() {
    return readPermission(PERMISSION_KEY) ?? 'undetermined';
  },

  async requestPermission() {
    const permission = readPermission(PROMPT_ANSWER_KEY) ?? 'granted';
    localStorage.setItem(PERMISSION_KEY, permission);
    return permission;
  },

  getToken: async () => ({ token: 'browser-preview', platform: 'android' }),

  subscribeToToken: () => () => {},

  hasPendingTap: () => localStorage.getItem(TAP_KEY) !== null,

  subscribeToTaps(listener) {
    function reportTap(): void {
      const json = localStorage.getItem(TAP_KEY);
      if (!json) return;
      localStorage.removeItem(TAP_KEY);
      listener(JSON.parse(json));
    }
    reportTap();
    window.addEventListener(TAP_KEY, reportTap);
    return () => window.removeEventListener(TAP_KEY, reportTap);
  },
};
