import { TEST_USER } from '@test/render-screen';
import { startSession } from '@/services/session/session-store';
import {
  listStripDates,
  parseBookingTime,
  toBusinessInstant,
} from './booking-time';

beforeEach(() => startSession('test-token', TEST_USER));

test.each([
  ['00:15', '2027-01-15T21:15:00.000Z'],
  ['09:00', '2027-01-15T06:00:00.000Z'],
  ['23:45', '2027-01-15T20:45:00.000Z'],
])('%s on a Friday that closes at 02:00 is %s', (time, expectedInstant) => {
  const slots = [{ end: '2027-01-15T23:00:00.000Z' }];

  expect(toBusinessInstant('2027-01-15', time, slots)).toBe(expectedInstant);
});

test.each([
  ['2027-01-24', '2027-01-11'],
  ['2027-01-25', '2027-01-25'],
  ['2027-01-10', '2026-12-28'],
])('the strip that shows %s starts on %s', (date, expectedFirstDate) => {
  expect(listStripDates(date)[0]).toBe(expectedFirstDate);
});

test('a link with a malformed date and start opens today', () => {
  expect(parseBookingTime('2027-02-31', 'noon')).toEqual({
    date: '2027-01-11',
    start: undefined,
  });
});
