import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/AppText';
import { createStyleHook } from '@/theme/create-style-hook';
import { radius, spacing } from '@/theme/tokens';
import { formatTime } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';
import type { BookingFrame } from '../timeline/booking-frames';
import { toTimeMs } from '../timeline/time-scale';
import { BlockContent } from './BlockContent';
import type { DayLayout } from './day-layout';
import type { GridPosition } from './drag-target';

interface DraggedBlockProps {
  frame: BookingFrame;
  layout: DayLayout;
  dropPosition: SharedValue<GridPosition | null>;
}

const SNAP_ANIMATION = { duration: 80 };
const TIME_LABEL_HEIGHT = 28;

/** The lifted copy of a block with its new start time, and an overlay over the original. */
export function DraggedBlock({
  frame,
  layout: { scale, columnWidth },
  dropPosition,
}: DraggedBlockProps): ReactNode {
  const styles = useStyles();
  const { left, top, width, height } = frame;
  const [dropTop, setDropTop] = useState(top);
  const showDropTop = (nextTop: number): void => {
    playSelectionHaptic();
    setDropTop(nextTop);
  };
  useAnimatedReaction(
    () => dropPosition.get()?.top ?? top,
    (nextTop, previousTop) => {
      if (nextTop !== (previousTop ?? top)) scheduleOnRN(showDropTop, nextTop);
    },
  );
  const positionStyle = useAnimatedStyle(() => {
    const position = dropPosition.get();
    const x = position ? position.columnIndex * columnWidth : left;
    return {
      transform: [
        { translateX: withTiming(x, SNAP_ANIMATION) },
        { translateY: withTiming(position?.top ?? top, SNAP_ANIMATION) },
      ],
    };
  });
  // Above the block, where the finger does not cover it.
  const labelTop =
    dropTop < TIME_LABEL_HEIGHT ? height + spacing.xs : -TIME_LABEL_HEIGHT;

  return (
    <>
      <View style={[styles.overlay, { left, top, width, height }]} />
      <Animated.View
        aria-hidden
        testID="dragged-block"
        style={[styles.block, { width: columnWidth, height }, positionStyle]}
      >
        <BlockContent frame={frame} isTimeHidden />
        <View style={[styles.timeLabel, { top: labelTop }]}>
          <AppText
            variant="label"
            color="onAccent"
            isNumeric
            maxFontSizeMultiplier={1.2}
          >
            {formatTime(toTimeMs(scale, dropTop))}
          </AppText>
        </View>
      </Animated.View>
    </>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  overlay: {
    position: 'absolute',
    opacity: 0.65,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
  block: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radius.sm,
    backgroundColor: palette.surface,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: palette.accent,
    boxShadow: palette.floatingShadow,
    pointerEvents: 'none',
  },
  timeLabel: {
    position: 'absolute',
    left: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: palette.accent,
  },
}));
