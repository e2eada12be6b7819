import { describe, expect } from 'vitest';
import { START, createBookedPitch } from '../../../test/alert-factories.ts';
import {
  createAlertUser,
  createTestBooking,
  createTestManualBooking,
  insertHoliday,
  listNoticeEvents,
  listNoticeParams,
  listRows,
  patchPanelBooking,
  postAlert,
  updateRow,
} from '../../../test/booking-factories.ts';
import { createTestPitch } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { FRIDAY, toInstant, toLocalTime, TUESDAY } from '../../../test/time.ts';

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
