import { expect } from 'vitest';
import { signInTestUser } from '../../test/factories.ts';
import { test } from '../../test/fixtures.ts';
import {
  FRIDAY,
  MONDAY,
  SATURDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../test/time.ts';
import { DEMO_LOGINS, seedDemoData } from './seed.ts';

async function signInAs(server, role) {
  const { phone } = DEMO_LOGINS.find((login) => login.role === role);
  const user = await server.db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow();
  return signInTestUser(server, user);
}

async function queryRows(server, statement) {
  return (await server.pool.query(statement)).rows;
}

test('Discover lists twelve businesses, the favorites first, each with a free slot', async ({
  server,
}) => {
  await seedDemoData(server.context);
  const customer = await signInAs(server, 'customer');

  const { body } = await customer.api.get('/businesses').expect(200);

  expect(body.items.filter((card) => card.nextFreeSlotStart)).toHaveLength(12);
  expect(body.items.slice(0, 2)).toMatchObject([
    { name: 'Moda Arena', isFavorite: true },
    { name: 'Usta Makas', isFavorite: true },
  ]);
});

test('each login has the membership of its role', async ({ server }) => {
  await seedDemoData(server.context);

  const memberships = {};
  for (const { role } of DEMO_LOGINS) {
    const user = await signInAs(server, role);
    memberships[role] = (await user.api.get('/me')).body.memberships;
  }

  expect(memberships).toMatchObject({
    customer: [],
    barberOwner: [{ businessName: 'Usta Makas', isOwner: true }],
    pitchOwner: [{ businessName: 'Moda Arena', isOwner: true }],
    agendaMember: [{ businessName: 'Usta Makas', permissions: ['agenda'] }],
  });
});

test('the customer has a notice of each kind', async ({ server }) => {
  await seedDemoData(server.context);
  const customer = await signInAs(server, 'customer');

  const { body } = await customer.api.get('/notices').expect(200);

  expect(body.items.map(({ kind }) => kind)).toEqual([
    'freed',
    'confirm',
    'broadcast',
    'reminder',
    'cancel',
  ]);
});

test("the customer's active alert is on a taken slot", async ({ server }) => {
  await seedDemoData(server.context);
  const customer = await signInAs(server, 'customer');
  const [alert] = (await customer.api.get('/alerts').expect(200)).body.items;

  const { body } = await customer.api
    .get(`/businesses/${alert.businessId}/slots`)
    .query({ date: TUESDAY, serviceIds: alert.serviceIds.join() });

  expect(body.slots.find(({ start }) => start === alert.start).status).toBe(
    'taken',
  );
});

test('no customer is over the limit of three future bookings', async ({
  server,
}) => {
  await seedDemoData(server.context);

  const customersOverLimit = await queryRows(
    server,
    `select customer_id from bookings
     where status = 'confirmed' and series_id is null
     group by customer_id having count(*) > 3`,
  );

  expect(customersOverLimit).toEqual([]);
});

test.for([
  [MONDAY, '00:30'],
  [TUESDAY, '12:00'],
  [WEDNESDAY, '06:00'],
  [THURSDAY, '18:45'],
  [FRIDAY, '13:10'],
  [SATURDAY, '21:20'],
  [SUNDAY, '23:30'],
])(
  'seeded on %s at %s, the barbershop has a busy day and months of history',
  async ([date, time], { server }) => {
    server.clock.setTime(date, time);
    await seedDemoData(server.context);

    const [counts] = await queryRows(
      server,
      `select count(*) filter (where business_date = '${date}') as today_count,
       count(distinct business_date) filter (where business_date < '${date}') as past_date_count
     from bookings join businesses on businesses.id = business_id
     where name = 'Usta Makas'`,
    );

    expect(counts.today_count).toBeGreaterThanOrEqual(15);
    expect(counts.past_date_count).toBe(90);
  },
);
