import { router, type Href } from 'expo-router';
import type { Membership } from '@/services/api/generated';
import { useSessionStore } from '@/services/session/session-store';

export function getPanelHome({ permissions }: Membership): Href {
  return permissions.includes('agenda') || permissions.includes('bookings')
    ? '/agenda'
    : '/manage';
}

export function openPanel(
  membership: Membership,
  href: Href = getPanelHome(membership),
): void {
  useSessionStore.setState({
    side: 'panel',
    panelBusinessId: membership.businessId,
  });
  router.replace(href);
}

export function openCustomerSide(): void {
  useSessionStore.setState({ side: 'customer' });
  router.replace('/');
}
