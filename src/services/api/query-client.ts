import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { showToast } from '@/components/toast-store';
import { DAY_MS } from '@/utils/dates';
import { getErrorCode, getErrorMessage } from './errors';
import type { ErrorCode } from './generated';
import { getMeQueryKey } from './generated/@tanstack/react-query.gen';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The screen shows these refusals itself; any other failure gets a toast. */
      handledErrorCodes?: ErrorCode[];
    };
  }
}

export const CACHE_MAX_AGE_MS = 14 * DAY_MS;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_MAX_AGE_MS,
      // A retry after a network failure waits until the API is reachable again.
      retry: (failureCount, error) =>
        isAxiosError(error) && !error.response && failureCount < 3,
    },
    // A write fails at once; it is never queued for later.
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (getErrorCode(error) !== 'forbidden') return;
      query.setState({ data: undefined });
      void queryClient.invalidateQueries({ queryKey: getMeQueryKey() });
    },
  }),
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      const code = getErrorCode(error);
      // The API client reports the end of the session itself.
      if (code === 'unauthorized') return;
      if (code && mutation.meta?.handledErrorCodes?.includes(code)) return;
      showToast(getErrorMessage(error), 'error');
    },
    // A refusal also shows that the cached data is out of date.
    onSettled: () => void queryClient.invalidateQueries(),
  }),
});
