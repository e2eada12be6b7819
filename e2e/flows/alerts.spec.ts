import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  expectBookingCard,
  getButton,
  getGridPath,
  getTakenSlot,
} from './booking-page.ts';

const START = toInstant(MONDAY, '17:30');

test('acceptance check 6: an alert on a held slot brings a notice after its cancellation, and the slot can be booked', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const holder = await createTestUser(server);
  await postBooking(holder, business, START).expect(201);
  const user = await createTestUser(server, { name: 'Can Öz' });
  const page = await openApp({ user, path: getGridPath(business) });
  await getTakenSlot(page, '17:30').click();
  await expect(getTakenSlot(page, '17:30')).toBeChecked();
  await page.goto('/notices');

  const holderPage = await openApp({ user: holder, path: '/bookings' });
  await getButton(holderPage, 'İptal et').click();
  await getButton(holderPage, 'Randevuyu iptal et').click();
  await expect(holderPage.getByText('Yaklaşan randevun yok')).toBeVisible();

  await page.getByRole('button', { name: /Okunmadı.*17:30/i }).click();
  await getButton(page, 'Onayla').click();
  await expectBookingCard(page, '17:30 – 18:00');
});

test('a link to a taken slot offers an alert, which My bookings lists and deletes', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  await postBooking(await createTestUser(server), business, START).expect(201);
  const user = await createTestUser(server);
  const page = await openApp({
    user,
    path: `${getGridPath(business)}&start=${START}`,
  });

  await getButton(page, 'Boşalırsa haber ver').click();
  await expect(page.getByText('Bu saat için alarmın kurulu')).toBeVisible();
  await page.goto('/bookings');
  await getButton(page, 'Alarmı sil: 11 Ocak Pazartesi, 17:30').click();
  await getButton(page, 'Sil').click();

  await expect(page.getByText('Saat alarmları')).toBeHidden();
  expect((await user.api.get('/alerts')).body.items).toEqual([]);
});
