import { create } from 'zustand';
import type { Membership, User } from '@/services/api/generated';
import type { AppSide } from '@/theme/theme';

export interface Session {
  token: string | null;
  user: User;
  /** The side last used, on which the app reopens. */
  side: AppSide;
  /** The business that the panel shows. */
  panelBusinessId: string | null;
  /** The user's answer, on this phone, to the push explanation. */
  pushChoice: 'unasked' | 'postponed' | 'accepted';
}

// A placeholder user keeps screens renderable while they unmount after sign-out.
const SIGNED_OUT_SESSION: Session = {
  token: null,
  side: 'customer',
  panelBusinessId: null,
  pushChoice: 'unasked',
  user: {
    id: '',
    phone: '',
    name: '',
    locale: 'tr',
    notificationsEnabled: false,
    broadcastsEnabled: false,
    createdAt: '',
    utcOffsetMin: 0,
    memberships: [],
  },
};

export const useSessionStore = create<Session & { isRestored: boolean }>(
  () => ({
    ...SIGNED_OUT_SESSION,
    isRestored: false,
  }),
);

export function useCurrentUser(): User {
  return useSessionStore((state) => state.user);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

export function findMembership(
  businessId: string | null,
): Membership | undefined {
  return useSessionStore
    .getState()
    .user.memberships.find((item) => item.businessId === businessId);
}

export function startSession(token: string, user: User): void {
  useSessionStore.setState({ ...SIGNED_OUT_SESSION, token, user });
}

/** Ignores a reply that arrives after its user signed out. */
export function updateSessionUser(user: User): void {
  useSessionStore.setState((state) =>
    state.user.id === user.id ? { user } : state,
  );
}

export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT_SESSION);
}
