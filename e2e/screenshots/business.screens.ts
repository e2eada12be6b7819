import { readFile } from 'node:fs/promises';
import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
} from '../../server/test/factories.ts';
import { expect, LONGEST_NAME, test } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

const BUSINESS_PATH = /^\/businesses\/[^/]+$/;
const PHOTO_FILE = new URL('../../assets/icon.png', import.meta.url);

test('business details', async ({ openApp, server, demo, capture, t }) => {
  const page = await openApp({ user: demo.customer.user });
  await page.getByRole('button', { name: /^Usta Makas/ }).click();
  await expect(page.getByText(t('business.book'))).toBeVisible();
  await capture(page, 'business-barber');

  await page.getByRole('button', { expanded: false }).click();
  await capture(page, 'business-hours');

  await page.getByText(t('business.policies.alert')).scrollIntoViewIfNeeded();
  await capture(page, 'business-scrolled');

  await disconnectApi(page, server);
  await page.reload();
  await expect(
    page
      .getByRole('alert')
      .filter({ hasText: t('common.states.offlineBanner') }),
  ).toBeVisible();
  await capture(page, 'business-offline');
});

test('business states', async ({ openApp, server, capture, locale, t }) => {
  const user = await createTestUser(server, { locale });
  const pitch = await createTestPitch(server, {
    name: LONGEST_NAME,
    resourceNames: ['Saha 1', LONGEST_NAME],
    services: [{ name: LONGEST_NAME, durationMin: 90, priceKurus: 330050 }],
  });
  const unlisted = await createTestBusiness(server, { services: [] });
  await unlisted.owner.api
    .put(`${unlisted.panelPath}/photo`)
    .send({ imageBase64: await readFile(PHOTO_FILE, 'base64') })
    .expect(200);
  const page = await openApp({ user, path: '/business/unknown' });
  await expect(page.getByText(t('business.notFound.title'))).toBeVisible();
  await capture(page, 'business-not-found');

  await holdRequests(page, server, BUSINESS_PATH);
  await page.goto(`/business/${pitch.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'business-loading');

  await failRequests(page, server, BUSINESS_PATH);
  await page.reload();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'business-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('business.book'))).toBeVisible();
  await capture(page, 'business-longest-names');

  await page.goto(`/business/${unlisted.id}`);
  await expect(page.getByText(t('business.notBookable'))).toBeVisible();
  await capture(page, 'business-photo-not-bookable');
});
