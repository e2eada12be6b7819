import { createContext, use } from 'react';
import type { CalendarService } from './calendar';
import type { FileSharingService } from './file-sharing';
import type { MapViewComponent } from './map';
import type { PushService } from './push';

export interface CacheStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The capabilities that need native code. The entry point hands them to `App`. */
export interface DeviceServices {
  cacheStorage: CacheStorage;
  calendar: CalendarService;
  fileSharing: FileSharingService;
  MapView: MapViewComponent;
  push: PushService;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (!deviceServices) throw new Error('DeviceServicesContext has no provider');
  return deviceServices;
}
