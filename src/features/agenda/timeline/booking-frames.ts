import type { PanelBooking } from '@/services/api/generated';
import {
  toVerticalFrame,
  type TimeScale,
  type VerticalFrame,
} from './time-scale';

export interface Frame extends VerticalFrame {
  left: number;
  width: number;
}

export interface BookingFrame extends Frame {
  booking: PanelBooking;
}

interface ColumnLayout {
  left: number;
  width: number;
  minBlockHeight: number;
}

type UnplacedFrame = VerticalFrame & { booking: PanelBooking };

// Absorbs floating-point error, so that adjacent blocks do not count as overlapping.
const OVERLAP_TOLERANCE = 0.5;

function isAbove(upper: VerticalFrame, lower: VerticalFrame): boolean {
  return upper.top + upper.height <= lower.top + OVERLAP_TOLERANCE;
}

/** Splits frames, sorted by top, into groups that do not overlap each other. */
function groupOverlappingFrames(frames: UnplacedFrame[]): UnplacedFrame[][] {
  const groups: UnplacedFrame[][] = [];
  for (const frame of frames) {
    const group = groups.at(-1);
    if (group?.some((other) => !isAbove(other, frame))) group.push(frame);
    else groups.push([frame]);
  }
  return groups;
}

function assignLanes(group: UnplacedFrame[]): UnplacedFrame[][] {
  const lanes: UnplacedFrame[][] = [];
  for (const frame of group) {
    const freeLane = lanes.find((lane) =>
      lane.every((other) => isAbove(other, frame)),
    );
    if (freeLane) freeLane.push(frame);
    else lanes.push([frame]);
  }
  return lanes;
}

/**
 * Places one resource's bookings, sorted by start, in its column. Blocks that
 * overlap, such as a no-show and the booking that replaced it, share the width.
 */
export function layOutBookings(
  bookings: PanelBooking[],
  scale: TimeScale,
  column: ColumnLayout,
): BookingFrame[] {
  const frames = bookings.map((booking) => {
    const { top, height } = toVerticalFrame(scale, booking);
    return { booking, top, height: Math.max(height, column.minBlockHeight) };
  });
  return groupOverlappingFrames(frames).flatMap((group) => {
    const lanes = assignLanes(group);
    const width = column.width / lanes.length;
    return lanes.flatMap((lane, laneIndex) =>
      lane.map((frame) => ({
        ...frame,
        left: column.left + laneIndex * width,
        width,
      })),
    );
  });
}
