import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant } from '../../server/test/time.ts';
import { disconnectApi } from '../screenshots/states.ts';
import { signInThroughScreens } from '../support/sign-in.ts';
import { expect, test } from '../support/fixtures.ts';

const OFFLINE_BANNER = 'Çevrimdışısın. Değişiklik yapamazsın.';

function readStoredCache(page) {
  return page.evaluate(() => localStorage.getItem('queryCache') ?? '');
}

/** Opens the inbox of a user with one booking, and waits until it is stored. */
async function openCachedInbox({ openApp, server }) {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  await postBooking(user, business, toInstant(MONDAY, '15:00')).expect(201);
  const page = await openApp({ user, path: '/notices' });
  await expect
    .poll(() => readStoredCache(page))
    .toContain('Randevun onaylandı');
  return { page, user, business };
}

test('after a restart without the server, lists are read-only until it returns', async ({
  openApp,
  server,
}) => {
  const { page, user, business } = await openCachedInbox({ openApp, server });
  const markAllButton = page.getByRole('button', {
    name: 'Tümünü okundu olarak işaretle',
  });

  await disconnectApi(page, server);
  await page.reload();

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByText('Randevun onaylandı')).toBeVisible();
  await expect(markAllButton).toBeDisabled();

  await postBooking(user, business, toInstant(MONDAY, '16:00')).expect(201);
  await page.unrouteAll();

  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
  await expect(page.getByText('Randevun onaylandı')).toHaveCount(2);
  await expect(markAllButton).toBeEnabled();
});

test('the sign-in screen recovers from an unreachable server', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await disconnectApi(page, server);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Kod gönder' })).toBeDisabled();

  await page.unrouteAll();

  await expect(page.getByRole('button', { name: 'Kod gönder' })).toBeEnabled();
});

test("a 401 signs out, and the next user never sees the previous one's cache", async ({
  openApp,
  server,
}) => {
  const { page, user } = await openCachedInbox({ openApp, server });
  const nextUser = await createTestUser(server, { name: 'Can Öz' });

  await user.api.delete('/auth/session').expect(204);
  await page.getByRole('tab', { name: 'Randevularım' }).click();

  await expect(page.getByLabel('Telefon numarası')).toBeVisible();
  await expect.poll(() => readStoredCache(page)).toBe('');

  await signInThroughScreens(page, server, nextUser.phone);
  await expect(page.getByRole('tab', { name: 'Keşfet' })).toBeVisible();
  await disconnectApi(page, server);
  await page.getByRole('tab', { name: 'Bildirimler' }).click();

  await expect(page.getByText('Bağlantı yok')).toBeVisible();
  await expect(page.getByText('Randevun onaylandı')).toHaveCount(0);
});
