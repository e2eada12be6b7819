import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TimeRange } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { toVerticalFrame } from '../timeline/time-scale';
import type { DayLayout } from './day-layout';
import {
  findTouchedFrameIndex,
  getColumnIndex,
  getGridMetrics,
  toAgendaSlot,
  type AgendaSlot,
  type GridPosition,
} from './drag-target';

interface EmptyCellsProps {
  layout: DayLayout;
  opening: TimeRange | null;
  slotStepMin: number;
  /** Omitted while the agenda is read-only. */
  onCellPress?(slot: AgendaSlot): void;
  onBookingPress(bookingId: string): void;
}

const MAX_TAP_DISTANCE = 10;

/**
 * The tappable background of the columns: one gesture instead of a control per
 * cell. It also takes taps just outside a short block, since `hitSlop` would
 * cover the adjacent block and Android's gesture handler ignores it.
 */
export function EmptyCells({
  layout,
  opening,
  slotStepMin,
  onCellPress,
  onBookingPress,
}: EmptyCellsProps): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const metrics = getGridMetrics(layout, slotStepMin);
  const { columnWidth, stepHeight } = metrics;
  const openingTop = opening ? toVerticalFrame(layout.scale, opening).top : 0;
  const frames = layout.frames.map(({ booking, ...frame }) => ({
    ...frame,
    bookingId: booking.id,
  }));
  const canPressCell = onCellPress !== undefined;
  const pressedCell = useSharedValue<GridPosition>({ columnIndex: 0, top: 0 });
  const opacity = useSharedValue(0);

  const handlePress = (cell: GridPosition): void =>
    onCellPress?.(toAgendaSlot(layout, cell));
  const gesture = Gesture.Tap()
    .withTestId('empty-cell-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isSuccessful) => {
      if (!isSuccessful) return;
      const frame = frames[findTouchedFrameIndex(frames, { x, y })];
      if (frame) scheduleOnRN(onBookingPress, frame.bookingId);
      if (frame || !canPressCell) return;
      const stepIndex = Math.floor((y - openingTop) / stepHeight);
      const cell = {
        columnIndex: getColumnIndex(metrics, x),
        top: Math.max(0, openingTop + stepIndex * stepHeight),
      };
      pressedCell.set(cell);
      opacity.set(
        withSequence(
          withTiming(1, { duration: 0 }),
          withDelay(300, withTiming(0)),
        ),
      );
      scheduleOnRN(handlePress, cell);
    });
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: pressedCell.get().columnIndex * columnWidth },
      { translateY: pressedCell.get().top },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[
            styles.highlight,
            { width: columnWidth, height: stepHeight },
            highlightStyle,
          ]}
        >
          <Plus size={18} color={palette.accent} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  highlight: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: palette.tones.accent.soft,
  },
}));
