import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { OverlayHost } from '@/components/Overlay';
import {
  useCurrentUser,
  useSessionStore,
} from '@/services/session/session-store';
import { PanelContext, usePanel } from './panel-context';

export function PanelLayout(): ReactNode {
  const businessId = useSessionStore((state) => state.panelBusinessId);
  const membership = useCurrentUser().memberships.find(
    (item) => item.businessId === businessId,
  );
  if (!membership) return <Redirect href="/" />;
  return (
    <PanelContext key={businessId} value={membership}>
      {/* Sheets open in this host, so that they can read PanelContext. */}
      <OverlayHost>
        <PanelStack />
      </OverlayHost>
    </PanelContext>
  );
}

function PanelStack(): ReactNode {
  const { hasPermission, isOwner } = usePanel();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={hasPermission('bookings')}>
        <Stack.Screen name="manual-booking" />
        <Stack.Screen name="series" />
        <Stack.Screen name="new-series" />
      </Stack.Protected>
      <Stack.Protected guard={hasPermission('catalog')}>
        <Stack.Screen name="catalog" />
      </Stack.Protected>
      <Stack.Protected guard={hasPermission('hours')}>
        <Stack.Screen name="hours" />
        <Stack.Screen name="resource-hours/[resourceId]" />
      </Stack.Protected>
      <Stack.Protected guard={hasPermission('customers')}>
        <Stack.Screen name="customer/[customerId]" />
      </Stack.Protected>
      <Stack.Protected guard={hasPermission('notify')}>
        <Stack.Screen name="notify" />
      </Stack.Protected>
      <Stack.Protected guard={isOwner}>
        <Stack.Screen name="members" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
    </Stack>
  );
}
