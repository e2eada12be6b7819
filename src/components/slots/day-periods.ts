import { HOUR_MS, toInstant } from '@/utils/dates';

type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'afterMidnight';

const PERIOD_END_HOURS: [DayPeriod, number][] = [
  ['morning', 12],
  ['afternoon', 17],
  ['evening', 24],
  ['afterMidnight', Infinity],
];

/** Groups a business date's slots by period of the day, without empty periods. */
export function groupSlotsByPeriod<Slot extends { start: string }>(
  date: string,
  slots: Slot[],
): { period: DayPeriod; slots: Slot[] }[] {
  const midnightMs = Date.parse(toInstant(date, '00:00'));
  const getPeriod = ({ start }: Slot): DayPeriod | undefined =>
    PERIOD_END_HOURS.find(
      ([, endHour]) => Date.parse(start) < midnightMs + endHour * HOUR_MS,
    )?.[0];

  return PERIOD_END_HOURS.map(([period]) => ({
    period,
    slots: slots.filter((slot) => getPeriod(slot) === period),
  })).filter((group) => group.slots.length > 0);
}
