import { findFocusedRoute } from '@react-navigation/native';
import { Redirect, Stack, useNavigation, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getPanelHome } from '@/features/panel/panel-navigation';
import { useDeviceServices } from '@/services/device/DeviceServices';
import {
  findMembership,
  useSessionStore,
} from '@/services/session/session-store';

/** The panel's home if it was last used, unless a link or a push launched the app. */
function useLaunchRedirect(): Href | undefined {
  const navigation = useNavigation();
  const { push } = useDeviceServices();
  const [href] = useState(() => {
    const { side, panelBusinessId } = useSessionStore.getState();
    const membership = findMembership(panelBusinessId);
    if (side !== 'panel' || !membership || push.hasPendingTap())
      return undefined;
    // `usePathname` is not yet set at this point of an Android launch.
    const state = navigation.getState();
    const isStartRoute = state && findFocusedRoute(state)?.name === 'index';
    return isStartRoute ? getPanelHome(membership) : undefined;
  });
  return href;
}

export function CustomerLayout(): ReactNode {
  const launchRedirect = useLaunchRedirect();
  if (launchRedirect) return <Redirect href={launchRedirect} />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
