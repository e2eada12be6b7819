import {
  createTestBusiness,
  createTestUser,
} from '../../server/test/factories.ts';
import { sendMalformedNotices } from '../support/malformed-reply.ts';
import { expect, LONGEST_NAME, test as screenshotTest } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

const NOTICES_PATH = /^\/notices$/;

const test = screenshotTest.extend({
  user: async ({ server, locale }, use) =>
    use(await createTestUser(server, { locale })),
});

async function restartOffline(page, server, t) {
  await disconnectApi(page, server);
  await page.reload();
  await expect(page.getByText(t('common.states.offlineBanner'))).toBeVisible();
}

test('inbox', async ({ openApp, server, demo, capture, t }) => {
  const page = await openApp({ ...demo.customer, path: '/notices' });
  await expect(
    page.getByRole('heading', { name: t('common.today') }),
  ).toBeVisible();
  await capture(page, 'notices-push-off');

  await page.getByRole('button', { name: t('notices.push.enable') }).click();
  await capture(page, 'push-prompt');

  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('notices.push.enable') })
    .click();
  await expect(page.getByText(t('notices.push.hintTitle'))).toBeHidden();
  await capture(page, 'notices-list');

  await restartOffline(page, server, t);
  await capture(page, 'notices-offline');
});

test('push explanation for staff', async ({
  openApp,
  server,
  user,
  capture,
  t,
}) => {
  const business = await createTestBusiness(server, { owner: user });
  const page = await openApp({
    user,
    business,
    session: { pushChoice: 'unasked' },
  });
  await expect(page.getByText(t('notices.push.staffBenefit'))).toBeVisible();
  await expect(page.getByText('Emre')).toBeVisible();
  await capture(page, 'push-prompt-staff');
});

test('inbox without notices', async ({ openApp, server, user, capture, t }) => {
  const page = await openApp({ user, path: '/profile' });
  await page.evaluate(() =>
    localStorage.setItem('devPushPermission', 'denied'),
  );

  await holdRequests(page, server, NOTICES_PATH);
  await page.goto('/notices');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'notices-loading-push-denied');

  await failRequests(page, server, NOTICES_PATH);
  await page.reload();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'notices-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('notices.emptyTitle'))).toBeVisible();
  await capture(page, 'notices-empty');
});

test('profile of a customer', async ({ openApp, server, user, capture, t }) => {
  const page = await openApp({ user, path: '/profile' });
  const pressButton = (key) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  await expect(page.getByText(user.name)).toBeVisible();
  await capture(page, 'profile-customer');

  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await capture(page, 'profile-preferences');

  await pressButton('profile.language');
  await capture(page, 'profile-language');
  await pressButton('common.close');

  await pressButton('profile.editName');
  await page.getByLabel(t('auth.nameLabel')).fill('');
  await pressButton('common.save');
  await capture(page, 'profile-name-invalid');

  await page.getByLabel(t('auth.nameLabel')).fill(user.name);
  await holdRequests(page, server, /^\/me$/);
  await pressButton('common.save');
  await capture(page, 'profile-name-saving');
  await page.unrouteAll();
  await page.reload();

  await pressButton('profile.deletion.title');
  await page.getByRole('checkbox').click();
  await capture(page, 'profile-deletion');
  await pressButton('common.close');
  await capture(page, 'profile-account');

  await pressButton('profile.signOut');
  await capture(page, 'profile-sign-out');
  await pressButton('common.cancel');

  await pressButton('profile.privacy.title');
  await expect(page.getByText(t('profile.privacy.intro'))).toBeVisible();
  await capture(page, 'profile-privacy');
});

test('profile of an owner', async ({ openApp, server, locale, capture, t }) => {
  const owner = await createTestUser(server, { locale, name: LONGEST_NAME });
  await createTestBusiness(server, { owner });
  await createTestBusiness(server, {
    owner,
    type: 'pitch',
    name: LONGEST_NAME,
  });
  const page = await openApp({ user: owner, path: '/profile' });
  await expect(page.getByText(t('profile.businesses'))).toBeVisible();
  await capture(page, 'profile-owner-longest-names');

  await page.getByRole('button', { name: t('profile.deletion.title') }).click();
  await capture(page, 'profile-deletion-owner');

  await restartOffline(page, server, t);
  await capture(page, 'profile-offline');
});

test('unknown link and render error', async ({
  openApp,
  server,
  user,
  capture,
  t,
}) => {
  const page = await openApp({ user, path: '/unknown' });
  await expect(page.getByText(t('common.states.notFoundTitle'))).toBeVisible();
  await capture(page, 'shell-not-found');

  await sendMalformedNotices(page, server);
  await page.goto('/notices');
  await expect(page.getByText(t('common.states.crashTitle'))).toBeVisible();
  await capture(page, 'shell-crash');
});
