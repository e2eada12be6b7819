import { describe, expect } from 'vitest';
import {
  FIRST_START,
  THIRD_TUESDAY,
  EIGHTH_TUESDAY,
  createSeriesBody,
  postSeries,
  createTestSeries,
  listSeries,
} from '../../../test/series-factories.ts';
import {
  countOutcomes,
  createAlertUser,
  createTestManualBooking,
  listNoticeEvents,
  listNoticeParams,
  listRows,
  patchPanelBooking,
} from '../../../test/booking-factories.ts';
import {
  createTestPhone,
  createTestPitch,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  FRIDAY,
  MONDAY,
  toInstant,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/time.ts';
import { extendSeries } from './extension.ts';

describe('creating a series', () => {
  test('an open-ended series books 26 weeks', async ({ server }) => {
    const pitch = await createTestPitch(server);

    const { bookings } = await createTestSeries(pitch);

    expect(bookings).toHaveLength(26);
    expect(bookings.at(-1).start).toBe(toInstant('2027-07-06', '21:00'));
  });

  test('lists it with its next start', async ({ server }) => {
    const pitch = await createTestPitch(server);

    await createTestSeries(pitch);

    expect(await listSeries(pitch)).toMatchObject([
      {
        customerName: 'Moda Gençlik',
        resourceName: 'Saha 1',
        serviceNames: ['60 dakika'],
        nextStart: FIRST_START,
      },
    ]);
  });

  test('an agreed price replaces the catalog price', async ({ server }) => {
    const pitch = await createTestPitch(server);

    const { bookings } = await createTestSeries(pitch, {
      agreedPriceKurus: 200000,
      endDate: TUESDAY,
    });

    expect(bookings).toMatchObject([{ totalKurus: 200000 }]);
  });

  test("a time after midnight is in the weekday's own opening", async ({
    server,
  }) => {
    const pitch = await createTestPitch(server);

    const { bookings } = await createTestSeries(pitch, {
      startTime: '00:30',
      endDate: TUESDAY,
    });

    expect(bookings).toMatchObject([
      { start: toInstant(WEDNESDAY, '00:30'), businessDate: TUESDAY },
    ]);
  });

  test('the customer gets one notice', async ({ server }) => {
    const pitch = await createTestPitch(server);
    const user = await createTestUser(server);

    await createTestSeries(pitch, { customerPhone: user.phone });

    expect(await listNoticeParams(server, user)).toMatchObject([
      { event: 'series_confirmed', start: FIRST_START },
    ]);
  });

  test('an occurrence gets a reminder', async ({ server }) => {
    const pitch = await createTestPitch(server);

    await createTestSeries(pitch, {
      customerPhone: createTestPhone(),
      endDate: TUESDAY,
    });

    const [{ reminderDueAt }] = await listRows(server, 'bookings');
    expect(reminderDueAt.toISOString()).toBe(toInstant(TUESDAY, '19:00'));
  });

  test('occurrences do not count toward the limit of three', async ({
    server,
  }) => {
    const pitch = await createTestPitch(server);
    const user = await createTestUser(server);
    await createTestSeries(pitch, { customerPhone: user.phone });

    const response = await postBooking(user, pitch, toInstant(FRIDAY, '21:00'));

    expect(response.status).toBe(201);
  });

  test.for([
    ['endDate', { endDate: MONDAY }],
    ['endDate', { startDate: FRIDAY, endDate: TUESDAY }],
    ['customerName', { customerName: undefined }],
  ])('%s is invalid in %j', async ([field, overrides], { server }) => {
    const pitch = await createTestPitch(server);

    const { body } = await postSeries(pitch, overrides);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });
});

describe('eight weeks whose third is taken', () => {
  const eightWeeks = { endDate: EIGHTH_TUESDAY };

  async function createPitchWithConflict(server) {
    const pitch = await createTestPitch(server);
    await createTestManualBooking(pitch, toInstant(THIRD_TUESDAY, '21:30'));
    return pitch;
  }

  test('the preview lists the conflict', async ({ server }) => {
    const pitch = await createPitchWithConflict(server);

    const { body } = await pitch.owner.api
      .post(`${pitch.panelPath}/series/preview`)
      .send(createSeriesBody(pitch, eightWeeks));

    expect(body.occurrences).toHaveLength(8);
    expect(body.occurrences.filter(({ conflict }) => conflict)).toMatchObject([
      { date: THIRD_TUESDAY, conflict: 'slot_taken' },
    ]);
  });

  test('saving is refused', async ({ server }) => {
    const pitch = await createPitchWithConflict(server);

    const { body } = await postSeries(pitch, eightWeeks);

    expect(body.code).toBe('series_conflict');
  });

  test('skipConflicts books the other seven', async ({ server }) => {
    const pitch = await createPitchWithConflict(server);

    const { bookings } = await createTestSeries(pitch, {
      ...eightWeeks,
      skipConflicts: true,
    });

    expect(bookings).toHaveLength(7);
    expect(bookings.map(({ businessDate }) => businessDate)).not.toContain(
      THIRD_TUESDAY,
    );
  });
});

test('one of two simultaneous series gets the slot, even with skipConflicts', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);
  const overrides = { skipConflicts: true };

  const responses = await Promise.all([
    postSeries(pitch, overrides),
    postSeries(pitch, overrides),
  ]);

  expect(countOutcomes(responses)).toEqual({ 201: 1, series_conflict: 1 });
});

test('a skipped week notifies alerts', async ({ server }) => {
  const pitch = await createTestPitch(server);
  const { bookings } = await createTestSeries(pitch);
  const user = await createAlertUser(server, pitch, FIRST_START);

  await patchPanelBooking(pitch, bookings[0], { status: 'cancelled' });

  expect(await listNoticeEvents(server, user)).toEqual(['slot_freed']);
});

describe('ending a series', () => {
  async function createEndedSeries(server) {
    const pitch = await createTestPitch(server);
    const user = await createTestUser(server);
    const series = await createTestSeries(pitch, { customerPhone: user.phone });
    server.clock.setTime(WEDNESDAY, '12:00');
    await pitch.owner.api.delete(series.path).expect(204);
    return { pitch, user };
  }

  test('cancels only the future weeks', async ({ server }) => {
    await createEndedSeries(server);

    const bookings = await listRows(server, 'bookings');

    expect(
      bookings.filter(({ status }) => status !== 'cancelled'),
    ).toMatchObject([{ businessDate: TUESDAY }]);
  });

  test('sends one notice', async ({ server }) => {
    const { user } = await createEndedSeries(server);

    expect(await listNoticeEvents(server, user)).toEqual([
      'series_confirmed',
      'series_ended',
    ]);
  });

  test('removes it from the list', async ({ server }) => {
    const { pitch } = await createEndedSeries(server);

    expect(await listSeries(pitch)).toEqual([]);
  });

  test("keeps the removed weeks out of the customer's past bookings", async ({
    server,
  }) => {
    const { user } = await createEndedSeries(server);

    const { body } = await user.api.get('/bookings?period=past');

    expect(body.items).toMatchObject([{ start: FIRST_START }]);
  });

  test('stops its extension', async ({ server }) => {
    await createEndedSeries(server);

    await extendSeries(server.context);

    expect(await listRows(server, 'bookings')).toHaveLength(26);
  });
});

test('a business with 500 active series cannot create another', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);
  await postSeries(pitch).expect(201);
  const [series] = await listRows(server, 'bookingSeries');
  const copies = Array(498).fill({ ...series, id: undefined });
  await server.db.insertInto('bookingSeries').values(copies).execute();
  await postSeries(pitch, { weekday: 3 }).expect(201);

  const response = await postSeries(pitch, { weekday: 4 });

  expect(response.body.code).toBe('item_limit_reached');
});
