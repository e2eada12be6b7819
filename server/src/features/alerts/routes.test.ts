import { describe, expect } from 'vitest';
import {
  countOutcomes,
  createAlertUser,
  createTestBooking,
  createTestManualBooking,
  createTestUsers,
  insertHoliday,
  listNoticeEvents,
  listNoticeParams,
  listRows,
  patchPanelBooking,
  postAlert,
  updateRow,
} from '../../../test/booking-factories.ts';
import {
  createTestPitch,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { FRIDAY, toInstant, toLocalTime, TUESDAY } from '../../../test/time.ts';
import { expireAlerts } from './expiry.ts';

const START = toInstant(TUESDAY, '20:00');

/** A pitch whose first resource is booked on Tuesday 20:00–21:00. */
async function createBookedPitch(server, options) {
  const pitch = await createTestPitch(server, options);
  const booking = await createTestBooking(server, pitch, START);
  return {
    pitch,
    booking,
    cancelBooking: () => booking.user.api.delete(booking.path),
  };
}

async function listAlerts(user) {
  return (await user.api.get('/alerts')).body.items;
}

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

describe('a freed slot', () => {
  test('is announced with what is needed to book it', async ({ server }) => {
    const { pitch, cancelBooking } = await createBookedPitch(server);
    const user = await createAlertUser(server, pitch, START);

    await cancelBooking();

    expect(await listNoticeParams(server, user)).toEqual([
      {
        event: 'slot_freed',
        businessName: 'Moda Arena',
        start: START,
        businessDate: TUESDAY,
        serviceIds: [pitch.services[0].id],
        resourceId: null,
        isFullyFree: true,
        hasFreeTime: true,
      },
    ]);
  });

  test('notifies every overlapping alert with one sentAt', async ({
    server,
  }) => {
    const { pitch, booking } = await createBookedPitch(server);
    for (const time of ['19:30', '20:00', '20:30']) {
      await createAlertUser(server, pitch, toInstant(TUESDAY, time));
    }
    server.clock.setTime(TUESDAY, '19:00');

    await patchPanelBooking(pitch, booking, { status: 'cancelled' });

    const notices = (await listRows(server, 'notices')).filter(
      ({ kind }) => kind === 'freed',
    );
    expect(notices.map(({ sentAt }) => toLocalTime(sentAt))).toEqual([
      '19:00',
      '19:00',
      '19:00',
    ]);
    expect(
      (await listRows(server, 'slotAlerts')).map(({ status }) => status),
    ).toEqual(['notified', 'notified', 'notified']);
  });

  test('is not fully free while another booking covers part of the alert', async ({
    server,
  }) => {
    const { pitch, cancelBooking } = await createBookedPitch(server);
    await createTestManualBooking(pitch, toInstant(TUESDAY, '21:00'));
    const user = await createAlertUser(
      server,
      pitch,
      toInstant(TUESDAY, '20:30'),
    );

    await cancelBooking();

    expect(await listNoticeParams(server, user)).toMatchObject([
      { isFullyFree: false, hasFreeTime: true },
    ]);
  });

  test("is not fully free once the alert's service is archived", async ({
    server,
  }) => {
    const { pitch, cancelBooking } = await createBookedPitch(server);
    const user = await createAlertUser(server, pitch, START);
    await updateRow(server, 'services', pitch.services[0].id, {
      archivedAt: server.clock.now(),
    });

    await cancelBooking();

    expect(await listNoticeParams(server, user)).toMatchObject([
      { isFullyFree: false },
    ]);
  });

  test('has no free time inside a closure', async ({ server }) => {
    const { pitch, cancelBooking } = await createBookedPitch(server);
    const user = await createAlertUser(server, pitch, START);
    await insertHoliday(server, pitch, TUESDAY, TUESDAY);

    await cancelBooking();

    expect(await listNoticeParams(server, user)).toMatchObject([
      { hasFreeTime: false },
    ]);
  });

  test('has no free time when the freed resource is not qualified', async ({
    server,
  }) => {
    const pitch = await createTestPitch(server, {
      resourceNames: ['Saha 1', 'Saha 2'],
    });
    const [firstResource, secondResource] = pitch.resources;
    await createTestManualBooking(pitch, START);
    const booking = await createTestManualBooking(pitch, START, {
      resourceId: secondResource.id,
    });
    await updateRow(server, 'services', pitch.services[0].id, {
      resourceIds: [firstResource.id],
    });
    const user = await createAlertUser(server, pitch, START);

    await patchPanelBooking(pitch, booking, { status: 'cancelled' });

    expect(await listNoticeParams(server, user)).toMatchObject([
      { hasFreeTime: false },
    ]);
  });

  test('ignores an alert on the adjacent slot', async ({ server }) => {
    const { pitch, cancelBooking } = await createBookedPitch(server);
    await createTestManualBooking(pitch, toInstant(TUESDAY, '21:00'));
    const user = await createAlertUser(
      server,
      pitch,
      toInstant(TUESDAY, '21:00'),
    );

    await cancelBooking().expect(204);

    expect(await listNoticeEvents(server, user)).toEqual([]);
  });

  test('ignores an alert on another resource', async ({ server }) => {
    const { pitch, cancelBooking } = await createBookedPitch(server, {
      resourceNames: ['Saha 1', 'Saha 2'],
    });
    const { resourceId } = await createTestBooking(server, pitch, START);
    const user = await createAlertUser(server, pitch, START, { resourceId });

    await cancelBooking().expect(204);

    expect(await listNoticeEvents(server, user)).toEqual([]);
  });

  test('ignores an alert whose start has passed', async ({ server }) => {
    const { pitch, booking } = await createBookedPitch(server);
    const user = await createAlertUser(server, pitch, START);
    server.clock.setTime(TUESDAY, '20:05');

    await patchPanelBooking(pitch, booking, { status: 'cancelled' }).expect(
      200,
    );

    expect(await listNoticeEvents(server, user)).toEqual([]);
  });

  test('results from a reschedule', async ({ server }) => {
    const { pitch, booking } = await createBookedPitch(server);
    const user = await createAlertUser(server, pitch, START);

    await booking.user.api
      .patch(booking.path)
      .send({ start: toInstant(FRIDAY, '20:00') });

    expect(await listNoticeEvents(server, user)).toEqual(['slot_freed']);
  });

  test('excludes the time that a moved booking still holds', async ({
    server,
  }) => {
    const { pitch, booking } = await createBookedPitch(server);
    const user = await createAlertUser(
      server,
      pitch,
      toInstant(TUESDAY, '20:30'),
    );

    await patchPanelBooking(pitch, booking, {
      start: toInstant(TUESDAY, '20:30'),
    }).expect(200);

    expect(await listNoticeEvents(server, user)).toEqual([]);
  });

  test('results from the remainder of a no-show', async ({ server }) => {
    const { pitch, booking } = await createBookedPitch(server);
    const user = await createAlertUser(
      server,
      pitch,
      toInstant(TUESDAY, '20:30'),
    );
    server.clock.setTime(TUESDAY, '20:15');

    await patchPanelBooking(pitch, booking, { status: 'noshow' });

    expect(await listNoticeParams(server, user)).toMatchObject([
      { isFullyFree: true },
    ]);
  });

  test('can be watched again by whoever loses it', async ({ server }) => {
    const { pitch, cancelBooking } = await createBookedPitch(server);
    const user = await createAlertUser(server, pitch, START);
    await cancelBooking();
    await createTestBooking(server, pitch, START);

    const response = await postAlert(user, pitch, START);

    expect(response.status).toBe(201);
  });
});
