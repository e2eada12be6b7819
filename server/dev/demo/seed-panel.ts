import { getSeriesHorizonDate } from '../../src/features/availability/horizon.ts';
import { insertClosure } from '../../src/features/hours/repository.ts';
import { insertMember } from '../../src/features/members/repository.ts';
import { addDays, getWeekday, listDates } from '../../src/utils/local-time.ts';
import { toTimeRange } from '../../src/utils/time-range.ts';
import {
  toInstantMs,
  type DemoAgenda,
  type DemoCustomer,
} from './DemoAgenda.ts';
import { INVITED_PHONE, PERSON_BY_ROLE } from './people.ts';
import type { SeedContext } from './seed-business.ts';

const HOLIDAY_DAY_OFFSET = 9;
const SERIES_HISTORY_DAYS = 8 * 7;

/** A holiday, and one barber's morning off. */
export async function seedClosures(
  { db, today }: SeedContext,
  agenda: DemoAgenda,
): Promise<void> {
  const { businessId, resources } = agenda.schedule;
  const holiday = addDays(today, HOLIDAY_DAY_OFFSET);
  const absenceDate = addDays(today, 2);
  const rows = [
    await insertClosure(db, {
      businessId,
      resourceId: null,
      startAt: new Date(toInstantMs(holiday, '00:00')),
      endAt: new Date(toInstantMs(addDays(holiday, 1), '00:00')),
      startDate: holiday,
      endDate: holiday,
      reason: 'Tadilat',
    }),
    await insertClosure(db, {
      businessId,
      resourceId: resources[1]?.id ?? null,
      startAt: new Date(toInstantMs(absenceDate, '10:00')),
      endAt: new Date(toInstantMs(absenceDate, '12:00')),
      startDate: null,
      endDate: null,
      reason: 'Diş randevusu',
    }),
  ];
  agenda.occupancy.closures.push(
    ...rows.map((row) => ({ ...row, ...toTimeRange(row) })),
  );
}

/** An agenda-only member and a pending invitation. */
export async function seedMembers(
  { db, now }: SeedContext,
  { schedule: { businessId } }: DemoAgenda,
): Promise<void> {
  await insertMember(db, {
    businessId,
    name: 'Emre',
    phone: PERSON_BY_ROLE.agendaMember.phone,
    permissions: ['agenda'],
    createdAt: now,
  });
  await insertMember(db, {
    businessId,
    name: 'Hakan',
    phone: INVITED_PHONE,
    permissions: ['agenda', 'bookings', 'customers'],
    createdAt: now,
  });
}

/** A regular with a note, and a customer who was blocked after three no-shows. */
export async function seedCustomerNotes(
  { db, today }: SeedContext,
  agenda: DemoAgenda,
  regular: DemoCustomer,
  blocked: DemoCustomer,
): Promise<void> {
  const selection = agenda.selectServices([0]);
  for (const daysAgo of [40, 22, 6]) {
    const date = addDays(today, -daysAgo);
    agenda.bookSlot(
      { date, selection, customer: blocked, status: 'noshow' },
      '16:00',
    );
  }
  await db
    .updateTable('customers')
    .set({ note: 'Üç kez haber vermeden gelmedi.', isBlocked: true })
    .where('id', '=', blocked.id)
    .execute();
  await db
    .updateTable('customers')
    .set({ note: 'Yanlar 2 numara, üstler makasla. Kolonya istemiyor.' })
    .where('id', '=', regular.id)
    .execute();
}

interface SeriesPlan {
  customer: DemoCustomer;
  /** Days from today to the next occurrence. */
  dayOffset: number;
  startTime: string;
  agreedPriceKurus?: number;
  /** Open-ended when absent. */
  remainingWeekCount?: number;
}

/** A weekly hour on the second pitch that began two months ago. */
export async function seedSeries(
  { db, now, today }: SeedContext,
  agenda: DemoAgenda,
  plan: SeriesPlan,
): Promise<void> {
  const { customer, dayOffset, startTime, agreedPriceKurus } = plan;
  const selection = agenda.selectServices([0], 1);
  const startDate = addDays(today, dayOffset - SERIES_HISTORY_DAYS);
  const endDate = plan.remainingWeekCount
    ? addDays(today, dayOffset + (plan.remainingWeekCount - 1) * 7)
    : null;
  const generatedUntilDate = endDate ?? getSeriesHorizonDate(now);
  const { id: seriesId } = await db
    .insertInto('bookingSeries')
    .values({
      businessId: agenda.schedule.businessId,
      resourceId: selection.resources[0]?.id as string,
      customerId: customer.id,
      serviceIds: selection.services.map(({ id }) => id),
      serviceDurationsMin: selection.services.map(
        ({ durationMin }) => durationMin,
      ),
      weekday: getWeekday(startDate),
      startTime,
      agreedPriceKurus,
      startDate,
      endDate,
      generatedUntilDate,
      createdBy: agenda.ownerId,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const dates = listDates(startDate, generatedUntilDate).filter(
    (_, index) => index % 7 === 0,
  );
  for (const date of dates) {
    agenda.bookSlot(
      { date, selection, customer, seriesId, totalKurus: agreedPriceKurus },
      startTime,
    );
  }
}
