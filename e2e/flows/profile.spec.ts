import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../server/test/factories.ts';
import { toInstant } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';

async function createUserWithBooking(server) {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  await postBooking(user, business, toInstant('2027-01-14', '15:00')).expect(
    201,
  );
  return user;
}

test('acceptance check 12: English changes the labels and the date format', async ({
  openApp,
  server,
}) => {
  const user = await createUserWithBooking(server);
  const page = await openApp({ user, path: '/notices' });
  await expect(page.getByText('14 Ocak Perşembe, 15:00')).toBeVisible();

  await page.getByRole('tab', { name: 'Profil' }).click();
  await page.getByRole('button', { name: /^Dil/ }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'My bookings' })).toBeVisible();
  await page.getByRole('tab', { name: 'Notifications' }).click();
  await expect(page.getByText('Thursday, January 14 at 15:00')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await page.getByRole('tab', { name: 'My bookings' }).click();
  await page.getByRole('button', { name: '15:00 – 15:30' }).click();
  await expect(
    page.getByRole('dialog').getByText('Thursday, January 14', { exact: true }),
  ).toBeVisible();
});

test('signing out revokes the token', async ({ openApp, server }) => {
  const user = await createTestUser(server);
  const page = await openApp({ user, path: '/profile' });

  await page.getByRole('button', { name: 'Çıkış yap' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Çıkış yap' })
    .click();

  await expect(page.getByLabel('Telefon numarası')).toBeVisible();
  await user.api.get('/me').expect(401);
});

test('deleting the account cancels its booking and signs out', async ({
  openApp,
  server,
}) => {
  const user = await createUserWithBooking(server);
  const page = await openApp({ user, path: '/profile' });

  await page.getByRole('button', { name: 'Hesabı sil' }).click();
  await page
    .getByRole('checkbox', { name: 'Geri alınamayacağını anlıyorum' })
    .click();
  await page
    .getByRole('button', { name: 'Hesabımı kalıcı olarak sil' })
    .click();

  await expect(page.getByText('Hesabın silindi')).toBeVisible();
  await expect(page.getByLabel('Telefon numarası')).toBeVisible();
  expect(
    await server.db
      .selectFrom('bookings')
      .select(['status', 'userId'])
      .execute(),
  ).toEqual([{ status: 'cancelled', userId: null }]);
});

test('an owner who asks for deletion is led to the transfer', async ({
  openApp,
  server,
}) => {
  const { owner } = await createTestBusiness(server);
  const page = await openApp({ user: owner, path: '/profile' });

  await page.getByRole('button', { name: 'Hesabı sil' }).click();
  await page.getByRole('button', { name: 'Devret' }).click();

  await expect(page).toHaveURL(/\/members/);
});

test('the privacy notice opens from sign-in', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('link', { name: 'Aydınlatma metni' }).click();

  await expect(page.getByText('Neleri saklıyoruz?')).toBeVisible();
});

test('the privacy notice opens from Profile', async ({ openApp, server }) => {
  const page = await openApp({
    user: await createTestUser(server),
    path: '/profile',
  });

  await page.getByRole('button', { name: 'Aydınlatma metni' }).click();

  await expect(page.getByText('Neleri saklıyoruz?')).toBeVisible();
});
