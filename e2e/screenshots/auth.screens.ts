import { expect, LONGEST_NAME, test } from './fixtures.ts';

const PHONE = '+905320001122';

async function requestCode(page, t) {
  await page.getByLabel(t('common.phone.label')).fill(PHONE);
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await expect(page.getByLabel(t('auth.codeLabel'))).toBeAttached();
}

test('sign-in', async ({ openApp, server, capture, t }) => {
  const page = await openApp();
  await expect(page.getByText(t('auth.phoneTitle'))).toBeVisible();
  await capture(page, 'auth-phone');

  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await capture(page, 'auth-phone-invalid');

  await page.getByRole('button', { name: t('common.phone.country') }).click();
  await capture(page, 'auth-country-sheet');
  await page.getByRole('button', { name: t('common.close') }).click();

  await requestCode(page, t);
  await capture(page, 'auth-code');

  await page
    .getByLabel(t('auth.codeLabel'))
    .fill(server.smsGateway.findLatestCode(PHONE));
  await page.getByLabel(t('auth.nameLabel')).fill(LONGEST_NAME);
  await capture(page, 'auth-name');
});

test('wrong codes', async ({ openApp, server, capture, t }) => {
  const page = await openApp();
  await requestCode(page, t);
  const wrongCode =
    server.smsGateway.findLatestCode(PHONE) === '111111' ? '222222' : '111111';

  for (const attemptCount of [4, 3, 2, 1]) {
    await page.getByLabel(t('auth.codeLabel')).fill(wrongCode);
    await expect(
      page.getByText(t('auth.wrongCode', { attemptCount })),
    ).toBeVisible();
  }
  await capture(page, 'auth-code-wrong');

  await page.getByLabel(t('auth.codeLabel')).fill(wrongCode);
  await expect(page.getByText(t('auth.lockedTitle'))).toBeVisible();
  await capture(page, 'auth-locked');
});
