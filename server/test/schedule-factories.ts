import fc from 'fast-check';
import { createWeeklyHours } from './factories.ts';
import { toInstant, toLocalTime } from './time.ts';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

export function toEpochMs(date, time) {
  return Date.parse(toInstant(date, time));
}

export function createRange(date, startTime, endTime) {
  return { start: toEpochMs(date, startTime), end: toEpochMs(date, endTime) };
}

export function formatRanges(ranges) {
  return ranges.map(
    ({ start, end }) => `${toLocalTime(start)}–${toLocalTime(end)}`,
  );
}

/** Formats minutes since midnight as HH:mm, wrapping at 24 hours. */
export function formatMinuteOfDay(minute) {
  return new Date(minute * 60_000).toISOString().slice(11, 16);
}

/** A multiple of 15 minutes, from `minMin` to `maxMin`. */
export function createMinuteArbitrary(minMin, maxMin) {
  return fc
    .integer({ min: minMin / 15, max: maxMin / 15 })
    .map((quarterCount) => quarterCount * 15);
}

export function createResource(id, version = {}) {
  return {
    id,
    name: id,
    kind: 'staff',
    isArchived: false,
    versions: [
      {
        effectiveDate: '2020-01-01',
        active: true,
        weeklyHours: null,
        breaks: [],
        ...version,
      },
    ],
  };
}

export function createService(overrides = {}) {
  return {
    id: 'haircut',
    name: 'Saç kesimi',
    durationMin: 30,
    priceKurus: 25000,
    resourceIds: ['emre', 'hakan'],
    priceRules: [],
    ...overrides,
  };
}

/** An in-memory barbershop, by default open every day 09:00–12:00 with one barber. */
export function createSchedule({
  open = '09:00',
  close = '12:00',
  ...overrides
} = {}) {
  return {
    businessId: 'business',
    businessName: 'Usta Makas',
    type: 'barber',
    slotStepMin: 30,
    cancelCutoffMin: 120,
    hoursVersions: [
      {
        effectiveDate: '2020-01-01',
        weeklyHours: createWeeklyHours(open, close),
      },
    ],
    resources: [createResource('emre')],
    services: [createService()],
    ...overrides,
  };
}

export function createClosureRange(range, overrides = {}) {
  return {
    ...range,
    resourceId: null,
    startDate: null,
    endDate: null,
    ...overrides,
  };
}
