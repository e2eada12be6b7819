import { useEffect } from 'react';
import {
  scrollTo,
  useFrameCallback,
  type SharedValue,
} from 'react-native-reanimated';
import type { Point } from './drag-target';
import type { GridScroll, ScrollAxis } from './use-scroll-axis';

const EDGE_SIZE = 40;
const POINTS_PER_MS = 0.3;

/** The scroll offset after `elapsedMs` with the pointer at `position` in the viewport. */
function getNextOffset(
  { offset, viewportSize, maxOffset }: ScrollAxis,
  position: number,
  elapsedMs: number,
): number {
  'worklet';
  const distance = POINTS_PER_MS * elapsedMs;
  if (position < EDGE_SIZE) return Math.max(offset.get() - distance, 0);
  if (position > viewportSize - EDGE_SIZE && offset.get() < maxOffset) {
    return Math.min(offset.get() + distance, maxOffset);
  }
  return offset.get();
}

/** While `isActive`, scrolls the grid whenever `pointer`, in viewport coordinates, is near an edge. */
export function useEdgeScroll(
  scroll: GridScroll,
  pointer: SharedValue<Point | null>,
  isActive: boolean,
): void {
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const position = pointer.get();
    if (!position) return;
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const x = getNextOffset(scroll.x, position.x, elapsedMs);
    const y = getNextOffset(scroll.y, position.y, elapsedMs);
    if (x !== scroll.x.offset.get()) scrollTo(scroll.x.ref, x, 0, false);
    if (y !== scroll.y.offset.get()) scrollTo(scroll.y.ref, 0, y, false);
  }, false);

  useEffect(() => {
    frameCallback.setActive(isActive);
  }, [frameCallback, isActive]);
}
