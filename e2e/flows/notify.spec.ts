import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';
import { confirmDialog } from './panel-page.ts';

test("a broadcast reaches a customer's inbox and uses up the day", async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const customer = await createTestUser(server);
  await postBooking(customer, business, toInstant(MONDAY, '10:00')).expect(201);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/notify',
  });

  await expect(page.getByText('1 müşteriye gidecek')).toBeVisible();
  await page.getByLabel('Başlık').fill('Pazar da açığız');
  await page.getByLabel('Mesaj').fill('Bu hafta sonu seni bekliyoruz.');
  await page.getByRole('button', { name: 'Duyuruyu gönder' }).click();
  await confirmDialog(page, 'Gönder');

  await expect(
    page.getByText('Sonraki duyuru için en erken: Yarın 00:00'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Duyuruyu gönder' }),
  ).toBeHidden();
  const customerPage = await openApp({ user: customer, path: '/notices' });
  await expect(
    customerPage.getByText('Bu hafta sonu seni bekliyoruz.'),
  ).toBeVisible();
});
