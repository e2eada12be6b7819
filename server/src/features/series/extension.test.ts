import { describe, expect } from 'vitest';
import {
  TWENTY_SEVENTH_TUESDAY,
  createTestSeries,
} from '../../../test/series-factories.ts';
import {
  insertHoliday,
  listRows,
  updateRow,
} from '../../../test/booking-factories.ts';
import { createTestPitch, postManualBooking } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { toInstant, WEDNESDAY } from '../../../test/time.ts';
import { extendSeries } from './extension.ts';

describe('extension, two days after creation', () => {
  async function createDueSeries(server, overrides) {
    const pitch = await createTestPitch(server);
    const series = await createTestSeries(pitch, overrides);
    server.clock.setTime(WEDNESDAY, '00:00');
    return { pitch, series };
  }

  test('two simultaneous sweeps add the next week once', async ({ server }) => {
    const { pitch, series } = await createDueSeries(server);

    await Promise.all([
      extendSeries(server.context),
      extendSeries(server.context),
    ]);

    const { body } = await pitch.owner.api.get(series.path);
    expect(
      body.bookings.slice(-2).map(({ businessDate }) => businessDate),
    ).toEqual(['2027-07-06', TWENTY_SEVENTH_TUESDAY]);
  });

  test('staff cannot book the new week before the sweep', async ({
    server,
  }) => {
    const { pitch } = await createDueSeries(server);

    const { body } = await postManualBooking(
      pitch,
      toInstant(TWENTY_SEVENTH_TUESDAY, '21:00'),
    );

    expect(body.code).toBe('booking_too_far_ahead');
  });

  test('staff can book the new date after the sweep', async ({ server }) => {
    const { pitch } = await createDueSeries(server);
    await extendSeries(server.context);

    const response = await postManualBooking(
      pitch,
      toInstant(TWENTY_SEVENTH_TUESDAY, '22:00'),
    );

    expect(response.status).toBe(201);
  });

  test('no week is added after the end date', async ({ server }) => {
    await createDueSeries(server, { endDate: '2027-07-12' });

    await extendSeries(server.context);

    expect(await listRows(server, 'bookings')).toHaveLength(26);
  });

  test('a week in a closure is skipped', async ({ server }) => {
    const { pitch } = await createDueSeries(server);
    await insertHoliday(
      server,
      pitch,
      TWENTY_SEVENTH_TUESDAY,
      TWENTY_SEVENTH_TUESDAY,
    );

    await extendSeries(server.context);

    expect(await listRows(server, 'bookings')).toHaveLength(26);
  });

  test('an archived service does not hold back the horizon', async ({
    server,
  }) => {
    const { pitch } = await createDueSeries(server);
    await updateRow(server, 'services', pitch.services[0].id, {
      archivedAt: server.clock.now(),
    });
    await extendSeries(server.context);

    const response = await postManualBooking(
      pitch,
      toInstant(TWENTY_SEVENTH_TUESDAY, '21:00'),
      { serviceIds: [pitch.services[1].id] },
    );

    expect(response.status).toBe(201);
  });
});
