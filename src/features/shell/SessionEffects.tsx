import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { i18n } from '@/i18n';
import { getMeOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/services/api/query-client';
import { updateSessionUser } from '@/services/session/session-store';

/** Runs for as long as a user is signed in. */
export function SessionEffects(): ReactNode {
  const { data: user } = useQuery(getMeOptions());

  useEffect(() => {
    if (!user) return;
    updateSessionUser(user);
    void i18n.changeLanguage(user.locale);
  }, [user]);

  useEffect(() => () => queryClient.clear(), []);

  return null;
}
