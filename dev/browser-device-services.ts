import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { browserCalendar, browserFileSharing } from './stand-ins/downloads';
import { browserPush } from './stand-ins/push';

export const browserDeviceServices: DeviceServices = {
  cacheStorage: AsyncStorage,
  calendar: browserCalendar,
  fileSharing: browserFileSharing,
  // Never loads, so the preview shows the address in place of the map.
  MapView: () => null,
  push: browserPush,
};
