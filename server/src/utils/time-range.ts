import { toIsoInstant } from './local-time.ts';

/** Half-open, in epoch milliseconds: `start` is inside, `end` is not. */
export interface TimeRange {
  start: number;
  end: number;
}

export function toTimeRange(row: { startAt: Date; endAt: Date }): TimeRange {
  return { start: row.startAt.getTime(), end: row.endAt.getTime() };
}

export function toIsoRange(range: TimeRange): { start: string; end: string } {
  return { start: toIsoInstant(range.start), end: toIsoInstant(range.end) };
}

export function hasOverlap(left: TimeRange, right: TimeRange): boolean {
  return left.start < right.end && right.start < left.end;
}

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** The parts of `ranges` that lie inside `bounds`. */
export function clipRanges(
  ranges: TimeRange[],
  bounds: TimeRange,
): TimeRange[] {
  return ranges
    .filter((range) => hasOverlap(range, bounds))
    .map((range) => ({
      start: Math.max(range.start, bounds.start),
      end: Math.min(range.end, bounds.end),
    }));
}

/** The parts of `ranges` that no range of `removals` covers. */
export function subtractRanges(
  ranges: TimeRange[],
  removals: TimeRange[],
): TimeRange[] {
  let remaining = ranges;
  for (const removal of removals) {
    remaining = remaining.flatMap((range) =>
      hasOverlap(range, removal)
        ? [
            { start: range.start, end: removal.start },
            { start: removal.end, end: range.end },
          ].filter(({ start, end }) => start < end)
        : range,
    );
  }
  return remaining;
}
