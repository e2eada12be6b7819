import { useEffect } from 'react';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { registerPushToken } from '@/services/api/generated';
import { useDeviceServices } from '@/services/device/DeviceServices';
import type { PushToken } from '@/services/device/push';
import { useSessionStore } from '@/services/session/session-store';
import { usePushPermission } from './use-push-permission';

function reportFailure(error: Error): void {
  console.warn(`Push token registration failed: ${error.message}`);
}

function sendToken(token: PushToken): void {
  registerPushToken({ body: token }).catch(reportFailure);
}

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
    push.getToken().then(sendToken, reportFailure);
    return push.subscribeToToken(sendToken);
  }, [canRegister, push]);
}
