import { router, type Href } from 'expo-router';
import type { Membership } from '@/services/api/generated';
import { useSessionStore } from '@/services/session/session-store';

export function getPanelHome({ permissions }: Membership): Href {
  return permissions.includes('agenda') || permissions.includes('bookings')
    ? '/agenda'
    : '/manage';
}

/** Opens `href` in the panel of `membership`, with an empty history. */
export function openPanel(
  membership: Membership,
  href: Href = getPanelHome(membership),
): void {
  // `replace` acts on the innermost navigator that both routes share. Leaving
  // the panel first discards its stack and route parameters; the router applies
  // both calls before it renders.
  if (useSessionStore.getState().side === 'panel') router.replace('/');
  useSessionStore.setState({
    side: 'panel',
    panelBusinessId: membership.businessId,
  });
  router.replace(href, { withAnchor: true });
}

/** Replaces the panel and its history with `href` on the customer side. */
export function openCustomerSide(href: Href = '/'): void {
  useSessionStore.setState({ side: 'customer' });
  router.replace(href, { withAnchor: true });
}
