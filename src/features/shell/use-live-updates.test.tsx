import { focusManager, useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { mockApi } from '@test/api-mock';
import { mockEventStreams } from '@test/event-stream-mock';
import { renderScreen } from '@test/render-screen';
import {
  getBusinessOptions,
  listAlertsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/services/api/query-client';
import { useLiveUpdates } from './use-live-updates';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

function LiveScreen() {
  useLiveUpdates();
  useQuery({ ...listAlertsOptions(), refetchOnWindowFocus: false });
  useQuery({
    ...getBusinessOptions({ path: { businessId: 'a' } }),
    refetchOnWindowFocus: false,
  });
  useQuery({
    ...getBusinessOptions({ path: { businessId: 'broken' } }),
    refetchOnWindowFocus: false,
  });
  return null;
}

let connections;
let requests;

function listRoutes() {
  return requests.map(({ route }) => route).sort();
}

beforeEach(async () => {
  connections = mockEventStreams(fetch);
  requests = mockApi({ 'GET /alerts': {}, 'GET /businesses/a': {} });
  renderScreen(<LiveScreen />);
  await waitFor(() => expect(connections).toHaveLength(2));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  requests.length = 0;
});

test('keeps one stream, for the businesses that loaded', () => {
  const openUrls = connections
    .filter(({ signal }) => !signal.aborted)
    .map(({ url }) => url);

  expect(openUrls).toEqual(['http://api.test/events?businessIds=a']);
});

test.each([
  ['{"topic":"business","id":"a"}', 'GET /businesses/a'],
  ['{"topic":"user","id":"user-1"}', 'GET /alerts'],
])('the event %s refetches only %s', async (event, expectedRoute) => {
  connections.at(-1).write(`data: ${event}\n\n`);

  await waitFor(() => expect(listRoutes()).toEqual([expectedRoute]));
});

test('reconnects and refetches on return to the foreground', async () => {
  act(() => focusManager.setFocused(false));
  expect(connections.at(-1).signal.aborted).toBe(true);

  act(() => focusManager.setFocused(true));

  await waitFor(() =>
    expect(listRoutes()).toEqual(['GET /alerts', 'GET /businesses/a']),
  );
});
