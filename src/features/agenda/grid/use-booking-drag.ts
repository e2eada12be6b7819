import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PanelBooking } from '@/services/api/generated';
import type { BookingFrame, Frame } from '../timeline/booking-frames';
import { TIMELINE_PADDING } from '../timeline/Timeline';
import type { DayLayout } from './day-layout';
import {
  DRAG_DELAY_MS,
  DRAG_STEP_MIN,
  findFrameIndex,
  getDropPosition,
  getGridMetrics,
  isMovable,
  toAgendaSlot,
  type AgendaSlot,
  type GridPosition,
  type Point,
} from './drag-target';
import { useEdgeScroll } from './use-edge-scroll';
import type { GridScroll } from './use-scroll-axis';

export interface BookingDragOptions {
  layout: DayLayout;
  scroll: GridScroll;
  isEnabled: boolean;
  /** The block stays at the drop position until the promise settles. */
  onDrop(booking: PanelBooking, slot: AgendaSlot): Promise<void>;
}

interface BookingDrag {
  gesture: PanGesture;
  draggedFrame: BookingFrame | undefined;
  dropPosition: SharedValue<GridPosition | null>;
}

interface DragOrigin {
  frame: Frame & { bookingId: string };
  pointer: Point;
  scrollOffset: Point;
}

/** One long-press pan for the whole grid. Hit testing and snapping run on the UI thread. */
export function useBookingDrag({
  layout,
  scroll,
  isEnabled,
  onDrop,
}: BookingDragOptions): BookingDrag {
  const [draggedId, setDraggedId] = useState<string>();
  const origin = useSharedValue<DragOrigin | null>(null);
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const pointer = useSharedValue<Point | null>(null);
  const dropPosition = useSharedValue<GridPosition | null>(null);
  const metrics = getGridMetrics(layout, DRAG_STEP_MIN);
  const movableFrames = layout.frames
    .filter(({ booking }) => isMovable(booking))
    .map(({ booking, ...frame }) => ({ ...frame, bookingId: booking.id }));
  const findFrame = (bookingId?: string): BookingFrame | undefined =>
    layout.frames.find(({ booking }) => booking.id === bookingId);

  const finishDrag = async (
    bookingId: string,
    position: GridPosition | null,
  ): Promise<void> => {
    const booking = findFrame(bookingId)?.booking;
    if (booking && position) {
      await onDrop(booking, toAgendaSlot(layout, position));
    }
    // Another block may have been lifted while this one was being saved.
    setDraggedId((id) => (id === bookingId ? undefined : id));
  };

  const computeDropPosition = (): GridPosition | null => {
    'worklet';
    const start = origin.get();
    if (!start) return null;
    return getDropPosition(metrics, start.frame, {
      x: translation.get().x + scroll.x.offset.get() - start.scrollOffset.x,
      y: translation.get().y + scroll.y.offset.get() - start.scrollOffset.y,
    });
  };
  useAnimatedReaction(computeDropPosition, (position) => {
    if (position) dropPosition.set(position);
  });
  useEdgeScroll(scroll, pointer, draggedId !== undefined);

  const gesture = Gesture.Pan()
    .withTestId('booking-drag')
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onTouchesDown(({ allTouches: [touch] }, stateManager) => {
      if (touch && findFrameIndex(movableFrames, touch) < 0) {
        stateManager.fail();
      }
    })
    .onStart(({ x, y }) => {
      const frame = movableFrames[findFrameIndex(movableFrames, { x, y })];
      if (!frame) return;
      const scrollOffset = {
        x: scroll.x.offset.get(),
        y: scroll.y.offset.get(),
      };
      const viewportPoint = {
        x: x - scrollOffset.x,
        y: y - scrollOffset.y + TIMELINE_PADDING,
      };
      translation.set({ x: 0, y: 0 });
      origin.set({ frame, pointer: viewportPoint, scrollOffset });
      scheduleOnRN(setDraggedId, frame.bookingId);
    })
    .onUpdate(({ translationX: x, translationY: y }) => {
      const start = origin.get();
      if (!start) return;
      translation.set({ x, y });
      pointer.set({ x: start.pointer.x + x, y: start.pointer.y + y });
    })
    .onEnd((_event, isSuccessful) => {
      const start = origin.get();
      if (!start) return;
      const position = isSuccessful ? computeDropPosition() : null;
      scheduleOnRN(finishDrag, start.frame.bookingId, position);
      origin.set(null);
      pointer.set(null);
    });

  return { gesture, draggedFrame: findFrame(draggedId), dropPosition };
}
