import * as Location from 'expo-location';
import { useState } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `unavailable` means permitted but without a position: location services are off, or the request timed out. */
export type LocationStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

interface DeviceLocation {
  status: LocationStatus;
  /** Asks for permission if needed. Resolves to null on failure, with the reason in `status`. */
  requestLocation(): Promise<Coordinates | null>;
}

const POSITION_TIMEOUT_MS = 15_000;

// getCurrentPositionAsync has no timeout option.
function getCoordinates(accuracy: Location.Accuracy): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy })
      .then(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
      )
      .finally(() => clearTimeout(timer));
  });
}

export function useDeviceLocation(
  accuracy = Location.Accuracy.High,
): DeviceLocation {
  const [status, setStatus] = useState<LocationStatus>('idle');

  const requestLocation = async (): Promise<Coordinates | null> => {
    setStatus('locating');
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      const coordinates = granted ? await getCoordinates(accuracy) : null;
      setStatus(granted ? 'idle' : 'denied');
      return coordinates;
    } catch {
      setStatus('unavailable');
      return null;
    }
  };

  return { status, requestLocation };
}
