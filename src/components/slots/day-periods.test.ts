import { useSessionStore } from '@/services/session/session-store';
import { groupSlotsByPeriod } from './day-periods';

beforeEach(() => useSessionStore.setState({ user: { utcOffsetMin: 180 } }));

test.each([
  ['2027-01-15T11:45:00+03:00', 'morning'],
  ['2027-01-15T12:00:00+03:00', 'afternoon'],
  ['2027-01-15T17:00:00+03:00', 'evening'],
  ['2027-01-16T00:00:00+03:00', 'afterMidnight'],
])('on January 15, %s is in the period %s', (start, expectedPeriod) => {
  expect(groupSlotsByPeriod('2027-01-15', [{ start }])).toEqual([
    { period: expectedPeriod, slots: [{ start }] },
  ]);
});
