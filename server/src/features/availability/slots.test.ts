import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createClosureRange,
  createMinuteArbitrary,
  createRange,
  createResource,
  createSchedule,
  createService,
  formatMinuteOfDay,
  PROPERTY_OPTIONS,
  toEpochMs,
} from '../../../test/schedule-factories.ts';
import { MONDAY, toLocalTime } from '../../../test/time.ts';
import { createQuote } from './quote.ts';
import { resolveSelection } from './selection.ts';
import { generateSlots } from './slots.ts';

const MINUTE_MS = 60_000;
const RESOURCE_IDS = ['emre', 'hakan'];

function createQuery(
  schedule,
  { bookings = [], closures = [], earliestStartMs = 0, resourceId } = {},
) {
  const serviceIds = schedule.services.map(({ id }) => id);
  return {
    schedule,
    selection: resolveSelection(schedule, serviceIds, resourceId),
    occupancy: { bookings, closures },
    earliestStartMs,
  };
}

function listStartTimes(query) {
  return generateSlots(query, MONDAY).slots.map(({ start }) =>
    toLocalTime(start),
  );
}

describe('generateSlots', () => {
  test('the last start leaves room for the whole duration', () => {
    const schedule = createSchedule({
      services: [createService({ durationMin: 100 })],
    });

    expect(listStartTimes(createQuery(schedule))).toEqual([
      '09:00',
      '09:30',
      '10:00',
    ]);
  });

  test('past starts are omitted without shifting the grid', () => {
    const earliestStartMs = toEpochMs(MONDAY, '10:40');

    const query = createQuery(createSchedule(), { earliestStartMs });

    expect(listStartTimes(query)).toEqual(['11:00', '11:30']);
  });

  test('starts that overlap a closure are omitted', () => {
    const closures = [
      createClosureRange(createRange(MONDAY, '09:45', '11:00')),
    ];

    const query = createQuery(createSchedule(), { closures });

    expect(listStartTimes(query)).toEqual(['09:00', '11:00', '11:30']);
  });

  test('a slot is taken when no single resource is free for its whole length', () => {
    const schedule = createSchedule({
      resources: RESOURCE_IDS.map((id) => createResource(id)),
      services: [createService({ durationMin: 60 })],
    });
    const bookings = [
      { resourceId: 'emre', ...createRange(MONDAY, '09:00', '09:30') },
      { resourceId: 'hakan', ...createRange(MONDAY, '09:30', '10:00') },
    ];

    const { slots } = generateSlots(
      createQuery(schedule, { bookings }),
      MONDAY,
    );

    expect(slots[0].freeResourceId).toBeNull();
  });

  test('only a resource that performs every service is assigned', () => {
    const schedule = createSchedule({
      resources: RESOURCE_IDS.map((id) => createResource(id)),
      services: [
        createService(),
        createService({ id: 'shave', resourceIds: ['hakan'] }),
      ],
    });

    const { slots } = generateSlots(createQuery(schedule), MONDAY);

    expect(slots[0].freeResourceId).toBe('hakan');
  });

  test('a day whose starts have all passed is not closed', () => {
    const query = createQuery(createSchedule(), {
      earliestStartMs: toEpochMs(MONDAY, '13:00'),
    });

    expect(generateSlots(query, MONDAY)).toEqual({
      isClosed: false,
      slots: [],
    });
  });
});

describe('generateSlots properties', () => {
  const dayStartMs = toEpochMs(MONDAY, '00:00');
  const rangesArbitrary = fc.array(
    fc
      .tuple(
        fc.constantFrom(...RESOURCE_IDS),
        fc.nat(2000),
        fc.integer({ min: 5, max: 240 }),
      )
      .map(([resourceId, startMin, durationMin]) => ({
        resourceId,
        start: dayStartMs + startMin * MINUTE_MS,
        end: dayStartMs + (startMin + durationMin) * MINUTE_MS,
      })),
    { maxLength: 8 },
  );
  const dayArbitrary = fc.record({
    openMin: createMinuteArbitrary(0, 1425),
    spanMin: createMinuteArbitrary(15, 1440),
    slotStepMin: fc.constantFrom(15, 30, 60),
    durationMin: fc.integer({ min: 5, max: 180 }),
    bookings: rangesArbitrary,
    closures: rangesArbitrary.map((ranges) =>
      ranges.map(({ resourceId, ...range }) =>
        createClosureRange(range, { resourceId }),
      ),
    ),
  });

  function createDayQuery(day, resourceId) {
    const schedule = createSchedule({
      open: formatMinuteOfDay(day.openMin),
      close: formatMinuteOfDay(day.openMin + day.spanMin),
      slotStepMin: day.slotStepMin,
      resources: RESOURCE_IDS.map((id) => createResource(id)),
      services: [createService({ durationMin: day.durationMin })],
    });
    return createQuery(schedule, { ...day, resourceId });
  }

  function listSlots(day, resourceId) {
    return generateSlots(createDayQuery(day, resourceId), MONDAY).slots;
  }

  function listFreeStarts(day, resourceId) {
    return listSlots(day, resourceId)
      .filter(({ freeResourceId }) => freeResourceId)
      .map(({ start }) => start);
  }

  function assertForEveryDay(assertDay) {
    fc.assert(fc.property(dayArbitrary, assertDay), PROPERTY_OPTIONS);
  }

  test('without closures, the grid has every step that fits the opening', () => {
    assertForEveryDay((day) => {
      const expectedCount =
        Math.floor((day.spanMin - day.durationMin) / day.slotStepMin) + 1;
      const expectedStarts = Array.from(
        { length: expectedCount },
        (_, index) =>
          dayStartMs + (day.openMin + index * day.slotStepMin) * MINUTE_MS,
      );

      const slots = listSlots({ ...day, closures: [] });

      expect(slots.map(({ start }) => start)).toEqual(expectedStarts);
    });
  });

  test('a free slot overlaps no booking or closure of its resource', () => {
    assertForEveryDay((day) => {
      const overlappingSlots = listSlots(day).filter((slot) =>
        [...day.bookings, ...day.closures].some(
          ({ resourceId, start, end }) =>
            resourceId === slot.freeResourceId &&
            start < slot.end &&
            slot.start < end,
        ),
      );

      expect(overlappingSlots).toEqual([]);
    });
  });

  test('the free starts of "any" are the union of those of each resource', () => {
    assertForEveryDay((day) => {
      const expectedStarts = RESOURCE_IDS.flatMap((id) =>
        listFreeStarts(day, id),
      );

      expect(new Set(listFreeStarts(day))).toEqual(new Set(expectedStarts));
    });
  });

  test('a quote at an offered start agrees with the grid and has no warnings', () => {
    assertForEveryDay((day) => {
      const query = createDayQuery(day, 'emre');

      for (const { start, end, freeResourceId } of listSlots(day, 'emre')) {
        expect(createQuote(query, start)).toMatchObject({
          end,
          businessDate: MONDAY,
          isTaken: !freeResourceId,
          warnings: [],
        });
      }
    });
  });
});
