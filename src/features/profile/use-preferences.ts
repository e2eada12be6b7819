import { useMutation } from '@tanstack/react-query';
import { useIsOnline } from '@/hooks/use-is-online';
import type { User } from '@/services/api/generated';
import { updateMeMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import {
  updateSessionUser,
  useCurrentUser,
} from '@/services/session/session-store';

type Preferences = Pick<
  User,
  'locale' | 'notificationsEnabled' | 'broadcastsEnabled'
>;

interface PreferencesState {
  /** Includes a change that is still being saved; a failure reverts it. */
  preferences: Preferences;
  isReadOnly: boolean;
  updatePreferences(changes: Partial<Preferences>): void;
}

export function usePreferences(): PreferencesState {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { isPending, variables, mutate } = useMutation({
    ...updateMeMutation(),
    // Changes are sent in order, so quick taps on a switch end in its last state.
    scope: { id: 'preferences' },
    onSuccess: updateSessionUser,
  });
  return {
    preferences: isPending ? { ...user, ...variables.body } : user,
    isReadOnly: !isOnline,
    updatePreferences: (body) => mutate({ body }),
  };
}
