import {
  createTestPitch,
  createTestUser,
  postManualBooking,
} from '../../server/test/factories.ts';
import { toInstant } from '../../server/test/time.ts';
import { expect, LONGEST_NAME, test } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

const path = '/series';

test('series list and sheet', async ({ openApp, server, demo, capture, t }) => {
  const page = await openApp({ ...demo.pitchOwner, path });
  const card = page.getByRole('button', { name: /\d\d:\d\d/ }).first();
  await expect(card).toBeVisible();
  await capture(page, 'series-list');

  await page.getByRole('searchbox').fill('zzz');
  await capture(page, 'series-no-results');
  await page.getByRole('searchbox').fill('');

  await card.click();
  await page
    .getByText(t('series.skip.action'), { exact: true })
    .first()
    .click();
  await capture(page, 'series-skip-dialog');
  await page.getByRole('button', { name: t('series.skip.confirm') }).click();
  await expect(
    page.getByText(t('series.skip.badge'), { exact: true }).first(),
  ).toBeVisible();
  await capture(page, 'series-sheet');

  await page.getByRole('button', { name: t('series.end.action') }).click();
  await capture(page, 'series-end-dialog');

  await disconnectApi(page, server);
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('series.end.action') })
    .click();
  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(
    page.getByRole('alert').getByText(t('common.states.offlineBanner')),
  ).toBeVisible();
  await capture(page, 'series-offline');
});

test('new series', async ({ openApp, server, capture, locale, t }) => {
  const business = await createTestPitch(server, {
    owner: await createTestUser(server, { locale }),
  });
  await postManualBooking(business, toInstant('2027-01-25', '21:00')).expect(
    201,
  );
  const page = await openApp({ user: business.owner, business, path });
  const saveButton = page.getByRole('button', {
    name: t('common.save'),
    exact: true,
  });
  await expect(page.getByText(t('series.emptyTitle'))).toBeVisible();
  await capture(page, 'series-empty');

  await page.getByRole('button', { name: t('series.new') }).click();
  await expect(saveButton).toBeVisible();
  await capture(page, 'series-form');

  await page.getByRole('button', { name: `${t('series.form.time')}:` }).click();
  await page.getByRole('radio', { name: '21', exact: true }).click();
  await page
    .getByRole('button', { name: t('common.select'), exact: true })
    .click();
  await page.getByRole('tablist').last().scrollIntoViewIfNeeded();
  await capture(page, 'series-form-schedule');

  await saveButton.click();
  await capture(page, 'series-form-invalid');

  await page.getByLabel(t('manualBooking.customer.name')).fill(LONGEST_NAME);
  await page.getByRole('tab', { name: t('series.form.hasEndDate') }).click();
  await page.getByLabel(t('series.form.price')).fill('2000');
  await page
    .getByText(t('series.conflicts.slot_taken'))
    .scrollIntoViewIfNeeded();
  await capture(page, 'series-form-conflict');

  await saveButton.click();
  await capture(page, 'series-conflict-dialog');

  await page
    .getByRole('button', { name: t('series.preview.conflictsConfirm') })
    .click();
  await expect(page.getByRole('button', { name: LONGEST_NAME })).toBeVisible();
  await capture(page, 'series-longest-name');
});

test('series list states', async ({ openApp, server, capture, locale, t }) => {
  const business = await createTestPitch(server, {
    owner: await createTestUser(server, { locale }),
  });
  const page = await openApp({
    user: business.owner,
    business,
    path: '/manage',
  });

  await holdRequests(page, server, /\/series$/);
  await page.goto(path);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'series-loading');

  await failRequests(page, server, /\/series$/);
  await page.reload();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'series-error');
});
