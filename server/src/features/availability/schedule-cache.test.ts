import { expect } from 'vitest';
import { getSlots } from '../../../test/booking-factories.ts';
import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { sendAsOwner } from '../../../test/panel-factories.ts';
import { toInstant, TUESDAY } from '../../../test/time.ts';

const START = toInstant(TUESDAY, '09:00');
const AFTERNOON_HOURS = '[{"day": 2, "open": "13:00", "close": "19:00"}]';

/** A business whose schedule this process has cached. */
async function createCachedBusiness(server) {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  await getSlots(user, business, TUESDAY).expect(200);
  return { business, user };
}

// Plain SQL stands for another instance: this process learns nothing of the write.
test.for([
  [`update hours_versions set weekly_hours = '${AFTERNOON_HOURS}'`, 12],
  [
    `insert into hours_versions select id, '${TUESDAY}', '${AFTERNOON_HOURS}' from businesses`,
    12,
  ],
  ['delete from hours_versions', 0],
  ['update resource_versions set active = false', 0],
  [`update resources set archived_at = '${START}'`, 0],
  ['update services set duration_min = 600', 1],
  ['update businesses set slot_step_min = 60', 10],
])(
  'after "%s", the grid has %i slots',
  async ([statement, expectedCount], { server }) => {
    const { business, user } = await createCachedBusiness(server);

    await server.pool.query(statement);

    const { body } = await getSlots(user, business, TUESDAY);
    expect(body.slots).toHaveLength(expectedCount);
  },
);

test("another instance's price rule prices the next grid", async ({
  server,
}) => {
  const { business, user } = await createCachedBusiness(server);

  await server.pool.query(`
    insert into price_rules (business_id, service_id, weekdays, start_time, end_time, price_kurus)
    select business_id, id, '{2}', '09:00', '10:00', 9900 from services
  `);

  const { body } = await getSlots(user, business, TUESDAY);
  expect(body.slots[0].totalKurus).toBe(9900);
});

test('a slot that another instance removed cannot be booked', async ({
  server,
}) => {
  const { business, user } = await createCachedBusiness(server);

  await server.pool.query('update resource_versions set active = false');

  const { body } = await postBooking(user, business, START);
  expect(body.code).toBe('slot_unavailable');
});

test("Discover follows another instance's hours", async ({ server }) => {
  const { user } = await createCachedBusiness(server);

  await server.pool.query(
    `update hours_versions set weekly_hours = '${AFTERNOON_HOURS}'`,
  );

  const { body } = await user.api.get('/businesses');
  expect(body.items[0].nextFreeSlotStart).toBe(toInstant(TUESDAY, '13:00'));
});

test('a business that another instance closed has no grid', async ({
  server,
}) => {
  const { business, user } = await createCachedBusiness(server);

  await server.pool.query(`update businesses set archived_at = '${START}'`);

  expect((await getSlots(user, business, TUESDAY)).status).toBe(404);
});

test('hours that were rolled back do not reach the grid', async ({
  server,
}) => {
  const { business, user } = await createCachedBusiness(server);
  await postBooking(user, business, START).expect(201);

  await sendAsOwner(business, 'put', '/hours', {
    weeklyHours: JSON.parse(AFTERNOON_HOURS),
  }).expect(409);

  const { body } = await getSlots(user, business, TUESDAY);
  expect(body.slots).toHaveLength(20);
});
