import Storage from 'expo-sqlite/kv-store';
import type { DeviceServices } from '../DeviceServices';
import { nativeCalendar } from './calendar';
import { nativeFileSharing } from './file-sharing';
import { MapboxMap } from './MapboxMap';
import { nativePush } from './push';

export const nativeDeviceServices: DeviceServices = {
  cacheStorage: Storage,
  calendar: nativeCalendar,
  fileSharing: nativeFileSharing,
  MapView: MapboxMap,
  push: nativePush,
};
