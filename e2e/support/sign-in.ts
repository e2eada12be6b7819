import { expect } from '@playwright/test';

/** Signs in from the Turkish phone screen. */
export async function signInThroughScreens(page, server, phone) {
  await page.getByLabel('Telefon numarası').fill(phone);
  await page.getByRole('button', { name: 'Kod gönder' }).click();
  await expect(page.getByLabel('Doğrulama kodu')).toBeAttached();
  await page
    .getByLabel('Doğrulama kodu')
    .fill(server.smsGateway.findLatestCode(phone));
}
