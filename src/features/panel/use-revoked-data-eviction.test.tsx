import { act } from '@testing-library/react-native';
import { OWNER_MEMBERSHIP, renderScreen, TEST_USER } from '@test/render-screen';
import { listCustomersQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/services/api/query-client';
import { updateSessionUser } from '@/services/session/session-store';
import { useRevokedDataEviction } from './use-revoked-data-eviction';

const MEMBERSHIP = {
  ...OWNER_MEMBERSHIP,
  isOwner: false,
  permissions: ['agenda', 'customers'],
};
const CACHED_PAGE = { items: [], nextCursor: null };

function EvictionHost() {
  useRevokedDataEviction();
  return null;
}

/** Caches a business's customers, changes the memberships, and returns what is still cached. */
function getCacheAfterChange(businessId, memberships) {
  const queryKey = listCustomersQueryKey({ path: { businessId } });
  queryClient.setQueryData(queryKey, CACHED_PAGE);
  renderScreen(<EvictionHost />, { membership: MEMBERSHIP });
  act(() => updateSessionUser({ ...TEST_USER, memberships }));
  return queryClient.getQueryData(queryKey);
}

test('a revoked permission drops the data of a screen that is not open', () => {
  const memberships = [{ ...MEMBERSHIP, permissions: ['agenda'] }];

  expect(getCacheAfterChange('business-1', memberships)).toBeUndefined();
});

test('an ended membership drops the data of its business', () => {
  expect(getCacheAfterChange('business-1', [])).toBeUndefined();
});

test('an ended membership keeps the data of another business', () => {
  expect(getCacheAfterChange('business-2', [])).toEqual(CACHED_PAGE);
});

test('a granted permission keeps the data', () => {
  expect(getCacheAfterChange('business-1', [OWNER_MEMBERSHIP])).toEqual(
    CACHED_PAGE,
  );
});
