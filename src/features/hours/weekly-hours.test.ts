import { listOverlappingDays } from './weekly-hours';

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
