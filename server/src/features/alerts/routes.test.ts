import { describe, expect } from 'vitest';
import {
  START,
  createBookedPitch,
  listAlerts,
} from '../../../test/alert-factories.ts';
import {
  countOutcomes,
  createAlertUser,
  createTestUsers,
  listRows,
  postAlert,
} from '../../../test/booking-factories.ts';
import { createTestUser, postBooking } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { toInstant, TUESDAY } from '../../../test/time.ts';
import { expireAlerts } from './expiry.ts';

describe('setting an alert', () => {
  test('lists it with its business', async ({ server }) => {
    const { pitch } = await createBookedPitch(server);

    const user = await createAlertUser(server, pitch, START);

    expect(await listAlerts(user)).toMatchObject([
      {
        businessName: 'Moda Arena',
        start: START,
        durationMin: 60,
        resourceId: null,
        status: 'active',
      },
    ]);
  });

  test.for([
    ['21:00', 'slot_free'],
    ['20:10', 'slot_unavailable'],
  ])('at %s is refused with %s', async ([time, expectedCode], { server }) => {
    const { pitch } = await createBookedPitch(server);

    const { body } = await postAlert(
      pitch.owner,
      pitch,
      toInstant(TUESDAY, time),
    );

    expect(body.code).toBe(expectedCode);
  });

  test('on a slot that the user holds is refused', async ({ server }) => {
    const { pitch, booking } = await createBookedPitch(server);

    const { body } = await postAlert(booking.user, pitch, START);

    expect(body.code).toBe('slot_already_held');
  });

  test('three times at once saves one', async ({ server }) => {
    const { pitch } = await createBookedPitch(server);

    const responses = await Promise.all(
      Array.from({ length: 3 }, () => postAlert(pitch.owner, pitch, START)),
    );

    expect(countOutcomes(responses)).toEqual({ 201: 1, alert_exists: 2 });
  });

  test('at eight businesses at once saves five', async ({ server }) => {
    const bookedPitches = await Promise.all(
      Array.from({ length: 8 }, () => createBookedPitch(server)),
    );
    const user = await createTestUser(server);

    const responses = await Promise.all(
      bookedPitches.map(({ pitch }) => postAlert(user, pitch, START)),
    );

    expect(countOutcomes(responses)).toEqual({
      201: 5,
      alert_limit_reached: 3,
    });
  });

  test('during the cancellation ends in a notice or in slot_free', async ({
    server,
  }) => {
    const { pitch, cancelBooking } = await createBookedPitch(server);
    const users = await createTestUsers(server, 20);
    const requests = users.map((user) => postAlert(user, pitch, START));

    const responses = await Promise.all(
      requests.toSpliced(2, 0, cancelBooking()),
    );

    const freedNotices = (await listRows(server, 'notices')).filter(
      ({ kind }) => kind === 'freed',
    );
    const { slot_free: refusedCount = 0 } = countOutcomes(responses);
    expect(freedNotices.length + refusedCount).toBe(20);
  });
});

describe('ending an alert', () => {
  test('its user can delete it', async ({ server }) => {
    const { pitch } = await createBookedPitch(server);
    const { body: alert } = await postAlert(pitch.owner, pitch, START);

    await pitch.owner.api.delete(`/alerts/${alert.id}`).expect(204);

    expect(await listAlerts(pitch.owner)).toEqual([]);
  });

  test('another user cannot delete it', async ({ server }) => {
    const { pitch, booking } = await createBookedPitch(server);
    const { body: alert } = await postAlert(pitch.owner, pitch, START);

    const response = await booking.user.api.delete(`/alerts/${alert.id}`);

    expect(response.status).toBe(404);
  });

  test('booking part of its time ends it', async ({ server }) => {
    const { pitch } = await createBookedPitch(server);
    const user = await createAlertUser(
      server,
      pitch,
      toInstant(TUESDAY, '20:30'),
    );

    await postBooking(user, pitch, toInstant(TUESDAY, '21:00')).expect(201);

    expect(await listAlerts(user)).toEqual([]);
  });

  test('booking another resource leaves an alert on one resource active', async ({
    server,
  }) => {
    const { pitch } = await createBookedPitch(server, {
      resourceNames: ['Saha 1', 'Saha 2'],
    });
    const user = await createAlertUser(server, pitch, START, {
      resourceId: pitch.resources[0].id,
    });

    await postBooking(user, pitch, START).expect(201);

    expect(await listAlerts(user)).toMatchObject([{ resourceName: 'Saha 1' }]);
  });

  test.for([
    ['19:59', 'active'],
    ['20:00', 'expired'],
  ])(
    'the sweep at %s leaves a 20:00 alert %s',
    async ([time, expectedStatus], { server }) => {
      const { pitch } = await createBookedPitch(server);
      await createAlertUser(server, pitch, START);
      server.clock.setTime(TUESDAY, time);

      await expireAlerts(server.context);

      expect(await listRows(server, 'slotAlerts')).toMatchObject([
        { status: expectedStatus },
      ]);
    },
  );
});
