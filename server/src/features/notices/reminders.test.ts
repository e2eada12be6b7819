import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { listNoticesOfKind } from '../../../test/notice-factories.ts';
import { MONDAY, toInstant } from '../../../test/time.ts';
import { runSweeps } from '../../jobs/sweeps.ts';

/** Books Monday 18:00 at a business that is open until 22:00 and has no cutoff. */
async function createBooking(server) {
  const business = await createTestBusiness(server, {
    weeklyHours: [{ day: 1, open: '09:00', close: '22:00' }],
    cancelCutoffMin: 0,
  });
  const user = await createTestUser(server);
  const { body } = await postBooking(
    user,
    business,
    toInstant(MONDAY, '18:00'),
  ).expect(201);
  return { business, user, bookingPath: `/bookings/${body.id}` };
}

function sweepAt(server, time) {
  server.clock.setTime(MONDAY, time);
  return runSweeps(server.context);
}

function listReminderPushes(server) {
  return server.pushGateway.sends.filter(
    ({ notice }) => notice.title === 'Randevun yaklaşıyor',
  );
}

test.for([
  ['15:59', 0],
  ['16:00', 1],
  ['17:59', 1],
  ['18:00', 0],
])(
  'a first sweep at %s writes %i reminders for 18:00',
  async ([time, expectedCount], { server }) => {
    const { user } = await createBooking(server);

    await sweepAt(server, time);

    expect(await listNoticesOfKind(user, 'reminder')).toHaveLength(
      expectedCount,
    );
  },
);

test('repeated sweeps on two instances push one reminder', async ({
  server,
  startInstance,
}) => {
  await createBooking(server);
  const otherServer = await startInstance();

  await Promise.all([sweepAt(server, '16:00'), sweepAt(otherServer, '16:00')]);
  await sweepAt(server, '16:01');
  await server.deliverPushes();

  expect(listReminderPushes(server)).toHaveLength(1);
});

test.for(['customer', 'staff'])(
  'a booking cancelled by %s gets no reminder',
  async (role, { server }) => {
    const { business, user, bookingPath } = await createBooking(server);
    server.clock.setTime(MONDAY, '15:00');
    await (role === 'customer'
      ? user.api.delete(bookingPath)
      : business.owner.api
          .patch(`${business.panelPath}${bookingPath}`)
          .send({ status: 'cancelled' }));

    await sweepAt(server, '16:00');

    expect(await listNoticesOfKind(user, 'reminder')).toEqual([]);
  },
);

test('a booking moved to 20:00 gets one reminder, at 18:00, that says 20:00', async ({
  server,
}) => {
  const { user, bookingPath } = await createBooking(server);
  server.clock.setTime(MONDAY, '12:00');
  await user.api.patch(bookingPath).send({ start: toInstant(MONDAY, '20:00') });

  await sweepAt(server, '16:00');
  await sweepAt(server, '18:00');

  expect(await listNoticesOfKind(user, 'reminder')).toMatchObject([
    {
      sentAt: toInstant(MONDAY, '18:00'),
      body: 'Usta Makas · 11 Ocak Pazartesi, 20:00',
    },
  ]);
});

test('a booking made at 17:15 for 18:00 gets only a confirmation', async ({
  server,
}) => {
  server.clock.setTime(MONDAY, '17:15');
  const { user } = await createBooking(server);

  await sweepAt(server, '17:16');

  expect((await user.api.get('/notices')).body.items).toMatchObject([
    { kind: 'confirm' },
  ]);
});

test('a delayed reminder is not pushed once its booking has begun', async ({
  server,
}) => {
  await createBooking(server);
  await sweepAt(server, '16:00');
  server.clock.setTime(MONDAY, '18:00');

  await server.deliverPushes();

  expect(listReminderPushes(server)).toEqual([]);
});

test('a delayed reminder is not pushed once its booking is cancelled', async ({
  server,
}) => {
  const { user, bookingPath } = await createBooking(server);
  await sweepAt(server, '16:00');
  await user.api.delete(bookingPath);

  await server.deliverPushes();

  expect(listReminderPushes(server)).toEqual([]);
});
