import { TEST_USER } from '@test/render-screen';
import { i18n } from '@/i18n';
import { startSession } from '@/services/session/session-store';
import {
  formatCancelPolicy,
  formatLocation,
  formatNextOpenChange,
  formatUpcomingTime,
} from './format';

beforeEach(async () => {
  startSession('test-token', TEST_USER);
  await i18n.changeLanguage('tr');
});

test.each([
  [null, 'Kadıköy'],
  [0, 'Kadıköy · 0,1 km'],
  [1240, 'Kadıköy · 1,2 km'],
  [12_600, 'Kadıköy · 13 km'],
])('distanceM %s reads "%s"', (distanceM, expectedText) => {
  expect(formatLocation('Kadıköy', distanceM)).toBe(expectedText);
});

test.each([
  ['2027-01-11T11:30:00Z', 'Bugün 14:30'],
  ['2027-01-11T21:30:00Z', 'Yarın 00:30'],
  ['2027-01-17T06:00:00Z', 'Paz 09:00'],
  ['2027-01-18T06:00:00Z', '18 Oca 09:00'],
])('on Monday 11 January, %s reads "%s"', (instant, expectedText) => {
  expect(formatUpcomingTime(instant)).toBe(expectedText);
});

test.each([
  [{ isOpen: true, closesAt: '2027-01-11T23:00:00Z' }, 'Kapanış: 02:00'],
  [{ isOpen: true, closesAt: '2027-01-13T21:00:00Z' }, 'Kapanış: Per 00:00'],
  [{ isOpen: true }, '24 saat'],
  [{ isOpen: false, opensAt: '2027-01-12T06:00:00Z' }, 'Açılış: Yarın 09:00'],
  [{ isOpen: false }, null],
])('the open state %j reads %j', (openState, expectedText) => {
  expect(
    formatNextOpenChange({ closesAt: null, opensAt: null, ...openState }),
  ).toBe(expectedText);
});

test.each([
  [0, 'Randevun başlayana kadar iptal edebilirsin.'],
  [90, 'Randevuna 90 dakika kalana kadar iptal edebilirsin.'],
  [120, 'Randevuna 2 saat kalana kadar iptal edebilirsin.'],
])('cancelCutoffMin %i reads "%s"', (cancelCutoffMin, expectedText) => {
  expect(formatCancelPolicy(cancelCutoffMin)).toBe(expectedText);
});
