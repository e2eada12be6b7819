import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n';
import type { PushPlatform } from '@/services/api/generated';
import type { PushData, PushPermission, PushService, PushToken } from '../push';

/** The server names this channel in every FCM message. */
const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a push that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// `status` is not used: Android 13 reports "denied" before the first prompt.
function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toPushToken({ data, type }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: type as PushPlatform };
}

/** Undefined for a notification that the server did not send. */
function getPushData(
  response: Notifications.NotificationResponse | null,
): PushData | undefined {
  const data = response?.notification.request.content.data as
    Partial<PushData> | undefined;
  return data?.noticeId && data.target
    ? { noticeId: data.noticeId, target: data.target }
    : undefined;
}

export const nativePush: PushService = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows no prompt before a channel exists. On iOS this call does nothing.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('notices.push.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    return toPushToken(await Notifications.getDevicePushTokenAsync());
  },

  subscribeToToken(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toPushToken(token)),
    );
    return () => subscription.remove();
  },

  hasPendingTap() {
    return Boolean(getPushData(Notifications.getLastNotificationResponse()));
  },

  subscribeToTaps(listener) {
    function reportTap(
      response: Notifications.NotificationResponse | null,
    ): void {
      const data = getPushData(response);
      if (!data) return;
      Notifications.clearLastNotificationResponse();
      listener(data);
    }
    reportTap(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
