import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import { createFakePush } from '@test/fake-push';
import { renderScreen, TEST_USER } from '@test/render-screen';
import { Button } from '@/components/Button';
import { useSessionStore } from '@/services/session/session-store';
import { openPushPrompt, openPushPromptOnce } from './push-prompt-store';
import { PushDeniedHint } from './PushDeniedHint';
import { PushHost } from './PushHost';

const REPLIES = {
  'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }),
  'PUT /me/push-token': {},
};

function BookButton() {
  return <Button label="Book" onPress={openPushPromptOnce} />;
}

function renderHost(pushOptions, children = <BookButton />) {
  const push = createFakePush(pushOptions);
  renderScreen(
    <>
      {children}
      <PushHost />
    </>,
    { deviceServices: { push } },
  );
  return push;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function listSentTokens(requests) {
  return requests
    .filter(({ route }) => route === 'PUT /me/push-token')
    .map(({ body }) => body.token);
}

test('explains push before the system prompt', async () => {
  const push = renderHost();

  await pressButton('Book');

  expect(await screen.findByText('Know when it’s your turn')).toBeOnTheScreen();
  expect(push.requestPermission).not.toHaveBeenCalled();
});

test('does not ask again after "Not now"', async () => {
  renderHost();
  await pressButton('Book');
  await pressButton('Not now');

  await pressButton('Book');

  expect(screen.queryByText('Know when it’s your turn')).toBeNull();
});

test('saves the broadcast choice before it registers the token', async () => {
  const requests = mockApi(REPLIES);
  renderHost();
  await pressButton('Book');

  await userEvent.press(
    await screen.findByRole('checkbox', {
      name: 'Also send business announcements',
    }),
  );
  await pressButton('Turn on notifications');

  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toEqual([
      { notificationsEnabled: true, broadcastsEnabled: true },
      { token: 'first-token', platform: 'ios' },
    ]),
  );
});

test('shows no system prompt when the choice cannot be saved', async () => {
  mockApi({ 'PATCH /me': createErrorReply(500, 'internal_error') });
  const push = renderHost();
  await pressButton('Book');

  await pressButton('Turn on notifications');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(push.requestPermission).not.toHaveBeenCalled();
});

test('registers no token before the choice, although permission is granted', async () => {
  const requests = mockApi(REPLIES);
  renderHost({ permission: 'granted' });

  await pressButton('Not now');

  expect(listSentTokens(requests)).toEqual([]);
});

test('registers a replaced token', async () => {
  const requests = mockApi(REPLIES);
  const push = renderHost({ permission: 'granted' });
  await pressButton('Turn on notifications');
  await waitFor(() => expect(listSentTokens(requests)).toHaveLength(1));

  act(() =>
    push.subscribeToToken.mock.lastCall[0]({
      token: 'second-token',
      platform: 'ios',
    }),
  );

  await waitFor(() =>
    expect(listSentTokens(requests)).toEqual(['first-token', 'second-token']),
  );
});

test('the hint offers the system settings once permission is denied', async () => {
  renderHost({ permission: 'denied' }, <PushDeniedHint />);

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/will only appear in your inbox/)).toBeOnTheScreen();
});

test('a repeated explanation starts from the earlier broadcast choice', async () => {
  renderHost();

  act(() => {
    useSessionStore.setState({ pushChoice: 'accepted' });
    openPushPrompt();
  });

  expect(await screen.findByRole('checkbox')).toBeChecked();
});
