import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { i18n } from '@/i18n';
import { getMeOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import {
  updateSessionUser,
  useCurrentUser,
} from '@/services/session/session-store';

/** Keeps the session's user and the app's language in line with GET /me. */
export function useUserSync(): void {
  const { data: fetchedUser } = useQuery(getMeOptions());
  const { locale } = useCurrentUser();

  useEffect(() => {
    if (fetchedUser) updateSessionUser(fetchedUser);
  }, [fetchedUser]);

  useEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);
}
