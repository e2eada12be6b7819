import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 660;

/** True on a small phone, and where large text leaves as little room. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_SCREEN_HEIGHT;
}
