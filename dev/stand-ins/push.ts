import type { PushService } from '@/services/device/push';

export const browserPush: PushService = {
  getPermission: async () => 'undetermined',
};
