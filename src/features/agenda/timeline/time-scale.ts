import type { AgendaDay, TimeRange } from '@/services/api/generated';
import { HOUR_MS, MINUTE_MS, toInstant } from '@/utils/dates';

/** Whole hours since a business date's midnight; `endHour` can exceed 24. */
interface HourRange {
  startHour: number;
  endHour: number;
}

/** Maps the instants of one business date to vertical offsets, in points. */
export interface TimeScale {
  startMs: number;
  hourCount: number;
  hourHeight: number;
  height: number;
}

export interface VerticalFrame {
  top: number;
  height: number;
}

const CLOSED_HOUR_RANGE: HourRange = { startHour: 9, endHour: 19 };

function getMidnightMs(date: string): number {
  return Date.parse(toInstant(date, '00:00'));
}

/** The hours that cover every opening and booking of `days`. */
export function getHourRange(days: AgendaDay[]): HourRange {
  const hours = days.flatMap(({ date, opening, bookings }) => {
    const midnightMs = getMidnightMs(date);
    return [...(opening ? [opening] : []), ...bookings]
      .flatMap(({ start, end }) => [start, end])
      .map((instant) => (Date.parse(instant) - midnightMs) / HOUR_MS);
  });
  if (days.every(({ opening }) => !opening)) {
    hours.push(CLOSED_HOUR_RANGE.startHour, CLOSED_HOUR_RANGE.endHour);
  }
  return {
    startHour: Math.floor(Math.min(...hours)),
    endHour: Math.ceil(Math.max(...hours)),
  };
}

export function createTimeScale(
  date: string,
  { startHour, endHour }: HourRange,
  hourHeight: number,
): TimeScale {
  const hourCount = endHour - startHour;
  return {
    startMs: getMidnightMs(date) + startHour * HOUR_MS,
    hourCount,
    hourHeight,
    height: hourCount * hourHeight,
  };
}

function toOffset(scale: TimeScale, timeMs: number): number {
  return ((timeMs - scale.startMs) / HOUR_MS) * scale.hourHeight;
}

/** Undefined when `nowMs` is outside the scale. */
export function getNowOffset(
  scale: TimeScale,
  nowMs: number,
): number | undefined {
  const offset = toOffset(scale, nowMs);
  return offset >= 0 && offset <= scale.height ? offset : undefined;
}

/**
 * The scroll offset that shows `targetOffset` with the hour before it. It is a
 * whole hour, so that no label is cut, unless only the very end shows the target.
 */
export function getInitialScrollOffset(
  { height, hourHeight }: TimeScale,
  targetOffset: number,
  visibleHeight: number,
): number {
  const maxOffset = Math.max(0, height - visibleHeight);
  const offset = Math.min(Math.max(0, targetOffset - hourHeight), maxOffset);
  const wholeHourOffset = Math.floor(offset / hourHeight) * hourHeight;
  return targetOffset <= wholeHourOffset + visibleHeight
    ? wholeHourOffset
    : offset;
}

export function toTimeMs(scale: TimeScale, offset: number): number {
  const minutes = Math.round((offset / scale.hourHeight) * 60);
  return scale.startMs + minutes * MINUTE_MS;
}

export function toVerticalFrame(
  scale: TimeScale,
  { start, end }: TimeRange,
): VerticalFrame {
  const top = toOffset(scale, Date.parse(start));
  return { top, height: toOffset(scale, Date.parse(end)) - top };
}

/** The parts of the scale before and after the opening. */
export function listFramesOutsideOpening(
  scale: TimeScale,
  opening: TimeRange | null,
): VerticalFrame[] {
  if (!opening) return [{ top: 0, height: scale.height }];
  const openTop = toOffset(scale, Date.parse(opening.start));
  const closeTop = toOffset(scale, Date.parse(opening.end));
  return [
    { top: 0, height: openTop },
    { top: closeTop, height: scale.height - closeTop },
  ].filter(({ height }) => height > 0);
}
