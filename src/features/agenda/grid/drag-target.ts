import type { AgendaResource, PanelBooking } from '@/services/api/generated';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import type { Frame } from '../timeline/booking-frames';
import { toTimeMs } from '../timeline/time-scale';
import type { DayLayout } from './day-layout';

export const DRAG_DELAY_MS = 400;
export const DRAG_STEP_MIN = 15;

export interface Point {
  x: number;
  y: number;
}

/** A position in the grid: a column, and an offset on the time scale. */
export interface GridPosition {
  columnIndex: number;
  top: number;
}

export interface AgendaSlot {
  resource: AgendaResource;
  start: string;
}

/** The plain numbers of a layout that worklets need. */
interface GridMetrics {
  columnWidth: number;
  columnCount: number;
  height: number;
  stepHeight: number;
}

export function isMovable(booking: PanelBooking): boolean {
  return booking.status === 'confirmed';
}

export function getGridMetrics(
  { scale, resources, columnWidth }: DayLayout,
  stepMin: number,
): GridMetrics {
  return {
    columnWidth,
    columnCount: resources.length,
    height: scale.height,
    stepHeight: (scale.hourHeight * stepMin) / 60,
  };
}

export function toAgendaSlot(
  { scale, resources }: DayLayout,
  { columnIndex, top }: GridPosition,
): AgendaSlot {
  const resource = resources[columnIndex];
  if (!resource) {
    throw new RangeError(
      `columnIndex must be below ${resources.length}, received ${columnIndex}`,
    );
  }
  return { resource, start: new Date(toTimeMs(scale, top)).toISOString() };
}

export function findFrameIndex(frames: Frame[], { x, y }: Point): number {
  'worklet';
  return frames.findIndex(
    ({ left, top, width, height }) =>
      x >= left && x < left + width && y >= top && y < top + height,
  );
}

/** The frame at `point`, or else one that reaches it when extended to the minimum touch height. */
export function findTouchedFrameIndex(frames: Frame[], point: Point): number {
  'worklet';
  const index = findFrameIndex(frames, point);
  if (index >= 0) return index;
  const extendedFrames = frames.map(({ left, top, width, height }) => {
    const margin = Math.max(0, (MIN_TOUCH_SIZE - height) / 2);
    return { left, top: top - margin, width, height: height + 2 * margin };
  });
  return findFrameIndex(extendedFrames, point);
}

export function getColumnIndex(metrics: GridMetrics, x: number): number {
  'worklet';
  const columnIndex = Math.floor(x / metrics.columnWidth);
  return Math.min(Math.max(columnIndex, 0), metrics.columnCount - 1);
}

/** Where a block lands after it is dragged by `distance`: the nearest column and step inside the grid. */
export function getDropPosition(
  metrics: GridMetrics,
  frame: Frame,
  distance: Point,
): GridPosition {
  'worklet';
  const { stepHeight } = metrics;
  const centerX = frame.left + frame.width / 2 + distance.x;
  const columnIndex = getColumnIndex(metrics, centerX);
  // A booking that starts between two steps keeps its time in a sideways drag.
  if (Math.abs(distance.y) < stepHeight / 2) {
    return { columnIndex, top: frame.top };
  }
  const lastStep = Math.floor((metrics.height - frame.height) / stepHeight);
  const step = Math.round((frame.top + distance.y) / stepHeight);
  const top = Math.min(Math.max(step, 0), lastStep) * stepHeight;
  return { columnIndex, top };
}
