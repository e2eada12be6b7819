import { TEST_USER } from '@test/render-screen';
import { startSession } from '@/services/session/session-store';
import { listStripDates, parseBookingTime } from './booking-time';

beforeEach(() => startSession('test-token', TEST_USER));

test.each([
  ['2027-01-24', '2027-01-11'],
  ['2027-01-25', '2027-01-25'],
  ['2027-01-10', '2026-12-28'],
])('the strip that shows %s starts on %s', (date, expectedFirstDate) => {
  expect(listStripDates(date, '2027-01-11')[0]).toBe(expectedFirstDate);
});

test('a link with a malformed date and start opens today', () => {
  expect(
    parseBookingTime({ date: '2027-02-31', start: 'noon' }, '2027-01-11'),
  ).toEqual({
    date: '2027-01-11',
    start: undefined,
  });
});
