import { Accuracy, getForegroundPermissionsAsync } from 'expo-location';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  useDeviceLocation,
  type Coordinates,
  type LocationStatus,
} from '@/hooks/use-device-location';

export interface NearMe {
  /** Null while the list is sorted by name. */
  origin: Coordinates | null;
  status: LocationStatus;
  toggle(): Promise<void>;
}

/** Three decimals are about 100 m: enough to sort by, and no exact position leaves the phone. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function useNearMe(): NearMe {
  const { status, requestLocation } = useDeviceLocation(Accuracy.Balanced);
  const [origin, setOrigin] = useState<Coordinates | null>(null);

  const toggle = async (): Promise<void> => {
    if (status === 'locating') return;
    const coordinates = origin ? null : await requestLocation();
    setOrigin(coordinates && roundCoordinates(coordinates));
  };

  // Completes a denied request when the user returns from granting it in Settings.
  useEffect(() => {
    if (status !== 'denied') return;
    const subscription = AppState.addEventListener(
      'change',
      async (appState) => {
        if (appState !== 'active') return;
        const { granted } = await getForegroundPermissionsAsync();
        if (granted) await toggle();
      },
    );
    return () => subscription.remove();
  });

  return { origin, status, toggle };
}
