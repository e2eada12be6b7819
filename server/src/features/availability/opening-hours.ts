import {
  addDays,
  DAY_MS,
  getDayStartMs,
  getLocalDate,
  getSpanMin,
  getWeekday,
  MINUTE_MS,
  parseTimeOfDay,
} from '../../utils/local-time.ts';
import {
  clipRanges,
  subtractRanges,
  type TimeRange,
} from '../../utils/time-range.ts';
import type {
  ClosureRange,
  DayHours,
  ResourceVersion,
  Schedule,
  ScheduleResource,
} from './schedule.ts';

/** The weekly hours in force on `date`. The first version also covers earlier dates. */
function getWeeklyHours(schedule: Schedule, date: string): DayHours[] {
  const version =
    schedule.hoursVersions.findLast((item) => item.effectiveDate <= date) ??
    schedule.hoursVersions[0];
  return version?.weeklyHours ?? [];
}

/** Undefined for dates before the resource's first version. */
export function getResourceVersion(
  resource: ScheduleResource,
  date: string,
): ResourceVersion | undefined {
  return resource.versions.findLast((item) => item.effectiveDate <= date);
}

/** The opening that begins on `date`, or null on a closed weekday. */
export function getOpeningRange(
  schedule: Schedule,
  date: string,
): TimeRange | null {
  const hours = findDayHours(getWeeklyHours(schedule, date), date);
  return hours ? createDayRange(date, hours.open, hours.close) : null;
}

/** The date on which the opening that contains the instant began; otherwise its calendar date. */
export function getBusinessDate(schedule: Schedule, instantMs: number): string {
  const date = getLocalDate(instantMs);
  const previousDate = addDays(date, -1);
  const previousOpening = getOpeningRange(schedule, previousDate);
  return previousOpening && instantMs < previousOpening.end
    ? previousDate
    : date;
}

/** The instant of `time` on a business date; a time in the opening's part after midnight is on the next day. */
export function getBusinessInstantMs(
  schedule: Schedule,
  date: string,
  time: string,
): number {
  const instantMs = getDayStartMs(date) + parseTimeOfDay(time) * MINUTE_MS;
  const opening = getOpeningRange(schedule, date);
  return opening && instantMs + DAY_MS < opening.end
    ? instantMs + DAY_MS
    : instantMs;
}

/** The resource's recurring breaks during the opening that begins on `date`. */
export function getBreakRanges(
  version: ResourceVersion,
  date: string,
  opening: TimeRange,
): (TimeRange & { label: string })[] {
  return version.breaks
    .filter(({ weekdays }) => weekdays.includes(getWeekday(date)))
    .map(({ startTime, endTime, label }) => ({
      ...alignToOpening(createDayRange(date, startTime, endTime), opening),
      label,
    }));
}

/** When the resource works on a business date: its hours within the business's, less breaks and closures. */
export function getWorkingRanges(
  schedule: Schedule,
  resource: ScheduleResource,
  date: string,
  closures: ClosureRange[],
): TimeRange[] {
  const opening = getOpeningRange(schedule, date);
  const version = getResourceVersion(resource, date);
  if (!opening || !version?.active) return [];

  const closedRanges = filterResourceClosures(closures, resource.id).flatMap(
    (closure) => getClosedRanges(closure, date, opening),
  );
  return subtractRanges(getShiftRanges(version, date, opening), [
    ...getBreakRanges(version, date, opening),
    ...closedRanges,
  ]);
}

/** Whether no resource has an open minute on a business date. */
export function isBusinessClosed(
  schedule: Schedule,
  date: string,
  closures: ClosureRange[],
): boolean {
  return schedule.resources.every(
    (resource) =>
      getWorkingRanges(schedule, resource, date, closures).length === 0,
  );
}

/** The closures of the whole business and those of one resource. */
export function filterResourceClosures<Closure extends ClosureRange>(
  closures: Closure[],
  resourceId: string,
): Closure[] {
  return closures.filter(
    (closure) => !closure.resourceId || closure.resourceId === resourceId,
  );
}

/** What a closure covers of the opening that begins on `date`. */
export function getClosedRanges(
  closure: ClosureRange,
  date: string,
  opening: TimeRange,
): TimeRange[] {
  if (closure.startDate && closure.endDate) {
    const isHoliday = closure.startDate <= date && date <= closure.endDate;
    return isHoliday ? [opening] : [];
  }
  return clipRanges([closure], opening);
}

/** The resource's own hours within the opening that begins on `date`. */
export function getShiftRanges(
  version: ResourceVersion,
  date: string,
  opening: TimeRange,
): TimeRange[] {
  if (!version.weeklyHours) return [opening];
  const hours = findDayHours(version.weeklyHours, date);
  if (!hours) return [];
  const shift = createDayRange(date, hours.open, hours.close);
  return clipRanges([alignToOpening(shift, opening)], opening);
}

function findDayHours(
  weeklyHours: DayHours[],
  date: string,
): DayHours | undefined {
  const weekday = getWeekday(date);
  return weeklyHours.find(({ day }) => day === weekday);
}

function createDayRange(
  date: string,
  startTime: string,
  endTime: string,
): TimeRange {
  const start = getDayStartMs(date) + parseTimeOfDay(startTime) * MINUTE_MS;
  return { start, end: start + getSpanMin(startTime, endTime) * MINUTE_MS };
}

/** 00:30–01:00 within an opening of 10:00–02:00 is on the next calendar day. */
function alignToOpening(range: TimeRange, opening: TimeRange): TimeRange {
  return range.end <= opening.start
    ? { start: range.start + DAY_MS, end: range.end + DAY_MS }
    : range;
}
