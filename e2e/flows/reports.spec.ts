import { createTestBusiness } from '../../server/test/factories.ts';
import { MONDAY } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  createMarkedBooking,
  exportFile,
  openReportsAsMember,
  openTab,
  setPermissionsWithoutEvent,
} from './panel-page.ts';

/** Two completed bookings, of 250 and 400 TRY, and one no-show. */
async function createBusinessWithRevenue(server) {
  const business = await createTestBusiness(server);
  server.clock.setTime(MONDAY, '15:00');
  await createMarkedBooking(business, '09:00', 'completed');
  await createMarkedBooking(business, '10:00', 'completed', {
    serviceIds: business.services.map(({ id }) => id),
  });
  await createMarkedBooking(business, '12:00', 'noshow');
  return business;
}

test('acceptance check 11: revenue counts only completed bookings', async ({
  server,
  openApp,
}) => {
  const business = await createBusinessWithRevenue(server);
  const page = await openApp({ user: business.owner, business });

  await openTab(page, 'Raporlar');

  await expect(page.getByRole('group', { name: 'Gelir: ₺650,' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Gelmeyen: 1' })).toBeVisible();
  await expect(
    page.getByRole('radio', { name: '11 Ocak Pazartesi: ₺650' }),
  ).toBeChecked();
});

test('the bookings of a picked period are exported with their byte order mark', async ({
  server,
  openApp,
}) => {
  const business = await createBusinessWithRevenue(server);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/reports',
  });

  await page.getByRole('button', { name: 'Tarih seç' }).click();
  await page.getByTestId('react-native-paper-dates-day-2027-0-9').click();
  await page.getByTestId('react-native-paper-dates-day-2027-0-12').click();
  await page.getByRole('button', { name: 'Seç', exact: true }).click();
  const file = await exportFile(page, 'Randevuları dışa aktar');

  expect(file.name).toBe('randevular-2027-01-09-2027-01-12.csv');
  expect([...file.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(file.bytes.toString().match(/Burak Işık/g)).toHaveLength(3);
});

test('a refused export names the cause', async ({ server, openApp }) => {
  const { member, page } = await openReportsAsMember(server, openApp, [
    'reports',
    'bookings',
  ]);
  await setPermissionsWithoutEvent(server, member, ['reports']);

  await page.getByRole('button', { name: 'Randevuları dışa aktar' }).click();

  await expect(page.getByText('Bu işlem için yetkin yok.')).toBeVisible();
});
