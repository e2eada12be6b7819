import {
  createTestBusiness,
  createTestMember,
  createTestPitch,
} from '../../server/test/factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { confirmDialog, openReportsAsMember, openTab } from './panel-page.ts';

test('switching the business keeps no screen of the previous one', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  await createTestPitch(server, { owner: business.owner });
  const page = await openApp({
    user: business.owner,
    business,
    path: '/agenda?date=2027-01-14',
  });
  await expect(page.getByText('14 Ocak Perşembe')).toBeVisible();

  await page
    .getByRole('button', { name: 'İşletme değiştir: Usta Makas' })
    .click();
  await page.getByRole('radio', { name: 'Moda Arena' }).click();

  await expect(page.getByText('Saha 1')).toBeVisible();
  await expect(page.getByText('11 Ocak Pazartesi')).toBeVisible();
  await expect(page.getByText('Usta Makas')).toHaveCount(0);
  await expect(page.getByText('Keşfet')).toHaveCount(0);
});

test('the customer side replaces the panel', async ({ server, openApp }) => {
  const business = await createTestBusiness(server);
  const page = await openApp({ user: business.owner, business });

  await openTab(page, 'İşletme');
  await page.getByRole('button', { name: 'Müşteri tarafına geç' }).click();

  await expect(page.getByRole('heading', { name: 'Keşfet' })).toBeVisible();
  await expect(page.getByText('Raporlar')).toHaveCount(0);
});

test('a member leaves the business', async ({ server, openApp }) => {
  const business = await createTestBusiness(server);
  const member = await createTestMember(server, business, ['agenda']);
  const page = await openApp({ user: member, business, path: '/manage' });

  await page.getByRole('button', { name: 'İşletmeden ayrıl' }).click();
  await confirmDialog(page, 'Ayrıl');

  await expect(page.getByRole('heading', { name: 'Keşfet' })).toBeVisible();
  expect((await member.api.get('/me')).body.memberships).toEqual([]);
});

test('a removed member is returned to the customer side', async ({
  server,
  openApp,
}) => {
  const { business, member, page } = await openReportsAsMember(
    server,
    openApp,
    ['reports'],
  );

  await business.owner.api
    .delete(`${business.panelPath}/members/${member.memberId}`)
    .expect(204);

  await expect(page.getByRole('heading', { name: 'Keşfet' })).toBeVisible();
});
