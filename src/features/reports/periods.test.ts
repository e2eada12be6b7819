import { getPresetRange, isPeriodTooLong } from './periods';

test.each([
  ['today', '2027-01-11', '2027-01-11', '2027-01-11'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-11', '2027-01-01', '2027-01-11'],
  ['lastMonth', '2027-01-11', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['last12Months', '2027-01-11', '2026-02-01', '2027-01-11'],
])('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});

test.each([
  ['2028-12-31', false],
  ['2029-01-01', true],
])('a period from 2028-01-01 to %s is too long: %s', (to, expected) => {
  expect(isPeriodTooLong({ from: '2028-01-01', to })).toBe(expected);
});
