import { getDayStartMs } from '../../utils/local-time.ts';
import { subtractRanges } from '../../utils/time-range.ts';
import {
  getClosedRanges,
  getOpeningRange,
} from '../availability/opening-hours.ts';
import type { ClosureRange, Schedule } from '../availability/schedule.ts';
import { listBookableDates } from '../availability/slots.ts';
import type { OpenState } from './schemas.ts';

/** Follows the weekly hours and the closures of the whole business, as far as the last bookable date. */
export function getOpenState(
  schedule: Schedule,
  closures: ClosureRange[],
  nowMs: number,
): OpenState {
  const dates = listBookableDates(schedule, nowMs);
  const openRanges = dates.flatMap((date) => {
    const opening = getOpeningRange(schedule, date);
    if (!opening) return [];
    const closedRanges = closures
      .filter(({ resourceId }) => resourceId === null)
      .flatMap((closure) => getClosedRanges(closure, date, opening));
    return subtractRanges([opening], closedRanges);
  });

  const nextOpenRange = openRanges.find(({ end }) => end > nowMs);
  if (!nextOpenRange || nextOpenRange.start > nowMs) {
    const opensAt = toInstantOrNull(nextOpenRange?.start);
    return { isOpen: false, closesAt: null, opensAt };
  }
  // Subtracting joins an opening that ends just as the next one starts.
  const horizon = { start: nowMs, end: getDayStartMs(dates.at(-1) as string) };
  const [nextClosedRange] = subtractRanges([horizon], openRanges);
  const closesAt = toInstantOrNull(nextClosedRange?.start);
  return { isOpen: true, closesAt, opensAt: null };
}

function toInstantOrNull(instantMs: number | undefined): string | null {
  return instantMs === undefined ? null : new Date(instantMs).toISOString();
}
