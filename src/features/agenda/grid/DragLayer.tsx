import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { DraggedBlock } from './DraggedBlock';
import { useBookingDrag, type BookingDragOptions } from './use-booking-drag';

/** Holds the state of a drag, so that `children` do not render again during one. */
export function DragLayer({
  children,
  ...options
}: BookingDragOptions & { children: ReactNode }): ReactNode {
  const { layout } = options;
  const { gesture, draggedFrame, dropPosition } = useBookingDrag(options);
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        collapsable={false}
        style={{ width: layout.width, height: layout.scale.height }}
      >
        {children}
        {draggedFrame && (
          <DraggedBlock
            frame={draggedFrame}
            layout={layout}
            dropPosition={dropPosition}
          />
        )}
      </View>
    </GestureDetector>
  );
}
