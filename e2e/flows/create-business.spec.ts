import { createTestUser } from '../../server/test/factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { signInThroughScreens } from '../support/sign-in.ts';
import { expectBookingCard, getButton, openSummary } from './booking-page.ts';

/** Starts on a customer tab and ends on the hours step. */
async function submitDetails(page, { typeName, name, location }) {
  await page.getByRole('tab', { name: 'Profil' }).click();
  await page.getByRole('button', { name: 'İşletme oluştur' }).click();
  await getButton(page, typeName).click();
  await page.getByLabel('İşletme adı').fill(name);
  await page.getByLabel('Adres').fill('Moda Caddesi No: 48');
  await page.getByLabel('İlçe ya da semt').fill('Kadıköy');
  if (location) {
    await page.getByLabel('Haritadaki konum').fill(location);
  } else {
    await getButton(page, 'Konumumu kullan').click();
    await expect(page.getByLabel('Haritadaki konum')).not.toBeEmpty();
  }
  await getButton(page, 'Devam').click();
  await expect(page.getByText('Ne zaman açıksın?')).toBeVisible();
}

async function publishWithPresets(page) {
  await getButton(page, 'Devam').click();
  await getButton(page, 'Devam').click();
  await getButton(page, 'İşletmeyi yayınla').click();
}

test('acceptance check 2: a new barbershop appears in Discover', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server, { name: 'Kemal Aydın' });
  const page = await openApp({ user });

  await submitDetails(page, {
    typeName: 'Berber',
    name: 'Usta Makas',
    location: '40,9833 29,0256',
  });
  await publishWithPresets(page);
  await getButton(page, 'Keşfet’te gör').click();

  await expect(
    page.getByRole('button', { name: /^Usta Makas.*₺250/ }),
  ).toBeVisible();
  const [{ id }] = (await user.api.get('/businesses')).body.items;
  expect((await user.api.get(`/businesses/${id}`)).body).toMatchObject({
    weeklyHours: [1, 2, 3, 4, 5, 6].map((day) => ({
      day,
      open: '09:00',
      close: '19:00',
    })),
    resources: [{ name: 'Kemal Aydın' }],
    services: [{ durationMin: 30, priceKurus: 25000 }],
  });
});

test('one person creates a barbershop and a pitch; another signs in, books each and cancels one', async ({
  server,
  openApp,
}) => {
  const ownerPage = await openApp({
    user: await createTestUser(server, { name: 'Kemal Aydın' }),
    contextOptions: {
      permissions: ['geolocation'],
      geolocation: { latitude: 40.98, longitude: 29.02 },
    },
  });
  await submitDetails(ownerPage, { typeName: 'Berber', name: 'Usta Makas' });
  await publishWithPresets(ownerPage);
  await getButton(ownerPage, 'Keşfet’te gör').click();
  await submitDetails(ownerPage, {
    typeName: 'Halı saha',
    name: 'Moda Arena',
    location: 'https://www.google.com/maps/@40.99,29.03,17z',
  });
  await publishWithPresets(ownerPage);
  await getButton(ownerPage, 'Paneli aç').click();
  await expect(ownerPage.getByText('Saha 1')).toBeVisible();

  const page = await openApp();
  await signInThroughScreens(page, server, '+905320000000');
  await page.getByLabel('Ad soyad').fill('Ali Demir');
  await getButton(page, 'Başla').click();
  await page.getByRole('button', { name: /^Usta Makas/ }).click();
  await getButton(page, 'Seç: Saç kesimi').click();
  await openSummary(page, '11:00');
  await getButton(page, 'Onayla').click();
  await getButton(page, 'Şimdi değil').click();
  await expectBookingCard(page, '11:00 – 11:30');

  await page.getByRole('tab', { name: 'Keşfet' }).click();
  await page.getByRole('button', { name: /^Moda Arena/ }).click();
  await getButton(page, 'Seç: 60 dakika').click();
  await getButton(page, 'Devam').click();
  await openSummary(page, '20:00');
  await getButton(page, 'Onayla').click();
  await expectBookingCard(page, '20:00 – 21:00');

  await getButton(page, 'İptal et').first().click();
  await getButton(page, 'Randevuyu iptal et').click();

  await expect(page.getByRole('tab', { name: 'Yaklaşan (1)' })).toBeVisible();
  await expectBookingCard(page, '20:00 – 21:00');
});
