import type { NoticeTarget, PushPlatform } from '@/services/api/generated';

/** `undetermined` means that the system prompt can still be shown. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  token: string;
  platform: PushPlatform;
}

export interface PushData {
  noticeId: string;
  target: NoticeTarget;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<PushToken>;
  /** Reports a replaced token. Returns the function that unsubscribes. */
  subscribeToToken(listener: (token: PushToken) => void): () => void;
  /** True while a tap, such as the one that launched the app, awaits a listener. */
  hasPendingTap(): boolean;
  /** Reports each tap once, the pending one included. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
}
