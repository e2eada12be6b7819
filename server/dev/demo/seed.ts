import type { AppContext } from '../../src/context.ts';
import type { Database } from '../../src/db/database.ts';
import { getLocalDate } from '../../src/utils/local-time.ts';
import { MODA_ARENA, OTHER_BUSINESSES, USTA_MAKAS } from './businesses.ts';
import type { DemoAgenda, DemoBooking, DemoCustomer } from './DemoAgenda.ts';
import { fillAgenda } from './fill-agenda.ts';
import { PERSON_BY_ROLE, RESIDENTS, type Person } from './people.ts';
import { createRandom } from './random.ts';
import { seedBusiness, type SeedContext } from './seed-business.ts';
import {
  planCustomerBookings,
  seedFavoritesAndAlerts,
} from './seed-customer.ts';
import { seedNotices } from './seed-notices.ts';
import {
  seedClosures,
  seedCustomerNotes,
  seedMembers,
  seedSeries,
} from './seed-panel.ts';

const RANDOM_SEED = 1453;
const HISTORY_DAY_COUNT = 90;
const INSERT_BATCH_SIZE = 1000;

type DemoRole = keyof typeof PERSON_BY_ROLE;

export const DEMO_LOGINS = Object.entries(PERSON_BY_ROLE).map(
  ([role, { phone }]) => ({ role: role as DemoRole, phone }),
);

/** Fills an empty database with a fictional Istanbul, relative to the clock. */
export async function seedDemoData({
  db,
  clock,
}: Pick<AppContext, 'db' | 'clock'>): Promise<void> {
  const now = clock.now();
  await db.transaction().execute(async (transaction) => {
    const context: SeedContext = {
      db: transaction,
      now,
      today: getLocalDate(now.getTime()),
      userIdByPhone: await seedUsers(transaction, now),
    };
    const barber = await seedBarbershop(context);
    const pitch = await seedPitch(context);
    const scenario = planCustomerBookings(context, barber, pitch);
    const random = createRandom(RANDOM_SEED);
    // The first customers of these two businesses have only planned bookings.
    for (const agenda of [barber, pitch]) {
      const customers = agenda.customers.slice(4);
      fillAgenda(agenda, {
        customers,
        historyDayCount: HISTORY_DAY_COUNT,
        random,
      });
    }
    const others = await seedOtherBusinesses(context);
    for (const agenda of others) {
      fillAgenda(agenda, {
        customers: agenda.customers,
        historyDayCount: 0,
        random,
      });
    }

    await insertBookings(
      transaction,
      [barber, pitch, ...others].flatMap(({ bookings }) => bookings),
    );
    await seedFavoritesAndAlerts(context, scenario);
    await seedNotices(context, scenario);
  });
}

/** Returns the user ids by phone. */
async function seedUsers(
  db: Database,
  createdAt: Date,
): Promise<Map<string, string>> {
  const users = await db
    .insertInto('users')
    .values(
      [...Object.values(PERSON_BY_ROLE), ...RESIDENTS]
        .filter(({ hasAccount }) => hasAccount)
        .map(({ name, phone }) => ({ name, phone, createdAt })),
    )
    .returning(['id', 'phone'])
    .execute();
  return new Map(users.map(({ id, phone }) => [phone, id]));
}

async function seedBarbershop(context: SeedContext): Promise<DemoAgenda> {
  const agenda = await seedBusiness(context, USTA_MAKAS, {
    owner: PERSON_BY_ROLE.barberOwner,
    customers: [PERSON_BY_ROLE.customer, ...RESIDENTS],
  });
  await seedClosures(context, agenda);
  await seedMembers(context, agenda);
  await seedCustomerNotes(
    context,
    agenda,
    agenda.customers[0] as DemoCustomer,
    agenda.customers[1] as DemoCustomer,
  );
  return agenda;
}

async function seedPitch(context: SeedContext): Promise<DemoAgenda> {
  const agenda = await seedBusiness(context, MODA_ARENA, {
    owner: PERSON_BY_ROLE.pitchOwner,
    customers: [PERSON_BY_ROLE.customer, ...RESIDENTS.slice(100, 260)],
  });
  const plans = [
    { dayOffset: 3, startTime: '21:00', remainingWeekCount: 2 },
    { dayOffset: 0, startTime: '21:00', agreedPriceKurus: 260_000 },
    { dayOffset: 1, startTime: '20:00' },
    { dayOffset: 4, startTime: '23:00', agreedPriceKurus: 250_000 },
  ];
  for (const [index, plan] of plans.entries()) {
    const customer = agenda.customers[index] as DemoCustomer;
    await seedSeries(context, agenda, { ...plan, customer });
  }
  return agenda;
}

async function seedOtherBusinesses(
  context: SeedContext,
): Promise<DemoAgenda[]> {
  const owners = RESIDENTS.filter(({ hasAccount }) => hasAccount);
  const agendas: DemoAgenda[] = [];
  for (const [index, business] of OTHER_BUSINESSES.entries()) {
    const firstIndex = 30 + index * 35;
    agendas.push(
      await seedBusiness(context, business, {
        owner: owners[index] as Person,
        customers: RESIDENTS.slice(firstIndex, firstIndex + 100),
      }),
    );
  }
  return agendas;
}

async function insertBookings(
  db: Database,
  bookings: DemoBooking[],
): Promise<void> {
  for (let index = 0; index < bookings.length; index += INSERT_BATCH_SIZE) {
    await db
      .insertInto('bookings')
      .values(bookings.slice(index, index + INSERT_BATCH_SIZE))
      .execute();
  }
}
