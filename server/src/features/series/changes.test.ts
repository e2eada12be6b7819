import { describe, expect } from 'vitest';
import { listNoticeEvents } from '../../../test/booking-factories.ts';
import {
  createTestPitch,
  createTestUser,
  createWeeklyHours,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createAsOwner,
  getAsOwner,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { MONDAY, toInstant } from '../../../test/time.ts';
import { extendSeries } from './extension.ts';

const LAST_BOOKED_FRIDAY = '2027-07-09';
const NEXT_FRIDAY = '2027-07-16';
const NEXT_SATURDAY = '2027-07-17';

function createPattern(pitch, overrides) {
  return {
    resourceId: pitch.resources[0].id,
    serviceIds: [pitch.services[0].id],
    weekday: 5,
    startTime: '21:00',
    ...overrides,
  };
}

/** A pitch with one user's open-ended series, by default on Fridays at 21:00. */
async function createPitchWithSeries(server, overrides) {
  const pitch = await createTestPitch(server);
  const user = await createTestUser(server);
  const series = await createAsOwner(pitch, '/series', {
    ...createPattern(pitch, overrides),
    customerPhone: user.phone,
  });
  return { pitch, user, series };
}

/** Sweeps one week later and returns the series's last occurrence. */
async function extendOneWeek(server, pitch, series) {
  server.clock.setTime('2027-01-18', '08:00');
  await extendSeries(server.context);
  return (await getAsOwner(pitch, `/series/${series.id}`)).bookings.at(-1);
}

describe('the next week of a series', () => {
  test.for([
    [
      'keeps its duration',
      { durationMin: 70 },
      { end: toInstant(NEXT_FRIDAY, '22:00') },
    ],
    ['keeps its resource', { resourceIds: [] }, { businessDate: NEXT_FRIDAY }],
    ['takes the new price', { priceKurus: 260000 }, { totalKurus: 260000 }],
  ])(
    '%s after the service changes to %j',
    async ([, changes, expectedBooking], { server }) => {
      const { pitch, series } = await createPitchWithSeries(server);
      await sendAsOwner(
        pitch,
        'patch',
        `/services/${pitch.services[0].id}`,
        changes,
      ).expect(200);

      expect(await extendOneWeek(server, pitch, series)).toMatchObject(
        expectedBooking,
      );
    },
  );

  test('is skipped once the pitch closes before its time after midnight', async ({
    server,
  }) => {
    const { pitch, series } = await createPitchWithSeries(server, {
      startTime: '00:30',
    });
    await sendAsOwner(pitch, 'put', '/hours?onAffected=keep', {
      weeklyHours: [
        ...createWeeklyHours('10:00', '02:00', [4]),
        ...createWeeklyHours('10:00', '00:00', [5]),
      ],
    }).expect(200);

    const { start } = await extendOneWeek(server, pitch, series);

    expect(start).toBe(toInstant('2027-07-10', '00:30'));
  });

  test('keeps its time after midnight once the pitch never closes', async ({
    server,
  }) => {
    const { pitch, series } = await createPitchWithSeries(server, {
      startTime: '00:30',
    });
    await sendAsOwner(pitch, 'put', '/hours', {
      weeklyHours: createWeeklyHours('00:00', '00:00'),
    }).expect(200);

    const { start } = await extendOneWeek(server, pitch, series);

    expect(start).toBe(toInstant(NEXT_SATURDAY, '00:30'));
  });
});

test("a time that only the previous day's opening covers is outside hours", async ({
  server,
}) => {
  const pitch = await createTestPitch(server, {
    weeklyHours: createWeeklyHours('10:00', '02:00', [4]),
  });

  const { body } = await sendAsOwner(
    pitch,
    'post',
    '/series/preview',
    createPattern(pitch, { startTime: '00:30' }),
  );

  expect(body.occurrences[0].conflict).toBe('outside_hours');
});

describe.for(['resources', 'services'])(
  "deleting one of a series's %s",
  (listName) => {
    async function deleteCatalogItem(server, onAffected) {
      const { pitch, user } = await createPitchWithSeries(server);
      const path = `/${listName}/${pitch[listName][0].id}?onAffected=${onAffected}`;
      await sendAsOwner(pitch, 'delete', path).expect(204);
      return { pitch, user };
    }

    test('with cancel sends one notice', async ({ server }) => {
      const { user } = await deleteCatalogItem(server, 'cancel');

      expect(await listNoticeEvents(server, user)).toEqual([
        'series_confirmed',
        'series_ended',
      ]);
    });

    test('with cancel removes the series from the list', async ({ server }) => {
      const { pitch } = await deleteCatalogItem(server, 'cancel');

      expect((await getAsOwner(pitch, '/series')).items).toEqual([]);
    });

    test('with keep lets the series end after its booked weeks', async ({
      server,
    }) => {
      const { pitch } = await deleteCatalogItem(server, 'keep');

      expect((await getAsOwner(pitch, '/series')).items).toMatchObject([
        { endDate: '2027-07-11' },
      ]);
    });
  },
);

test('closing the business sends one notice for a series', async ({
  server,
}) => {
  const { pitch, user } = await createPitchWithSeries(server);

  await sendAsOwner(pitch, 'delete', '?onAffected=cancel').expect(204);

  expect(await listNoticeEvents(server, user)).toEqual([
    'series_confirmed',
    'series_ended',
  ]);
});

test('a series resumes after a closure that cancels all its booked weeks', async ({
  server,
}) => {
  const { pitch, series } = await createPitchWithSeries(server);
  await createAsOwner(pitch, '/closures?onAffected=cancel', {
    startDate: MONDAY,
    endDate: LAST_BOOKED_FRIDAY,
  });

  expect(await extendOneWeek(server, pitch, series)).toMatchObject({
    businessDate: NEXT_FRIDAY,
    status: 'confirmed',
  });
});

test("deleting the customer's account sends staff one notice", async ({
  server,
}) => {
  const { pitch, user } = await createPitchWithSeries(server);

  await user.api.delete('/me').expect(204);

  const { body } = await pitch.owner.api.get('/notices');
  expect(body.items).toMatchObject([
    { title: 'Müşteri aboneliğini sonlandırdı' },
  ]);
});
