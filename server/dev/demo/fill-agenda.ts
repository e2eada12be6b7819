import type { BookingStatus } from '../../src/db/tables/bookings.ts';
import type { Slot } from '../../src/features/availability/slots.ts';
import {
  addDays,
  DAY_MS,
  getLocalDate,
  getWeekday,
  listDates,
} from '../../src/utils/local-time.ts';
import {
  toInstantMs,
  type DemoAgenda,
  type DemoCustomer,
} from './DemoAgenda.ts';
import { pickItem, type Random } from './random.ts';

/** Catalog indexes. A combination is repeated to make it more frequent. */
const SERVICE_COMBINATIONS = {
  barber: [[0], [0], [0], [0], [0, 1], [0, 1], [1], [1], [2], [3], [4]],
  pitch: [[0], [0], [0], [0], [1]],
};
const DEMAND_BY_WEEKDAY = [0.6, 0.55, 0.5, 0.55, 0.62, 0.75, 0.85];
const FUTURE_DAY_COUNT = 13;

interface FillOptions {
  customers: DemoCustomer[];
  historyDayCount: number;
  random: Random;
}

/** Fills the time that the planned bookings left, more thinly the further ahead it is. */
export function fillAgenda(agenda: DemoAgenda, options: FillOptions): void {
  const today = getLocalDate(agenda.now.getTime());
  const dates = listDates(
    addDays(today, -options.historyDayCount),
    addDays(today, FUTURE_DAY_COUNT),
  );
  for (const date of dates) {
    for (const resourceIndex of agenda.schedule.resources.keys()) {
      fillResourceDay(agenda, date, resourceIndex, options);
    }
  }
}

function fillResourceDay(
  agenda: DemoAgenda,
  date: string,
  resourceIndex: number,
  { customers, random }: FillOptions,
): void {
  const nowMs = agenda.now.getTime();
  const choices = SERVICE_COMBINATIONS[agenda.schedule.type].map((indexes) => {
    const selection = agenda.selectServices(indexes, resourceIndex);
    return { selection, slots: agenda.listFreeSlots(date, selection) };
  });

  let bookedUntilMs = 0;
  for (const candidate of choices[0]?.slots ?? []) {
    if (candidate.start < bookedUntilMs) continue;
    if (random() > getDemand(agenda, date, candidate)) continue;
    const { selection, slots } = pickItem(random, choices);
    const slot = slots.find(({ start }) => start === candidate.start);
    if (!slot) continue;

    const hasEnded = slot.end <= nowMs;
    // Taking customers in turn keeps each within the limit of future bookings.
    const customer = hasEnded
      ? pickItem(random, customers)
      : (customers[agenda.bookings.length % customers.length] as DemoCustomer);
    const status = hasEnded ? pickOutcome(random) : 'confirmed';
    agenda.addBooking({ date, selection, customer, status }, slot);
    bookedUntilMs = slot.end;
  }
}

/** The probability that a free start gets booked. */
function getDemand(agenda: DemoAgenda, date: string, slot: Slot): number {
  const daysAhead = Math.max(0, (slot.start - agenda.now.getTime()) / DAY_MS);
  const isOffPeak =
    agenda.schedule.type === 'pitch' && slot.start < toInstantMs(date, '18:00');
  const demand = DEMAND_BY_WEEKDAY[getWeekday(date)] as number;
  return demand * 0.85 ** daysAhead * (isOffPeak ? 0.3 : 1);
}

function pickOutcome(random: Random): BookingStatus {
  const value = random();
  if (value < 0.03) return 'noshow';
  return value < 0.08 ? 'cancelled' : 'completed';
}
