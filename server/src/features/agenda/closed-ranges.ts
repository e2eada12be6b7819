import {
  clipRanges,
  subtractRanges,
  type TimeRange,
} from '../../utils/time-range.ts';
import {
  filterResourceClosures,
  getBreakRanges,
  getClosedRanges,
  getOpeningRange,
  getResourceVersion,
  getShiftRanges,
} from '../availability/opening-hours.ts';
import type {
  Closure,
  Schedule,
  ScheduleResource,
} from '../availability/schedule.ts';
import type { ClosedRangeKind } from './schemas.ts';

interface ClosedRange extends TimeRange {
  kind: ClosedRangeKind;
  label: string;
}

/**
 * The parts of a date's opening in which the resource does not work. Where
 * causes overlap, a closure takes precedence, then time off shift, then a break.
 */
export function listClosedRanges(
  schedule: Schedule,
  resource: ScheduleResource,
  date: string,
  closures: Closure[],
): ClosedRange[] {
  const opening = getOpeningRange(schedule, date);
  if (!opening) return [];
  const version = getResourceVersion(resource, date);
  const shifts = version?.active ? getShiftRanges(version, date, opening) : [];
  const breaks = version ? getBreakRanges(version, date, opening) : [];

  const closedRanges: ClosedRange[] = [];
  function addRanges(
    ranges: TimeRange[],
    kind: ClosedRangeKind,
    label: string,
  ): void {
    for (const { start, end } of subtractRanges(ranges, closedRanges)) {
      closedRanges.push({ start, end, kind, label });
    }
  }

  for (const closure of filterResourceClosures(closures, resource.id)) {
    const ranges = getClosedRanges(closure, date, opening);
    addRanges(ranges, 'closure', closure.reason);
  }
  addRanges(subtractRanges([opening], shifts), 'off_shift', '');
  for (const breakRange of breaks) {
    addRanges(clipRanges([breakRange], opening), 'break', breakRange.label);
  }
  return closedRanges.sort((left, right) => left.start - right.start);
}
