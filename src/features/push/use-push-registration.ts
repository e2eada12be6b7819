import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import { registerPushToken } from '@/services/api/generated';
import { useIsForeground } from '@/services/api/connectivity';
import { useDeviceServices } from '@/services/device/DeviceServices';
import { useSessionStore } from '@/services/session/session-store';
import { usePushPermission } from './use-push-permission';

/**
 * Keeps the server's copy of the push token current. Older Android versions grant
 * permission without a prompt, so registration also waits for the user's choice.
 * A failed attempt is repeated on the next reconnect or return to the foreground.
 */
export function usePushRegistration(): void {
  const { push } = useDeviceServices();
  const isGranted = usePushPermission() === 'granted';
  const isAccepted = useSessionStore(
    (state) => state.pushChoice === 'accepted',
  );
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canRegister = isGranted && isAccepted && isOnline && isForeground;

  useEffect(() => {
    if (!canRegister) return;
    push
      .getToken()
      .then((body) => registerPushToken({ body }))
      .catch((error) => console.warn('The push token is unavailable', error));
    return push.subscribeToToken((body) => void registerPushToken({ body }));
  }, [canRegister, push]);
}
