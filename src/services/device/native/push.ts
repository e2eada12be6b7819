import { getPermissionsAsync } from 'expo-notifications';
import type { PushService } from '../push';

export const nativePush: PushService = {
  async getPermission() {
    return (await getPermissionsAsync()).status;
  },
};
