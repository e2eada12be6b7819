import { expect, test } from './fixtures.ts';
import { failRequests } from './states.ts';

test('time picker and discard dialog', async ({
  demo,
  openApp,
  capture,
  t,
}) => {
  const page = await openApp({ ...demo.barberOwner, path: '/manage' });
  await page.getByRole('button', { name: t('hours.title') }).click();

  await page
    .getByRole('button', { name: /: 09:00$/ })
    .first()
    .click();
  await page.getByRole('radio', { name: '08' }).click();
  await capture(page, 'common-time-picker');

  await page
    .getByRole('button', { name: t('common.select'), exact: true })
    .click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await capture(page, 'common-discard-dialog');
});

test('forbidden screen', async ({ demo, server, openApp, capture, t }) => {
  const page = await openApp({ ...demo.barberOwner, path: '/manage' });
  await failRequests(page, server, /\/reports$/, 403, 'forbidden');

  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();

  await expect(page.getByText(t('common.states.forbiddenTitle'))).toBeVisible();
  await capture(page, 'common-forbidden');
});
