import { getCalendarDate, listOverlappingDays } from './weekly-hours';

test.each([
  ['02:00', []],
  ['10:00', []],
  ['11:00', [6]],
])(
  'a Saturday close at %s before a Sunday open at 10:00 overlaps on %j',
  (close, expectedDays) => {
    const week = [
      { day: 0, open: '10:00', close: '22:00' },
      { day: 6, open: '18:00', close },
    ];

    expect(listOverlappingDays(week)).toEqual(expectedDays);
  },
);

test.each([
  ['00:15', '02:00', '2027-01-16'],
  ['02:30', '02:00', '2027-01-16'],
  ['09:00', '02:00', '2027-01-15'],
  ['23:45', '02:00', '2027-01-15'],
  ['00:15', '19:00', '2027-01-15'],
])(
  '%s on a Friday open from 10:00 to %s is on %s',
  (time, close, expectedDate) => {
    const week = [{ day: 5, open: '10:00', close }];

    expect(getCalendarDate(week, '2027-01-15', time)).toBe(expectedDate);
  },
);
