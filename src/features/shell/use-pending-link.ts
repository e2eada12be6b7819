import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

function parseBusinessId(url: string | null): string | undefined {
  return url?.match(/\/business\/([\w-]+)/)?.[1];
}

/** Holds a business link that arrives before `hasAccess`, and opens it afterwards. */
export function usePendingLink(hasAccess: boolean): void {
  const businessIdRef = useRef(
    hasAccess ? undefined : parseBusinessId(Linking.getLinkingURL()),
  );

  useEffect(() => {
    if (hasAccess) {
      if (businessIdRef.current)
        router.push(`/business/${businessIdRef.current}`);
      businessIdRef.current = undefined;
      return;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => {
      businessIdRef.current = parseBusinessId(url) ?? businessIdRef.current;
    });
    return () => subscription.remove();
  }, [hasAccess]);
}
