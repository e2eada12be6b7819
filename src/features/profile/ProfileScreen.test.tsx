import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import { createFakePush } from '@test/fake-push';
import { OWNER_MEMBERSHIP, renderScreen, TEST_USER } from '@test/render-screen';
import { useSessionStore } from '@/services/session/session-store';
import { ProfileScreen } from './ProfileScreen';

const REPLIES = { 'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }) };

async function renderProfile(options) {
  renderScreen(<ProfileScreen />, {
    deviceServices: { push: createFakePush() },
    ...options,
  });
  await screen.findByText('This phone gets no notifications');
}

function pressControl(role, name) {
  return userEvent.press(screen.getByRole(role, { name }));
}

async function submitName(name) {
  await pressControl('button', 'Edit your name');
  await userEvent.paste(screen.getByDisplayValue('Ali Demir'), name);
  await pressControl('button', 'Save');
}

test('shows a saved name', async () => {
  mockApi(REPLIES);
  await renderProfile();

  await submitName('Ali Kaya');

  expect(await screen.findByText('Ali Kaya')).toBeOnTheScreen();
});

test('refuses a blank name without a request', async () => {
  const requests = mockApi(REPLIES);
  await renderProfile();

  await submitName(' ');

  expect(await screen.findByText(/Fill in this field/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('saves the chosen language', async () => {
  const requests = mockApi(REPLIES);
  await renderProfile();

  await pressControl('button', /^Language/);
  await pressControl('radio', 'Türkçe');

  await waitFor(() => expect(requests[0].body).toEqual({ locale: 'tr' }));
});

test.each([
  [/^Push notifications/, { notificationsEnabled: false }],
  [/^Business announcements/, { broadcastsEnabled: false }],
])('the switch %s saves only its own setting', async (name, expectedBody) => {
  const requests = mockApi(REPLIES);
  await renderProfile();

  await pressControl('switch', name);

  await waitFor(() => expect(requests[0].body).toEqual(expectedBody));
});

test('a switch reverts when saving fails', async () => {
  mockApi({ 'PATCH /me': createErrorReply(500, 'internal_error') });
  await renderProfile();

  await pressControl('switch', /^Business announcements/);

  await screen.findByText(/Something went wrong/);
  await waitFor(() =>
    expect(
      screen.getByRole('switch', { name: /^Business announcements/ }),
    ).toBeChecked(),
  );
});

test.each([
  ['button', 'Edit your name'],
  ['button', /^Create business/],
  ['button', /^Language/],
  ['switch', /^Push notifications/],
  ['switch', /^Business announcements/],
  ['button', 'Sign out'],
  ['button', 'Delete account'],
])('offline, the %s %s is disabled', async (role, name) => {
  onlineManager.setOnline(false);

  await renderProfile();

  expect(screen.getByRole(role, { name })).toBeDisabled();
});

test("a business's row opens its panel", async () => {
  await renderProfile({ membership: OWNER_MEMBERSHIP });

  await pressControl('button', /^Usta Makas/);

  expect(useSessionStore.getState()).toMatchObject({
    side: 'panel',
    panelBusinessId: 'business-1',
  });
});

test('deletion is disabled until it is acknowledged', async () => {
  await renderProfile();

  await pressControl('button', 'Delete account');

  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

test('an owner is told to transfer or close the business first', async () => {
  await renderProfile({ membership: OWNER_MEMBERSHIP });

  await pressControl('button', 'Delete account');

  expect(
    screen.getByText('Transfer or close your business first'),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Delete my account' }),
  ).toBeNull();
});
