import {
  createTestPitch,
  postManualBooking,
} from '../../server/test/factories.ts';
import { toInstant } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';

test('eight weeks with the third taken: the conflict is listed, and seven are booked', async ({
  server,
  openApp,
}) => {
  const business = await createTestPitch(server);
  await postManualBooking(business, toInstant('2027-01-29', '21:00')).expect(
    201,
  );
  const page = await openApp({
    user: business.owner,
    business,
    path: '/series',
  });

  await page.getByRole('button', { name: 'Yeni abonelik' }).click();
  await page.getByLabel('Müşteri adı').fill('Moda Kartalları');
  await page.getByRole('radio', { name: 'Cuma', exact: true }).click();
  await page.getByRole('button', { name: 'Saat: Seç' }).click();
  await page.getByRole('radio', { name: '21', exact: true }).click();
  await page.getByRole('button', { name: 'Seç', exact: true }).click();
  await page.getByRole('tab', { name: 'Belirli bir tarihe kadar' }).click();
  await page.getByLabel('Anlaşılan haftalık fiyat').fill('2.000');
  await expect(page.getByText('7/8 hafta uygun')).toBeVisible();
  await page.getByRole('button', { name: 'Kaydet' }).click();
  await expect(page.getByRole('alertdialog')).toContainText(
    '29 Ocak Cuma · Dolu',
  );
  await page.getByRole('button', { name: 'Atla ve kaydet' }).click();

  await page
    .getByRole('button', { name: 'Moda Kartalları, Her Cuma 21:00' })
    .click();
  await expect(page.getByText('21:00 – 22:00 · ₺2.000')).toHaveCount(7);
});

test('staff skip a week, then end the series', async ({ server, openApp }) => {
  const business = await createTestPitch(server);
  await business.owner.api
    .post(`${business.panelPath}/series`)
    .send({
      customerName: 'Moda Kartalları',
      resourceId: business.resources[0].id,
      serviceIds: [business.services[0].id],
      weekday: 5,
      startTime: '21:00',
    })
    .expect(201);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/series',
  });

  await page.getByRole('button', { name: 'Moda Kartalları' }).click();
  await page.getByRole('button', { name: 'Atla: 15 Ocak Cuma' }).click();
  await page.getByRole('button', { name: 'Haftayı atla' }).click();
  await expect(page.getByText('Atlandı', { exact: true })).toBeVisible();
  await expect(page.getByText('Sıradaki: 22 Oca')).toBeAttached();

  await page.getByRole('button', { name: 'Aboneliği bitir' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Aboneliği bitir' })
    .click();
  await expect(page.getByText('Henüz abonelik yok')).toBeVisible();
});
