import { useEffect } from 'react';

export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  dismissTo: jest.fn(),
  back: jest.fn(),
  setParams: jest.fn(),
  canGoBack: () => true,
};

export const useLocalSearchParams = jest.fn(() => ({}));
export const useIsFocused = jest.fn(() => true);
export const useNavigation = () => ({ dispatch: jest.fn() });
export const useFocusEffect = (effect) => useEffect(effect, [effect]);
export const Stack = { Screen: jest.fn(() => null) };
export const useSegments = () => [];
