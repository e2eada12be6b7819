import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
  postBooking,
} from '../../server/test/factories.ts';
import {
  FRIDAY,
  MONDAY,
  toInstant,
  toLocalTime,
  TUESDAY,
  WEDNESDAY,
} from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from './booking-page.ts';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

function getSheet(page, name) {
  return page.getByRole('dialog', { name });
}

async function listSlots(business, date) {
  const { body } = await business.owner.api
    .get(`/businesses/${business.id}/slots`)
    .query({ date, serviceIds: business.services[0].id })
    .expect(200);
  return body.slots.map((slot) => ({ ...slot, time: toLocalTime(slot.start) }));
}

test('a service gets a new price and an evening price, and an overlapping rule is refused', async ({
  server,
  openApp,
}) => {
  const business = await createTestPitch(server);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/catalog',
  });
  const serviceSheet = getSheet(page, 'Hizmeti düzenle');
  const ruleSheet = getSheet(page, 'Özel fiyat ekle');
  const addRule = async (presetName, price) => {
    await getButton(serviceSheet, 'Özel fiyat ekle').click();
    await getButton(ruleSheet, presetName).click();
    await ruleSheet.getByLabel('Fiyat (₺)').fill(price);
    await getButton(ruleSheet, 'Kaydet').click();
  };

  await page.getByRole('button', { name: '60 dakika' }).click();
  await serviceSheet.getByLabel('Fiyat (₺)').fill('2.500,50');
  await addRule('Akşam', '3.000');
  await expect(page.getByText('Her gün · 18:00 – 02:00')).toBeVisible();
  await addRule('Hafta sonu', '2800');
  await expect(ruleSheet.getByRole('alert')).toContainText('çakışıyor');
  await getButton(ruleSheet, 'Kapat').click();
  await getButton(page, 'Değişiklikleri sil').click();
  await getButton(serviceSheet, 'Kaydet').click();

  await expect(page.getByText('₺2.500,50')).toBeVisible();
  const slots = await listSlots(business, TUESDAY);
  expect(
    Object.fromEntries(slots.map(({ time, totalKurus }) => [time, totalKurus])),
  ).toMatchObject({
    '17:30': 250050,
    '18:00': 300000,
    '01:00': 300000,
  });
});

test('a barber is added and moved to the top, and another is deleted', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const page = await openApp({
    user: business.owner,
    business,
    path: '/catalog',
  });
  const cards = page.getByRole('button', { name: 'Tüm hizmetler' });
  await page.getByRole('tab', { name: 'Berberler' }).click();

  await getButton(page, 'Berber ekle').click();
  await page.getByLabel('Berberin adı').fill('Yusuf');
  await getButton(page, 'Kaydet').click();
  await expect(cards).toHaveCount(3);
  await page.getByRole('button', { name: 'Emre' }).click();
  await getButton(page, 'Sil').click();
  await getButton(page.getByRole('alertdialog'), 'Sil').click();
  await expect(cards).toHaveCount(2);
  await getButton(page, 'Sırala').click();
  await getButton(page, 'Yukarı taşı: Yusuf').click();
  await getButton(page, 'Kaydet').click();

  await expect(cards).toHaveText([/Yusuf/, /Hakan/]);
});

test('a holiday lists the booking that it hits, and cancels it on request', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const customer = await createTestUser(server);
  await postBooking(customer, business, toInstant(TUESDAY, '14:30')).expect(
    201,
  );
  const page = await openApp({
    user: business.owner,
    business,
    path: '/hours',
  });
  await page.getByRole('tab', { name: 'Tatiller' }).click();

  await getButton(page, 'Tatil ya da kapalı saat ekle').click();
  await page.getByLabel('Neden').fill('Tadilat');
  await getButton(page, 'Kaydet').click();
  await expect(getSheet(page, 'Etkilenen randevular (1)')).toContainText(
    'Ali Demir',
  );
  await getButton(page, 'Randevuları iptal et').click();

  await expect(page.getByText('Tüm işletme · Tadilat')).toBeVisible();
  expect((await customer.api.get('/bookings')).body.items).toEqual([]);
  expect(await listSlots(business, TUESDAY)).toEqual([]);
});

test("a barber's day off and break leave the slot grid", async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/hours',
  });
  await page.getByRole('tab', { name: 'Berberler' }).click();
  await page.getByRole('button', { name: 'Emre' }).click();

  await page.getByRole('switch', { name: 'İşletmeyle aynı saatler' }).click();
  await page.getByRole('switch', { name: 'Çarşamba' }).click();
  await getButton(page, 'Mola ekle').click();
  await getButton(page, 'Cuma namazı').click();
  await getButton(getSheet(page, 'Mola ekle'), 'Tamam').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Kaydet').click();

  await expect(page.getByText('Saatler kaydedildi')).toBeVisible();
  expect(await listSlots(business, MONDAY)).toHaveLength(20);
  expect(await listSlots(business, WEDNESDAY)).toEqual([]);
  const fridayTimes = (await listSlots(business, FRIDAY)).map(
    ({ time }) => time,
  );
  expect(fridayTimes.join(' ')).toContain('12:30 14:00');
});

test('a photo is uploaded and removed', async ({ server, openApp }) => {
  const business = await createTestBusiness(server);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/settings',
  });
  const photo = page.locator(`img[src^="${server.url}/photos/"]`);

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Fotoğraf ekle').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'shop.png',
    mimeType: 'image/png',
    buffer: ONE_PIXEL_PNG,
  });
  await expect(photo).toHaveJSProperty('naturalWidth', 1);
  await getButton(page, 'Fotoğrafı kaldır').click();
  await getButton(page, 'Kaldır').click();

  await expect(photo).toBeHidden();
});

test('a closed business leaves Discover', async ({ server, openApp }) => {
  const business = await createTestBusiness(server);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/settings',
  });

  await getButton(page, 'İşletmeyi kalıcı olarak kapat').click();
  await getButton(page, 'İşletmeyi kapat').click();

  await expect(page.getByText('Henüz işletme yok')).toBeVisible();
});
