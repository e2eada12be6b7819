import { notifyManager, type Query } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { openEventStream, type ChangeEvent } from '@/services/api/event-stream';
import { getMeQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/services/api/query-client';
import { getBusinessId, getOperationId } from '@/services/api/query-keys';
import { useSessionStore } from '@/services/session/session-store';

/** The limit of GET /events. */
const MAX_BUSINESS_COUNT = 50;

const USER_OPERATION_IDS = new Set<string | undefined>([
  'getMe',
  'getBooking',
  'getUnreadNoticeCount',
  'listAlerts',
  'listBookings',
  'listNotices',
]);

function invalidateTopic({ topic, id }: ChangeEvent): void {
  const predicate = ({ queryKey }: Query): boolean =>
    topic === 'user'
      ? USER_OPERATION_IDS.has(getOperationId(queryKey))
      : getBusinessId(queryKey) === id;
  void queryClient.invalidateQueries({ predicate });
}

/** Requires data, because the server refuses a stream with a malformed id, as from a broken link. */
function listShownBusinessIds(): string[] {
  const businessIds = queryClient
    .getQueryCache()
    .findAll({
      type: 'active',
      predicate: ({ state }) => state.data !== undefined,
    })
    .flatMap(({ queryKey }) => getBusinessId(queryKey) ?? []);
  return [...new Set(businessIds)].slice(0, MAX_BUSINESS_COUNT);
}

/** Changes only when a screen shows an unwatched business, so going back keeps the stream open. */
function useWatchedBusinessIds(): string[] {
  const [businessIds, setBusinessIds] = useState(listShownBusinessIds);
  useEffect(() => {
    function updateBusinessIds(): void {
      const shownIds = listShownBusinessIds();
      setBusinessIds((watchedIds) =>
        shownIds.every((id) => watchedIds.includes(id)) ? watchedIds : shownIds,
      );
    }
    // The cache also emits while other components render, so the update is deferred.
    return queryClient
      .getQueryCache()
      .subscribe(notifyManager.batchCalls(updateBusinessIds));
  }, []);
  return businessIds;
}

/** Refetches what changes on the server, for the user and for the businesses on mounted screens. */
export function useLiveUpdates(): void {
  const token = useSessionStore((state) => state.token);
  const userId = useSessionStore((state) => state.user.id);
  const businessIds = useWatchedBusinessIds();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    return openEventStream({
      token,
      businessIds,
      onEvent: invalidateTopic,
      onOpen() {
        invalidateTopic({ topic: 'user', id: userId });
        for (const id of businessIds)
          invalidateTopic({ topic: 'business', id });
      },
      // An ordinary request detects an unreachable API or a revoked token.
      onDisconnect: () =>
        queryClient.invalidateQueries({ queryKey: getMeQueryKey() }),
    });
  }, [token, userId, businessIds, isOnline, isForeground]);
}
