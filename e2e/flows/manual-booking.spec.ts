import {
  createTestBusiness,
  createTestMember,
  postManualBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant, TUESDAY } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';

const ADD_BOOKING = 'Randevu ekle';

async function listBookings(business, date) {
  const { body } = await business.owner.api
    .get(`${business.panelPath}/agenda`)
    .query({ from: date, to: date })
    .expect(200);
  return body.days[0].bookings;
}

function getSaveButton(page) {
  return page.getByRole('button', { name: 'Kaydet', exact: true });
}

test('acceptance check 8: a booking for an unknown phone shows in the agenda and adds a customer', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const member = await createTestMember(server, business, [
    'bookings',
    'customers',
  ]);
  const page = await openApp({ user: member, business, path: '/agenda' });

  await page.getByRole('button', { name: ADD_BOOKING, exact: true }).click();
  await page.getByLabel('Müşteri adı').fill('Ozan Er');
  await page.getByLabel('Telefon').fill('0532 111 22 33');
  await page.getByRole('radio', { name: '12 Ocak Salı' }).click();
  await page.getByRole('radio', { name: '10:00' }).click();
  await getSaveButton(page).click();

  await expect(
    page.getByRole('heading', { name: '12 Ocak Salı' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Ozan Er/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Müşteriler' }).click();
  await expect(page.getByText('0532 111 22 33')).toBeVisible();
});

test('a known caller gets their usual service and barber in four taps', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  await postManualBooking(business, toInstant('2027-01-04', '10:00'), {
    customerPhone: '+905321112233',
    serviceIds: [business.services[1].id],
    resourceId: business.resources[1].id,
  }).expect(201);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/agenda',
  });
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await page.getByRole('button', { name: ADD_BOOKING, exact: true }).click();
  await expect(page.getByLabel('Müşteri adı')).toBeFocused();
  await page.keyboard.type('isik');
  await page.getByRole('button', { name: /Burak Işık/ }).click();
  await page.getByRole('radio', { name: '14:30' }).click();
  await getSaveButton(page).click();

  await expect(page.getByText('Randevu eklendi')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(4);
  expect(await listBookings(business, MONDAY)).toMatchObject([
    {
      customerPhone: '+905321112233',
      resourceName: 'Hakan',
      start: toInstant(MONDAY, '14:30'),
      totalKurus: 15000,
    },
  ]);
});

test('a walk-in is recorded for now, with no name or phone', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  server.clock.setTime(MONDAY, '11:51');
  const page = await openApp({
    user: business.owner,
    business,
    path: '/manual-booking',
  });

  await page.getByRole('button', { name: 'Şimdi' }).click();
  await getSaveButton(page).click();

  await expect(page.getByText('Randevu eklendi')).toBeVisible();
  expect(await listBookings(business, MONDAY)).toMatchObject([
    {
      customerName: '',
      customerPhone: null,
      start: toInstant(MONDAY, '11:50'),
    },
  ]);
});

test('a time outside the hours is saved only after its warning', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const page = await openApp({
    user: business.owner,
    business,
    path: `/manual-booking?date=${TUESDAY}`,
  });

  await page.getByRole('button', { name: 'Başka saat' }).click();
  await page
    .getByRole('radiogroup', { name: 'Saat' })
    .getByRole('radio', { name: '21' })
    .click();
  await page
    .getByRole('radiogroup', { name: 'Dakika' })
    .getByRole('radio', { name: '15' })
    .click();
  await page.getByRole('button', { name: 'Seç', exact: true }).click();
  await getSaveButton(page).click();
  await expect(page.getByRole('alertdialog')).toContainText(
    'çalışma saatlerinin dışına',
  );
  await page.getByRole('button', { name: 'Yine de kaydet' }).click();

  await expect(page.getByText('Randevu eklendi')).toBeVisible();
  expect(await listBookings(business, TUESDAY)).toMatchObject([
    { start: toInstant(TUESDAY, '21:15') },
  ]);
});

test('staff move a booking to another day and barber from the agenda', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  await postManualBooking(business, toInstant(MONDAY, '10:00')).expect(201);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/agenda',
  });
  const sheet = page.getByRole('dialog', { name: 'Randevuyu taşı' });

  await page.getByRole('button', { name: /Burak Işık/ }).click();
  await page.getByRole('button', { name: 'Taşı' }).click();
  await sheet.getByRole('radio', { name: 'Hakan' }).click();
  await sheet.getByRole('radio', { name: '12 Ocak Salı' }).click();
  await sheet.getByRole('radio', { name: '11:00' }).click();
  await sheet.getByRole('button', { name: 'Taşı' }).click();

  await expect(page.getByText('Randevu taşındı')).toBeVisible();
  expect(await listBookings(business, TUESDAY)).toMatchObject([
    { resourceName: 'Hakan', start: toInstant(TUESDAY, '11:00') },
  ]);
});

test('staff add a service and set the final price from the agenda', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  await postManualBooking(business, toInstant(MONDAY, '10:00')).expect(201);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/agenda',
  });

  await page.getByRole('button', { name: /Burak Işık/ }).click();
  await page.getByRole('button', { name: 'Düzenle' }).click();
  await page.getByRole('checkbox', { name: 'Sakal tıraşı' }).click();
  await expect(page.getByLabel('Son fiyat')).toHaveValue('400');
  await page.getByLabel('Son fiyat').fill('350,50');
  await getSaveButton(page).click();

  await expect(page.getByText('Randevu güncellendi')).toBeVisible();
  expect(await listBookings(business, MONDAY)).toMatchObject([
    { end: toInstant(MONDAY, '11:00'), totalKurus: 35050 },
  ]);
});

test('staff record a booking on a date that has passed', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/manual-booking',
  });

  await page.getByRole('button', { name: 'Başka gün' }).click();
  await page.getByTestId('react-native-paper-dates-day-2027-0-8').click();
  await page.getByRole('radio', { name: '15:00' }).click();
  await expect(page.getByText('Geçmiş bir saate kaydediyorsun.')).toBeVisible();
  await getSaveButton(page).click();

  await expect(page.getByText('Randevu eklendi')).toBeVisible();
  expect(await listBookings(business, '2027-01-08')).toMatchObject([
    { start: toInstant('2027-01-08', '15:00') },
  ]);
});
