import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

/** One of the grid's two scroll views, in a form that worklets can capture. */
export interface ScrollAxis {
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  viewportSize: number;
  maxOffset: number;
}

export interface GridScroll {
  x: ScrollAxis;
  y: ScrollAxis;
}

/** Returns the axis, and the scroll handler that keeps its offset current. */
export function useScrollAxis(
  axis: keyof GridScroll,
  viewportSize: number,
  contentSize: number,
): [ScrollAxis, ScrollHandlerProcessed] {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const scrollHandler = useAnimatedScrollHandler(({ contentOffset }) => {
    offset.set(contentOffset[axis]);
  });
  const maxOffset = Math.max(0, contentSize - viewportSize);
  return [{ ref, offset, viewportSize, maxOffset }, scrollHandler];
}
