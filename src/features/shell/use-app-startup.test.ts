import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useSessionStore } from '@/services/session/session-store';
import { useAppStartup } from './use-app-startup';

jest.mock('expo-font', () => ({ useFonts: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

async function startApp() {
  renderHook(useAppStartup);
  await waitFor(() => expect(hide).toHaveBeenCalled());
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  useFonts.mockReturnValue([true, null]);
  useSessionStore.setState({ token: null, isRestored: false });
  await AsyncStorage.setItem('session', '{"token":"stored-token"}');
  jest.clearAllMocks();
});

test('starts with the stored session although the fonts fail to load', async () => {
  useFonts.mockReturnValue([false, new Error('Font download failed')]);

  await startApp();

  expect(useSessionStore.getState().token).toBe('stored-token');
});

test('starts signed out when the stored session is corrupt', async () => {
  await AsyncStorage.setItem('session', '{"token":');

  await startApp();

  expect(useSessionStore.getState().token).toBeNull();
});

test('starts signed out when the storage fails', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Storage failed'));

  await startApp();

  expect(useSessionStore.getState().token).toBeNull();
});

test('does not restore the session again on a remount', async () => {
  useSessionStore.setState({ isRestored: true });

  await startApp();

  expect(AsyncStorage.getItem).not.toHaveBeenCalled();
});
