import { onlineManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import { renderScreen } from '@test/render-screen';
import { SignInScreen } from './SignInScreen';

const CODE_SENT_REPLY = { phone: '+905320000000', resendAfterSec: 60 };

async function submitPhone(text) {
  await userEvent.paste(screen.getByLabelText('Phone number'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

function pressEnter() {
  return act(async () =>
    fireEvent(screen.getByLabelText('Phone number'), 'submitEditing'),
  );
}

beforeEach(() => renderScreen(<SignInScreen />, { user: null }));

test.each(['0532 000 00 00', '5320000000', '+90 (532) 000-00-00'])(
  'sends %s as E.164',
  async (text) => {
    const requests = mockApi({ 'POST /auth/code': CODE_SENT_REPLY });

    await submitPhone(text);

    expect(requests[0].body.phone).toBe('+905320000000');
  },
);

test.each(['abc', '0532'])(
  'refuses %s inline without a request',
  async (text) => {
    const requests = mockApi({});

    await submitPhone(text);

    expect(screen.getByText('Enter a valid phone number.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  },
);

test('reads the number in the chosen country', async () => {
  const requests = mockApi({ 'POST /auth/code': CODE_SENT_REPLY });
  await userEvent.press(
    screen.getByRole('button', { name: 'Country code: +90' }),
  );
  await userEvent.press(await screen.findByRole('radio', { name: /Germany/ }));

  await submitPhone('0151 23456789');

  expect(requests[0].body.phone).toBe('+4915123456789');
});

test('shows how long a locked number must wait', async () => {
  mockApi({
    'POST /auth/code': createErrorReply(429, 'phone_locked', {
      retryAfterSec: 545,
    }),
  });

  await submitPhone('5320000000');

  expect(await screen.findByText(/Time left: 9:05/)).toBeOnTheScreen();
});

test('Enter sends no second request while one is pending', async () => {
  const requests = mockApi({ 'POST /auth/code': () => new Promise(() => {}) });
  await submitPhone('5320000000');
  await screen.findByRole('button', { name: 'Send code', busy: true });

  await pressEnter();

  expect(requests).toHaveLength(1);
});

test('Enter sends no request while offline', async () => {
  const requests = mockApi({});
  await userEvent.paste(screen.getByLabelText('Phone number'), '5320000000');
  act(() => onlineManager.setOnline(false));

  await pressEnter();

  expect(requests).toEqual([]);
});
