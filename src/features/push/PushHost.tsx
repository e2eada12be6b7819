import { useEffect, type ReactNode } from 'react';
import { useOpenNotice } from '@/features/notices/use-open-notice';
import { useDeviceServices } from '@/services/device/DeviceServices';
import { useSessionStore } from '@/services/session/session-store';
import { openPushPromptOnce, usePushPromptStore } from './push-prompt-store';
import { PushPromptDialog } from './PushPromptDialog';
import { usePushPermission } from './use-push-permission';
import { usePushRegistration } from './use-push-registration';

function closePushPrompt(): void {
  usePushPromptStore.setState({ isOpen: false });
}

/** Registers the token, opens tapped pushes and shows the push explanation. */
export function PushHost(): ReactNode {
  const { push } = useDeviceServices();
  const openNotice = useOpenNotice();
  const permission = usePushPermission();
  const isPanel = useSessionStore((state) => state.side === 'panel');
  const isOpen = usePushPromptStore((state) => state.isOpen);

  usePushRegistration();
  useEffect(() => push.subscribeToTaps(openNotice), [push, openNotice]);

  // Staff, and users who sign in again, need push before they next make a booking.
  useEffect(() => {
    if (isPanel || permission === 'granted') openPushPromptOnce();
  }, [isPanel, permission]);

  useEffect(() => closePushPrompt, []);

  if (!isOpen || !permission || permission === 'denied') return null;
  return <PushPromptDialog onClose={closePushPrompt} />;
}
