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
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import type { DayLayout } from './day-layout';
import {
  getColumnIndex,
  getGridMetrics,
  toAgendaSlot,
  type AgendaSlot,
  type GridPosition,
} from './drag-target';

interface EmptyCellsProps {
  layout: DayLayout;
  slotStepMin: number;
  onPress(slot: AgendaSlot): void;
}

const MAX_TAP_DISTANCE = 10;

/** The tappable background of the columns: one gesture instead of a control per cell. */
export function EmptyCells({
  layout,
  slotStepMin,
  onPress,
}: EmptyCellsProps): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const metrics = getGridMetrics(layout, slotStepMin);
  const { columnWidth, stepHeight } = metrics;
  const pressedCell = useSharedValue<GridPosition>({ columnIndex: 0, top: 0 });
  const opacity = useSharedValue(0);

  const handlePress = (cell: GridPosition): void =>
    onPress(toAgendaSlot(layout, cell));
  const gesture = Gesture.Tap()
    .withTestId('empty-cell-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isSuccessful) => {
      if (!isSuccessful) return;
      const cell = {
        columnIndex: getColumnIndex(metrics, x),
        top: Math.floor(y / stepHeight) * stepHeight,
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
