import { screen, userEvent } from '@testing-library/react-native';
import { createFakeCacheStorage } from '@test/fake-cache-storage';
import { renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { CrashScreen } from './CrashScreen';

async function pressRestart({
  retry = async () => {},
  cacheStorage = createFakeCacheStorage(),
}) {
  renderScreen(<CrashScreen retry={retry} />, {
    deviceServices: { cacheStorage },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Back to start' }));
}

test('renders the app again at its start screen', async () => {
  const retry = jest.fn();

  await pressRestart({ retry });

  expect(retry).toHaveBeenCalled();
  expect(router.replace).toHaveBeenCalledWith('/', { withAnchor: true });
});

test('erases the cached replies, which may have caused the error', async () => {
  const cacheStorage = createFakeCacheStorage('{}');

  await pressRestart({ cacheStorage });

  expect(cacheStorage.json).toBeNull();
});
