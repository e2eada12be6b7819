import { i18n } from '@/i18n';
import { startSession } from '@/services/session/session-store';
import {
  formatDate,
  formatTime,
  getLocalDate,
  isValidDate,
  listWeekDates,
  toInstant,
} from './dates';

beforeAll(() => startSession('test-token', { utcOffsetMin: 180 }));

test("an instant is shown at the server's offset", () => {
  expect(formatTime('2027-01-11T16:00:00Z')).toBe('19:00');
});

test('an instant after local midnight is on the next date', () => {
  expect(getLocalDate('2027-01-11T21:30:00Z')).toBe('2027-01-12');
});

test('a local date and time converts to a UTC instant', () => {
  expect(toInstant('2027-01-12', '00:30')).toBe('2027-01-11T21:30:00.000Z');
});

test("a Sunday's week starts on the Monday before", () => {
  expect(listWeekDates('2027-01-17')[0]).toBe('2027-01-11');
});

test.each([
  ['tr', '12 Ocak Salı'],
  ['en', 'Tuesday, January 12'],
])('a date in %s reads %s', async (locale, expectedText) => {
  await i18n.changeLanguage(locale);

  expect(formatDate('2027-01-12')).toBe(expectedText);
});

test.each([
  ['2027-02-28', true],
  ['2027-02-30', false],
  ['Invalid Date', false],
  [undefined, false],
])('isValidDate(%s) is %s', (date, expectedResult) => {
  expect(isValidDate(date)).toBe(expectedResult);
});
