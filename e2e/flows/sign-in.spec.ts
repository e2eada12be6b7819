import { expect, test } from '../support/fixtures.ts';

const PHONE = '+905320000000';

async function requestCode(page) {
  await page.getByLabel('Telefon numarası').fill('0532 000 00 00');
  await page.getByRole('button', { name: 'Kod gönder' }).click();
  await expect(page.getByLabel('Doğrulama kodu')).toBeAttached();
}

function getWrongCode(server) {
  return server.smsGateway.findLatestCode(PHONE) === '111111'
    ? '222222'
    : '111111';
}

test('acceptance check 1: a new user signs in, gives a name and sees an empty Discover', async ({
  openApp,
  server,
}) => {
  const page = await openApp();

  await requestCode(page);
  await page
    .getByLabel('Doğrulama kodu')
    .fill(server.smsGateway.findLatestCode(PHONE));
  await page.getByLabel('Ad soyad').fill('Ali Demir');
  await page.getByRole('button', { name: 'Başla' }).click();

  await expect(page.getByText('Henüz işletme yok')).toBeVisible();
});

test('five wrong codes lock the sign-in', async ({ openApp, server }) => {
  const page = await openApp();
  await requestCode(page);

  for (const remainingCount of [4, 3, 2, 1]) {
    await page.getByLabel('Doğrulama kodu').fill(getWrongCode(server));
    await expect(
      page.getByText(`Kalan deneme: ${remainingCount}`),
    ).toBeVisible();
  }
  await page.getByLabel('Doğrulama kodu').fill(getWrongCode(server));

  await expect(page.getByText('Giriş geçici olarak kilitlendi')).toBeVisible();
});
