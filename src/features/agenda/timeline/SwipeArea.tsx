import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type NativeGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** 1 is a swipe to the next period, -1 to the previous one. */
export type SwipeDirection = 1 | -1;

interface HorizontalScroller {
  gesture: NativeGesture;
  offset: SharedValue<number>;
  maxOffset: number;
}

interface SwipeAreaProps {
  onSwipe(direction: SwipeDirection): void;
  /** A scroll view inside the area. A swipe counts only when it starts at that view's edge. */
  scroller?: HorizontalScroller;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 64;
const FOLLOW_RATIO = 0.3;

export function SwipeArea({
  onSwipe,
  scroller,
  style,
  children,
}: SwipeAreaProps): ReactNode {
  const swipeDistance = useSharedValue(0);
  const startScrollOffset = useSharedValue(0);
  const scrollOffset = scroller?.offset;
  const maxScrollOffset = scroller?.maxOffset ?? 0;

  const getSwipeDistance = (translationX: number): number => {
    'worklet';
    const scrollableDistance =
      translationX > 0
        ? startScrollOffset.get()
        : maxScrollOffset - startScrollOffset.get();
    return scrollableDistance > 1 ? 0 : translationX;
  };
  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .simultaneousWithExternalGesture(...(scroller ? [scroller.gesture] : []))
    .onBegin(() => startScrollOffset.set(scrollOffset?.get() ?? 0))
    .onUpdate(({ translationX }) =>
      swipeDistance.set(getSwipeDistance(translationX)),
    )
    .onEnd(({ translationX }, isSuccessful) => {
      const distance = getSwipeDistance(translationX);
      if (isSuccessful && Math.abs(distance) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
      }
      swipeDistance.set(withTiming(0, { duration: 180 }));
    });
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: swipeDistance.get() * FOLLOW_RATIO }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, followStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
