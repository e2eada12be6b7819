import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { mockApi } from '@test/api-mock';
import { renderScreen, TEST_USER } from '@test/render-screen';
import { useSessionStore } from '@/services/session/session-store';
import { NameScreen } from './NameScreen';

async function submitName(name) {
  renderScreen(<NameScreen />, { user: { ...TEST_USER, name: '' } });
  await userEvent.paste(screen.getByLabelText('Full name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Get started' }));
}

test('the saved name reaches the session', async () => {
  mockApi({ 'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }) });

  await submitName('Işıl Öz');

  await waitFor(() =>
    expect(useSessionStore.getState().user.name).toBe('Işıl Öz'),
  );
});

test.each([
  ['   ', 'Fill in this field.'],
  ['a'.repeat(61), 'Use at most 60 characters.'],
])('"%s" is refused inline', async (name, expectedMessage) => {
  await submitName(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('"Use another number" signs out', async () => {
  mockApi({ 'DELETE /auth/session': {} });
  renderScreen(<NameScreen />, { user: { ...TEST_USER, name: '' } });

  await userEvent.press(
    screen.getByRole('button', { name: 'Use another number' }),
  );

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
});
