import {
  createTestBusiness,
  createTestUser,
} from '../../server/test/factories.ts';
import { expect, LONGEST_NAME, test } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

const LIST_PATH = /^\/businesses$/;
const KADIKOY = { latitude: 40.9869, longitude: 29.0264 };

test('discover list', async ({ openApp, server, demo, capture, t }) => {
  const page = await openApp({
    user: demo.customer.user,
    contextOptions: { geolocation: KADIKOY, permissions: ['geolocation'] },
  });
  await expect(page.getByText(t('discover.favorites'))).toBeVisible();
  await capture(page, 'discover-list');

  await page
    .getByRole('radio', { name: t('common.businessType.pitch') })
    .click();
  await page.getByRole('checkbox', { name: t('discover.nearMe') }).click();
  await expect(page.getByText(/ km$/).first()).toBeVisible();
  await capture(page, 'discover-near-me');

  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText(t('common.states.noResultsTitle'))).toBeVisible();
  await capture(page, 'discover-no-results');

  await disconnectApi(page, server);
  await page.reload();
  await expect(page.getByText(t('common.states.offlineBanner'))).toBeVisible();
  await capture(page, 'discover-offline');
});

test('discover states', async ({ openApp, server, capture, locale, t }) => {
  const page = await openApp({
    user: await createTestUser(server, { locale }),
    contextOptions: { permissions: [] },
  });
  await expect(page.getByText(t('discover.empty.title'))).toBeVisible();
  await capture(page, 'discover-empty');

  await failRequests(page, server, LIST_PATH);
  await page
    .getByRole('radio', { name: t('common.businessType.pitch') })
    .click();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'discover-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('discover.emptyType.pitch'))).toBeVisible();
  await capture(page, 'discover-empty-type');

  await createTestBusiness(server, {
    name: LONGEST_NAME,
    district: 'Gaziosmanpaşa Karadeniz Mahallesi',
  });
  await page
    .getByRole('radio', { name: t('common.businessType.barber') })
    .click();
  await page.getByRole('checkbox', { name: t('discover.nearMe') }).click();
  await expect(
    page.getByText(t('discover.location.deniedTitle')),
  ).toBeVisible();
  await capture(page, 'discover-location-denied');
});

test('discover loading', async ({ openApp, server, capture, locale, t }) => {
  const page = await openApp({
    user: await createTestUser(server, { locale }),
    path: '/privacy',
  });
  await holdRequests(page, server, LIST_PATH);
  await page.goto('/');
  await expect(
    page.getByRole('progressbar', { name: t('common.loading') }),
  ).toBeVisible();
  await capture(page, 'discover-loading');
});
