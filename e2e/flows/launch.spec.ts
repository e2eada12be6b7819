import {
  createTestBusiness,
  createTestUser,
} from '../../server/test/factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { sendMalformedNotices } from '../support/malformed-reply.ts';
import { signInThroughScreens } from '../support/sign-in.ts';

test('the app reopens in the panel without loading Discover', async ({
  openApp,
  server,
}) => {
  const { owner } = await createTestBusiness(server);
  const page = await openApp({ user: owner, path: '/profile' });
  await page.getByRole('button', { name: /^Usta Makas/ }).click();
  await expect(page.getByRole('tab', { name: 'Ajanda' })).toBeVisible();
  const requestedPaths = [];
  page.on('request', (request) =>
    requestedPaths.push(new URL(request.url()).pathname),
  );

  await page.goto('/');

  await expect(page.getByText('Emre')).toBeVisible();
  expect(requestedPaths).not.toContain('/businesses');
});

test('a link wins over the side last used, and its side is remembered', async ({
  openApp,
  server,
}) => {
  const business = await createTestBusiness(server);

  const page = await openApp({
    user: business.owner,
    business,
    path: `/business/${business.id}`,
  });
  await expect(page.getByRole('button', { name: 'Randevu al' })).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Keşfet' })).toBeVisible();
});

test('a business link opened while signed out opens after sign-in', async ({
  openApp,
  server,
}) => {
  const business = await createTestBusiness(server);
  const page = await openApp({ path: `/business/${business.id}` });

  await signInThroughScreens(page, server, '+905320000000');
  await page.getByLabel('Ad soyad').fill('Ali Demir');
  await page.getByRole('button', { name: 'Başla' }).click();

  await expect(page.getByRole('button', { name: 'Randevu al' })).toBeVisible();
  await page.getByRole('button', { name: 'Geri' }).click();
  await expect(page.getByRole('tab', { name: 'Keşfet' })).toBeVisible();
});

test('an unknown link leads back to the start', async ({ openApp, server }) => {
  const page = await openApp({
    user: await createTestUser(server),
    path: '/unknown',
  });

  await page.getByRole('button', { name: 'Başa dön' }).click();

  await expect(page.getByRole('tab', { name: 'Keşfet' })).toBeVisible();
});

test('a screen that fails to render leads back to the start', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ user: await createTestUser(server) });
  await sendMalformedNotices(page, server);
  await page.getByRole('tab', { name: 'Bildirimler' }).click();

  await page.getByRole('button', { name: 'Başa dön' }).click();

  await expect(page.getByText('Henüz işletme yok')).toBeVisible();
});
