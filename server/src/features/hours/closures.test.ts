import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createAsOwner,
  createTestBooking,
  createUserWithAlert,
  getAsOwner,
  getDaySlots,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import {
  FRIDAY,
  MONDAY,
  THURSDAY,
  toInstant,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/time.ts';

const TUESDAY_HOLIDAY = { startDate: TUESDAY, endDate: TUESDAY };
const TUESDAY_MORNING = {
  start: toInstant(TUESDAY, '09:00'),
  end: toInstant(TUESDAY, '12:00'),
};

test('a holiday leaves its date closed and empty', async ({ server }) => {
  const business = await createTestBusiness(server);

  await createAsOwner(business, '/closures', TUESDAY_HOLIDAY);

  expect(await getDaySlots(business, TUESDAY)).toMatchObject({
    isClosed: true,
    slots: [],
  });
});

test('Thursday is bookable after a holiday from Monday to Wednesday', async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  await createAsOwner(business, '/closures', {
    startDate: MONDAY,
    endDate: WEDNESDAY,
  });

  expect((await getDaySlots(business, THURSDAY)).slots).toHaveLength(20);
});

test("a holiday lists its own night's bookings, not those of the night before", async ({
  server,
}) => {
  const pitch = await createTestPitch(server);
  await createTestBooking(pitch, toInstant(TUESDAY, '01:00'));
  const booking = await createTestBooking(pitch, toInstant(WEDNESDAY, '01:00'));

  const { body } = await sendAsOwner(
    pitch,
    'post',
    '/closures',
    TUESDAY_HOLIDAY,
  ).expect(409);

  expect(body.affectedBookings).toMatchObject([{ id: booking.id }]);
});

test("one resource's closed block lists only its overlapping bookings", async ({
  server,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const [emre, hakan] = business.resources;
  const booking = await createTestBooking(
    business,
    toInstant(TUESDAY, '11:30'),
  );
  await createTestBooking(business, toInstant(TUESDAY, '12:00'));
  await createTestBooking(business, toInstant(TUESDAY, '11:30'), {
    resourceId: hakan.id,
  });

  const { body } = await sendAsOwner(business, 'post', '/closures', {
    ...TUESDAY_MORNING,
    resourceId: emre.id,
  }).expect(409);

  expect(body.affectedBookings).toMatchObject([{ id: booking.id }]);
});

test('a cancellation that a closure causes notifies no alert', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const customer = await createUserWithAlert(
    server,
    business,
    toInstant(TUESDAY, '10:00'),
  );

  await createAsOwner(business, '/closures?onAffected=cancel', TUESDAY_HOLIDAY);

  expect((await customer.api.get('/notices')).body.items).toEqual([]);
});

test('of a simultaneous booking and closure, exactly one is saved', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const customer = await createTestUser(server);

  const replies = await Promise.all([
    postBooking(customer, business, toInstant(TUESDAY, '10:00')),
    sendAsOwner(business, 'post', '/closures', TUESDAY_HOLIDAY),
  ]);

  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test.for([
  ['body', {}],
  ['body', { ...TUESDAY_HOLIDAY, ...TUESDAY_MORNING }],
  ['end', { ...TUESDAY_MORNING, end: TUESDAY_MORNING.start }],
  ['endDate', { startDate: TUESDAY, endDate: MONDAY }],
  ['startDate', { startDate: '2027-02-30', endDate: '2027-03-01' }],
])('an invalid %s is refused: %j', async ([field, closure], { server }) => {
  const business = await createTestBusiness(server);

  const { body } = await sendAsOwner(
    business,
    'post',
    '/closures',
    closure,
  ).expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

test('the list omits past closures and is ordered by start', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  await createAsOwner(business, '/closures', {
    startDate: FRIDAY,
    endDate: FRIDAY,
    reason: 'Bayram',
  });
  await createAsOwner(business, '/closures', {
    startDate: MONDAY,
    endDate: MONDAY,
  });
  await createAsOwner(business, '/closures', {
    ...TUESDAY_MORNING,
    resourceId: business.resources[0].id,
  });
  server.clock.setTime(TUESDAY, '08:00');

  expect((await getAsOwner(business, '/closures')).items).toMatchObject([
    { ...TUESDAY_MORNING, resourceName: 'Emre' },
    { startDate: FRIDAY, reason: 'Bayram' },
  ]);
});

test('deleting a closure reopens its time', async ({ server }) => {
  const business = await createTestBusiness(server);
  const closure = await createAsOwner(business, '/closures', TUESDAY_HOLIDAY);

  await sendAsOwner(business, 'delete', `/closures/${closure.id}`).expect(204);

  expect((await getDaySlots(business, TUESDAY)).slots).toHaveLength(20);
});

test('deleting a holiday that is under way reopens today and keeps its past days closed', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const closure = await createAsOwner(business, '/closures', {
    startDate: MONDAY,
    endDate: FRIDAY,
  });
  server.clock.setTime(WEDNESDAY, '08:00');

  await sendAsOwner(business, 'delete', `/closures/${closure.id}`).expect(204);

  expect((await getDaySlots(business, TUESDAY)).isClosed).toBe(true);
  expect((await getDaySlots(business, WEDNESDAY)).isClosed).toBe(false);
});

/** Deletes, on Tuesday at noon, a pitch's closure from Monday 10:00 to Wednesday 10:00. */
async function deleteRunningClosure(server) {
  const pitch = await createTestPitch(server);
  const { id } = await createAsOwner(pitch, '/closures', {
    start: toInstant(MONDAY, '10:00'),
    end: toInstant(WEDNESDAY, '10:00'),
  });
  server.clock.setTime(TUESDAY, '12:00');
  await sendAsOwner(pitch, 'delete', `/closures/${id}`).expect(204);
  return pitch;
}

test("a deleted closure still covers yesterday's hours after midnight", async ({
  server,
}) => {
  const pitch = await deleteRunningClosure(server);

  const report = await getAsOwner(pitch, '/reports', {
    from: MONDAY,
    to: MONDAY,
  });

  expect(report.occupancyPercent).toBeNull();
});

test('the past part of a deleted closure is not listed', async ({ server }) => {
  const pitch = await deleteRunningClosure(server);

  expect((await getAsOwner(pitch, '/closures')).items).toEqual([]);
});

test("a closure's bounds are rounded outward to whole minutes", async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  const closure = await createAsOwner(business, '/closures', {
    start: '2027-01-12T09:00:30Z',
    end: '2027-01-12T20:59:59Z',
  });

  expect(closure).toMatchObject({
    start: '2027-01-12T09:00:00.000Z',
    end: '2027-01-12T21:00:00.000Z',
  });
});
