import { onlineManager } from '@tanstack/react-query';
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import { renderScreen, TEST_USER } from '@test/render-screen';
import { useSessionStore } from '@/services/session/session-store';
import { VerifyCodeScreen } from './VerifyCodeScreen';

function renderCodeEntry(resendAfterSec = '60') {
  renderScreen(<VerifyCodeScreen />, {
    user: null,
    params: { phone: '+905320000000', resendAfterSec },
  });
}

function enterCode() {
  fireEvent.changeText(screen.getByLabelText('Verification code'), '123456');
}

test('the sixth digit signs in', async () => {
  mockApi({
    'POST /auth/verify': { token: 'new-token', user: TEST_USER, isNew: false },
  });
  renderCodeEntry();

  enterCode();

  await waitFor(() =>
    expect(useSessionStore.getState().token).toBe('new-token'),
  );
});

test('a wrong code shows the attempts left', async () => {
  mockApi({
    'POST /auth/verify': createErrorReply(400, 'invalid_code', {
      remainingAttemptCount: 3,
    }),
  });
  renderCodeEntry();

  enterCode();

  expect(
    await screen.findByText('Wrong code. Attempts left: 3'),
  ).toBeOnTheScreen();
});

test('a new code cannot be requested during the countdown', () => {
  renderCodeEntry();

  expect(screen.getByText('New code available in 1:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('a failed SMS leaves the resend button available', async () => {
  mockApi({ 'POST /auth/code': createErrorReply(502, 'sms_failed') });
  renderCodeEntry('0');

  await userEvent.press(
    screen.getByRole('button', { name: 'Send a new code' }),
  );

  expect(
    await screen.findByText('The text could not be sent. Try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a code entered offline is refused without a request', async () => {
  const requests = mockApi({});
  onlineManager.setOnline(false);
  renderCodeEntry();

  enterCode();

  expect(
    await screen.findByText(/Could not reach the server/),
  ).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
