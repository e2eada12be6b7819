import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createWeeklyHours } from '../../../test/factories.ts';
import {
  createClosureRange,
  createMinuteArbitrary,
  createRange,
  createResource,
  createSchedule,
  formatMinuteOfDay,
  formatRanges,
  PROPERTY_OPTIONS,
  toEpochMs,
} from '../../../test/schedule-factories.ts';
import { FRIDAY, MONDAY, SATURDAY, TUESDAY } from '../../../test/time.ts';
import {
  getBusinessDate,
  getBusinessInstantMs,
  getOpeningRange,
  getWorkingRanges,
} from './opening-hours.ts';

const schedule = createSchedule({ open: '10:00', close: '02:00' });

function formatWorkingRanges(version, closures = []) {
  const resource = createResource('emre', version);
  return formatRanges(getWorkingRanges(schedule, resource, FRIDAY, closures));
}

test.each([
  ['01:59', FRIDAY],
  ['02:00', SATURDAY],
])('Saturday %s belongs to business date %s', (time, expectedDate) => {
  expect(getBusinessDate(schedule, toEpochMs(SATURDAY, time))).toBe(
    expectedDate,
  );
});

test.each([
  ['21:00', FRIDAY],
  ['00:30', SATURDAY],
])('%s on business date Friday is on %s', (time, expectedDate) => {
  expect(getBusinessInstantMs(schedule, FRIDAY, time)).toBe(
    toEpochMs(expectedDate, time),
  );
});

test.each([
  ['2019-06-03', '09:00–12:00'],
  [MONDAY, '09:00–12:00'],
  [TUESDAY, '11:00–15:00'],
])('%s takes the hours version %s', (date, expectedRange) => {
  const hoursVersions = [
    {
      effectiveDate: '2020-01-01',
      weeklyHours: createWeeklyHours('09:00', '12:00'),
    },
    {
      effectiveDate: TUESDAY,
      weeklyHours: createWeeklyHours('11:00', '15:00'),
    },
  ];

  const opening = getOpeningRange(createSchedule({ hoursVersions }), date);

  expect(formatRanges([opening])).toEqual([expectedRange]);
});

describe('getWorkingRanges', () => {
  test("a resource's hours are clipped to the business's", () => {
    const weeklyHours = createWeeklyHours('08:00', '14:00');

    expect(formatWorkingRanges({ weeklyHours })).toEqual(['10:00–14:00']);
  });

  test('a resource does not work on a weekday missing from its hours', () => {
    const weeklyHours = createWeeklyHours('10:00', '14:00', [1]);

    expect(formatWorkingRanges({ weeklyHours })).toEqual([]);
  });

  test('an inactive resource does not work', () => {
    expect(formatWorkingRanges({ active: false })).toEqual([]);
  });

  test('a break after midnight splits the opening that began the day before', () => {
    const breaks = [
      { weekdays: [5], startTime: '00:30', endTime: '01:00', label: '' },
    ];

    expect(formatWorkingRanges({ breaks })).toEqual([
      '10:00–00:30',
      '01:00–02:00',
    ]);
  });

  test("another resource's closure changes nothing", () => {
    const closure = createClosureRange(createRange(FRIDAY, '12:00', '13:00'), {
      resourceId: 'hakan',
    });

    expect(formatWorkingRanges({}, [closure])).toEqual(['10:00–02:00']);
  });

  test("a Saturday holiday leaves Friday's hours after midnight open", () => {
    const holiday = createClosureRange(
      createRange(SATURDAY, '00:00', '23:59'),
      { startDate: SATURDAY, endDate: SATURDAY },
    );

    expect(formatWorkingRanges({}, [holiday])).toEqual(['10:00–02:00']);
  });

  test('with any shift and break, the ranges are ordered and inside the opening', () => {
    const timeArbitrary = createMinuteArbitrary(0, 1425).map(formatMinuteOfDay);
    const spanArbitrary = fc.tuple(timeArbitrary, timeArbitrary);

    fc.assert(
      fc.property(
        spanArbitrary,
        spanArbitrary,
        spanArbitrary,
        ([open, close], shift, [startTime, endTime]) => {
          const daySchedule = createSchedule({ open, close });
          const resource = createResource('emre', {
            weeklyHours: createWeeklyHours(...shift),
            breaks: [{ weekdays: [5], startTime, endTime, label: '' }],
          });
          const opening = getOpeningRange(daySchedule, FRIDAY);

          const ranges = getWorkingRanges(daySchedule, resource, FRIDAY, []);

          const bounds = [
            opening.start,
            ...ranges.flatMap(({ start, end }) => [start, end]),
            opening.end,
          ];
          expect(bounds).toEqual(
            bounds.toSorted((left, right) => left - right),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
