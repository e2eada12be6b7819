import {
  createTestBusiness,
  createTestMember,
  createTestUser,
} from '../../server/test/factories.ts';
import { MONDAY } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  confirmDialog,
  openReportsAsMember,
  openTab,
  setPermissionsWithoutEvent,
} from './panel-page.ts';

test('acceptance check 9: an agenda-only member sees and reads nothing else', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const member = await createTestMember(server, business, ['agenda']);
  const page = await openApp({ user: member, business, path: '/reports' });

  await expect(page.getByRole('tab')).toHaveText([
    'Ajanda',
    'Takvim',
    'İşletme',
  ]);
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Ajanda');
  await openTab(page, 'İşletme');
  await expect(
    page.getByRole('button', { name: 'İşletmeden ayrıl' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Katalog|Ekip)/ }),
  ).toHaveCount(0);
  for (const path of [
    `reports?from=${MONDAY}&to=${MONDAY}`,
    'catalog',
    'members',
  ]) {
    await member.api.get(`${business.panelPath}/${path}`).expect(403);
  }
});

test('a revoked permission closes its open screen', async ({
  server,
  openApp,
}) => {
  const { business, page: memberPage } = await openReportsAsMember(
    server,
    openApp,
    ['agenda', 'reports'],
  );
  const ownerPage = await openApp({
    user: business.owner,
    business,
    path: '/members',
  });

  await ownerPage.getByRole('button', { name: 'Ajanda, Raporlar' }).click();
  await ownerPage.getByRole('checkbox', { name: 'Raporlar' }).click();
  await ownerPage.getByRole('button', { name: 'Kaydet' }).click();

  await expect(memberPage.getByRole('tab', { name: 'Raporlar' })).toHaveCount(
    0,
  );
  await expect(memberPage.getByText('Doluluk')).toHaveCount(0);
});

test('without a live event, the next refused request closes the screen', async ({
  server,
  openApp,
}) => {
  const { member, page } = await openReportsAsMember(server, openApp, [
    'reports',
  ]);

  await setPermissionsWithoutEvent(server, member, ['notify']);
  await page.getByRole('radio', { name: 'Bu ay' }).click();

  await expect(page.getByRole('tab')).toHaveText(['İşletme']);
  await expect(page.getByText('Doluluk')).toHaveCount(0);
});

test('an owner invites a member and transfers the business to them', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const successor = await createTestUser(server, { phone: '+905321112233' });
  const page = await openApp({ user: business.owner, business });

  await openTab(page, 'İşletme');
  await page.getByRole('button', { name: 'Davetler ve yetkiler' }).click();
  await page.getByRole('button', { name: 'Ekibe davet et' }).click();
  await page.getByLabel('Telefon numarası').fill('0532 111 22 33');
  await page.getByLabel('Adı (isteğe bağlı)').fill('Selin');
  await page.getByRole('checkbox', { name: 'Raporlar' }).click();
  await page.getByRole('button', { name: 'Davet et', exact: true }).click();
  await page.getByRole('button', { name: /Selin.*Ajanda, Raporlar/ }).click();
  await page.getByRole('button', { name: 'İşletmeyi devret' }).click();
  await confirmDialog(page, 'Devret');

  await expect(
    page.getByRole('button', { name: 'İşletmeden ayrıl' }),
  ).toBeVisible();
  const { body } = await successor.api.get('/me');
  expect(body.memberships).toMatchObject([
    { businessId: business.id, isOwner: true },
  ]);
});
