import { useMemo, useState, type ReactNode } from 'react';
import { View, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { AgendaDay, PanelBooking } from '@/services/api/generated';
import { SwipeArea, type SwipeDirection } from '../timeline/SwipeArea';
import { toVerticalFrame } from '../timeline/time-scale';
import { TIME_AXIS_WIDTH } from '../timeline/TimeAxis';
import { Timeline } from '../timeline/Timeline';
import { BookingBlock } from './BookingBlock';
import { MAX_GRID_FONT_SCALE } from './BlockContent';
import { ColumnBackgrounds } from './ColumnBackgrounds';
import { ColumnHeaders } from './ColumnHeaders';
import { createDayLayout } from './day-layout';
import type { AgendaSlot } from './drag-target';
import { DragLayer } from './DragLayer';
import { EmptyCells } from './EmptyCells';
import { useScrollAxis } from './use-scroll-axis';

interface DayGridProps {
  day: AgendaDay;
  slotStepMin: number;
  canEdit: boolean;
  /** Must keep its identity, or every block renders again. */
  onBookingPress(bookingId: string): void;
  onBookingDrop(booking: PanelBooking, slot: AgendaSlot): Promise<void>;
  onCellPress(slot: AgendaSlot): void;
  onSwipe(direction: SwipeDirection): void;
  onRefresh(): Promise<unknown>;
}

// Lets a drag scroll the last hour clear of the bottom edge.
const SCROLL_END_MARGIN = 48;

/** One day, with a column per resource. The headers and the time axis stay in view. */
export function DayGrid({
  day,
  slotStepMin,
  canEdit,
  onBookingPress,
  onBookingDrop,
  onCellPress,
  onSwipe,
  onRefresh,
}: DayGridProps): ReactNode {
  const window = useWindowDimensions();
  const viewportWidth = window.width - TIME_AXIS_WIDTH;
  const [viewportHeight, setViewportHeight] = useState(window.height);
  const fontScale = Math.min(window.fontScale, MAX_GRID_FONT_SCALE);
  const layout = useMemo(
    () => createDayLayout(day, viewportWidth, fontScale),
    [day, viewportWidth, fontScale],
  );
  const [firstBooking] = day.bookings;

  const horizontalGesture = useMemo(() => Gesture.Native(), []);
  const [x, onScrollX] = useScrollAxis('x', viewportWidth, layout.width);
  const [y, onScrollY] = useScrollAxis(
    'y',
    viewportHeight,
    layout.scale.height + SCROLL_END_MARGIN,
  );

  const blocks = useMemo(
    () =>
      layout.frames.map((frame) => (
        <BookingBlock
          key={frame.booking.id}
          frame={frame}
          canEdit={canEdit}
          onPress={onBookingPress}
        />
      )),
    [layout, canEdit, onBookingPress],
  );

  return (
    <SwipeArea
      onSwipe={onSwipe}
      scroller={{ ...x, gesture: horizontalGesture }}
      style={styles.fill}
    >
      <ColumnHeaders layout={layout} scrollX={x.offset} />
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
      >
        <Timeline
          scale={layout.scale}
          firstBookingOffset={
            firstBooking && toVerticalFrame(layout.scale, firstBooking).top
          }
          hasFloatingButton
          scrollRef={y.ref}
          onScroll={onScrollY}
          onRefresh={onRefresh}
        >
          <GestureDetector
            gesture={horizontalGesture}
            touchAction="manipulation"
          >
            <Animated.ScrollView
              ref={x.ref}
              onScroll={onScrollX}
              horizontal
              bounces={false}
              overScrollMode="never"
              showsHorizontalScrollIndicator={false}
            >
              <DragLayer
                layout={layout}
                scroll={{ x, y }}
                isEnabled={canEdit}
                onDrop={onBookingDrop}
              >
                <ColumnBackgrounds layout={layout} opening={day.opening} />
                <EmptyCells
                  layout={layout}
                  opening={day.opening}
                  slotStepMin={slotStepMin}
                  onCellPress={canEdit ? onCellPress : undefined}
                  onBookingPress={onBookingPress}
                />
                {blocks}
              </DragLayer>
            </Animated.ScrollView>
          </GestureDetector>
        </Timeline>
      </View>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
