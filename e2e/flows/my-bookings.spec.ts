import { json } from 'node:stream/consumers';
import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant, TUESDAY } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  createPitchWithEveningPrice,
  expectBookingCard,
  getButton,
  openSummary,
} from './booking-page.ts';

/** Opens the sheet of a booking on Tuesday at 14:00. */
async function openBookingSheet(server, openApp) {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const { body } = await postBooking(
    user,
    business,
    toInstant(TUESDAY, '14:00'),
  ).expect(201);
  return openApp({ user, path: `/bookings?bookingId=${body.id}` });
}

test('acceptance check 7: an hour before the start there is Call but no Cancel', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server, { cancelCutoffMin: 120 });
  const user = await createTestUser(server);
  await postBooking(user, business, toInstant(MONDAY, '09:00')).expect(201);

  const page = await openApp({ user, path: '/bookings' });

  await expect(getButton(page, 'Ara')).toBeVisible();
  await expect(getButton(page, 'İptal et')).toBeHidden();
});

test('rescheduling shows the changed price first, then moves the booking', async ({
  server,
  openApp,
}) => {
  const pitch = await createPitchWithEveningPrice(server);
  const user = await createTestUser(server);
  await postBooking(user, pitch, toInstant(TUESDAY, '18:30')).expect(201);
  const page = await openApp({ user, path: '/bookings' });

  await page.getByRole('button', { name: '18:30 – 19:30' }).click();
  await getButton(page.getByRole('dialog'), 'Değiştir').click();
  await openSummary(page, '19:00');
  await expect(
    page.getByText('Yeni toplam: ₺3.000 (önceki: ₺2.400)'),
  ).toBeVisible();
  await getButton(page, 'Onayla').click();

  await expectBookingCard(page, /₺3\.000.*19:00 – 20:00/);
  await expect(page.getByRole('tab', { name: 'Yaklaşan (1)' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a past booking is booked again in four taps, with the same barber', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const user = await createTestUser(server);
  await postBooking(user, business, toInstant(MONDAY, '10:00'), {
    resourceId: business.resources[1].id,
  }).expect(201);
  server.clock.setTime(TUESDAY, '08:00');
  const page = await openApp({ user, path: '/bookings' });
  await page.getByRole('tab', { name: 'Geçmiş' }).click();

  await getButton(page, 'Tekrar randevu al').click();
  await openSummary(page, '15:00');
  await getButton(page, 'Onayla').click();

  await expectBookingCard(page, /15:00 – 15:30.*Hakan/);
});

test('a shared booking names its business, time and map link', async ({
  server,
  openApp,
}) => {
  const page = await openBookingSheet(server, openApp);
  await page.evaluate(() => {
    navigator.share = async ({ text }) => void (window.sharedText = text);
  });

  await getButton(page.getByRole('dialog'), 'Paylaş').click();

  expect(await page.evaluate(() => window.sharedText)).toMatch(
    /Usta Makas.*12 Ocak Salı, 14:00 – 14:30.*google\.com\/maps/s,
  );
});

test('a booking is added to the calendar', async ({ server, openApp }) => {
  const page = await openBookingSheet(server, openApp);
  const downloadPromise = page.waitForEvent('download');

  await getButton(page, 'Takvime ekle').click();

  const download = await downloadPromise;
  expect(await json(await download.createReadStream())).toMatchObject({
    title: 'Usta Makas',
    start: '2027-01-12T11:00:00.000Z',
    end: '2027-01-12T11:30:00.000Z',
  });
});
