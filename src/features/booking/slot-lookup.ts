import type { DaySlots, Slot } from '@/services/api/generated';

export function countFreeSlots(day: DaySlots): number {
  return day.slots.filter(({ status }) => status === 'free').length;
}

export function findSlot(
  days: DaySlots[],
  start: string | null,
): { day: DaySlots; slot: Slot } | undefined {
  if (!start) return undefined;
  for (const day of days) {
    const slot = day.slots.find(
      (candidate) => Date.parse(candidate.start) === Date.parse(start),
    );
    if (slot) return { day, slot };
  }
  return undefined;
}

/** The picked date, else the chosen slot's, else the first with a free slot, else the first with any slot. */
export function findVisibleDay(
  days: DaySlots[],
  { date, start }: { date: string | null; start: string | null },
): DaySlots | undefined {
  return (
    days.find((day) => day.date === date) ??
    findSlot(days, start)?.day ??
    days.find((day) => countFreeSlots(day) > 0) ??
    days.find((day) => day.slots.length > 0) ??
    days[0]
  );
}
