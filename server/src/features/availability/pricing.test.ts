import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createSchedule,
  createService,
  formatMinuteOfDay,
  PROPERTY_OPTIONS,
  toEpochMs,
} from '../../../test/schedule-factories.ts';
import { FRIDAY, MONDAY, SATURDAY, SUNDAY } from '../../../test/time.ts';
import {
  hasPriceRuleOverlap,
  priceSelection,
  priceServices,
} from './pricing.ts';
import { resolveSelection } from './selection.ts';

const nightRule = {
  weekdays: [5, 6],
  startTime: '20:00',
  endTime: '02:00',
  priceKurus: 40000,
};
const haircut = createService({ priceRules: [nightRule] });

test.each([
  [FRIDAY, '01:00', 25000],
  [FRIDAY, '19:59', 25000],
  [FRIDAY, '20:00', 40000],
  [SATURDAY, '01:59', 40000],
  [SATURDAY, '02:00', 25000],
  [SUNDAY, '01:00', 40000],
])(
  'with a Friday and Saturday night rule, %s %s costs %i',
  (date, time, expectedKurus) => {
    const [service] = priceServices([haircut], toEpochMs(date, time));

    expect(service.priceKurus).toBe(expectedKurus);
  },
);

describe('a booking made at an older price and discounted', () => {
  const schedule = createSchedule({
    services: [haircut, createService({ id: 'shave', priceKurus: 15000 })],
  });
  const booking = {
    id: 'booking',
    resourceId: 'emre',
    services: [
      { id: 'haircut', name: 'Saç kesimi', durationMin: 30, priceKurus: 20000 },
    ],
    startAt: new Date(toEpochMs(MONDAY, '10:00')),
    totalKurus: 18000,
  };

  function getTotalKurus(serviceIds, date, time) {
    const selection = resolveSelection(schedule, serviceIds, null, booking);
    return priceSelection(selection, toEpochMs(date, time)).totalKurus;
  }

  test('keeps its total at a start with the same catalog price', () => {
    expect(getTotalKurus(['haircut'], FRIDAY, '11:00')).toBe(18000);
  });

  test('takes the catalog price at a start that is priced differently', () => {
    expect(getTotalKurus(['haircut'], FRIDAY, '21:00')).toBe(40000);
  });

  test('adds a new service to the booked price', () => {
    expect(getTotalKurus(['haircut', 'shave'], MONDAY, '10:00')).toBe(35000);
  });
});

test('two rules overlap exactly when some hour of the week is priced by both', () => {
  const hourArbitrary = fc.nat(23).map((hour) => formatMinuteOfDay(hour * 60));
  const ruleArbitrary = fc.record({
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1, maxLength: 3 }),
    startTime: hourArbitrary,
    endTime: hourArbitrary,
    priceKurus: fc.constant(1),
  });
  const hourStarts = Array.from(
    { length: 7 * 24 },
    (_, index) => toEpochMs(MONDAY, '00:00') + index * 3_600_000,
  );

  fc.assert(
    fc.property(ruleArbitrary, ruleArbitrary, (left, right) => {
      const services = [left, right].map((rule) =>
        createService({ priceRules: [rule] }),
      );
      const hasSharedHour = hourStarts.some((startMs) =>
        priceServices(services, startMs).every(
          ({ priceKurus }) => priceKurus === 1,
        ),
      );

      expect(hasPriceRuleOverlap(left, right)).toBe(hasSharedHour);
    }),
    PROPERTY_OPTIONS,
  );
});
