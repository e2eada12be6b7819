import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { dismissConfirmation } from '@/components/confirmation-store';
import { useRevokedDataEviction } from '@/features/panel/use-revoked-data-eviction';
import {
  eraseQueryCache,
  startQueryPersistence,
} from '@/services/api/query-persistence';
import { useDeviceServices } from '@/services/device/DeviceServices';
import {
  useCurrentUser,
  useSessionStore,
} from '@/services/session/session-store';
import { useLiveUpdates } from './use-live-updates';
import { useUserSync } from './use-user-sync';

/** Runs for as long as a user is signed in. Signing out erases that user's cache. */
export function SessionEffects(): ReactNode {
  const { cacheStorage } = useDeviceServices();
  const userId = useCurrentUser().id;
  const [routeGroup] = useSegments();

  useUserSync();
  useRevokedDataEviction();
  useLiveUpdates();

  useEffect(() => {
    const stopSaving = startQueryPersistence(cacheStorage, userId);
    return () => {
      // Android also unmounts the app, still signed in, when it destroys the Activity.
      const isSignedOut = useSessionStore.getState().user.id !== userId;
      dismissConfirmation();
      void stopSaving().then(async () => {
        if (isSignedOut) await eraseQueryCache(cacheStorage);
      });
    };
  }, [cacheStorage, userId]);

  // Links, pushes and the back button also change the side.
  useEffect(() => {
    if (routeGroup === '(panel)') useSessionStore.setState({ side: 'panel' });
    if (routeGroup === '(customer)')
      useSessionStore.setState({ side: 'customer' });
  }, [routeGroup]);

  return null;
}
