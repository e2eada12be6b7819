import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen, TEST_USER } from '@test/render-screen';
import { router } from '@test/router-mock';
import { NotFoundScreen } from './NotFoundScreen';

test.each([
  ['/', TEST_USER],
  ['/sign-in', null],
])('leads back to %s', async (expectedPath, user) => {
  renderScreen(<NotFoundScreen />, { user });

  await userEvent.press(screen.getByRole('button'));

  expect(router.replace).toHaveBeenCalledWith(expectedPath);
});
