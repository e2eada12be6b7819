import { addDays } from '@/utils/dates';
import { groupDailyTotals, selectBarUnit } from './chart-bars';

function createDailyTotals(from, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(from, index),
    revenueKurus: 25050,
    bookingCount: 1,
  }));
}

test.each([
  [31, 'day'],
  [32, 'week'],
  [122, 'week'],
  [123, 'month'],
])('%i days are drawn by %s', (dayCount, expectedUnit) => {
  expect(selectBarUnit(dayCount)).toBe(expectedUnit);
});

test('weeks start on Monday and are cut at the ends of the period', () => {
  expect(groupDailyTotals(createDailyTotals('2027-01-09', 10), 'week')).toEqual(
    [
      {
        from: '2027-01-09',
        to: '2027-01-10',
        revenueKurus: 50100,
        bookingCount: 2,
      },
      {
        from: '2027-01-11',
        to: '2027-01-17',
        revenueKurus: 175350,
        bookingCount: 7,
      },
      {
        from: '2027-01-18',
        to: '2027-01-18',
        revenueKurus: 25050,
        bookingCount: 1,
      },
    ],
  );
});

test('the same month of two years makes two bars', () => {
  expect(
    groupDailyTotals(createDailyTotals('2026-01-15', 366), 'month'),
  ).toHaveLength(13);
});

test.each(['day', 'week', 'month'])('bars by %s sum to the total', (unit) => {
  const bars = groupDailyTotals(createDailyTotals('2026-01-15', 366), unit);

  expect(bars.reduce((sum, bar) => sum + bar.revenueKurus, 0)).toBe(9_168_300);
});
