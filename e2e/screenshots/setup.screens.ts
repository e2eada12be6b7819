import {
  createTestBusiness,
  createTestUser,
} from '../../server/test/factories.ts';
import { expect, LONGEST_NAME, test } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

/** Presses the last matching button, which is the one in the topmost sheet. */
function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

function closeSheet(page, t) {
  return page
    .getByRole('button', { name: t('common.close'), exact: true })
    .last()
    .click();
}

async function pickHour(page, t, fieldLabel, hour) {
  await pressButton(page, fieldLabel);
  await page
    .getByRole('radiogroup', { name: t('common.hour') })
    .getByRole('radio', { name: hour })
    .click();
  await page
    .getByRole('button', { name: t('common.select'), exact: true })
    .click();
}

test('create business', async ({ openApp, server, capture, t, locale }) => {
  const user = await createTestUser(server, { locale });
  const page = await openApp({
    user,
    path: '/create-business',
    contextOptions: { permissions: [] },
  });
  await expect(
    page.getByText(t('createBusiness.steps.type.title')),
  ).toBeVisible();
  await capture(page, 'create-type');

  await pressButton(page, t('common.businessType.barber'));
  await capture(page, 'create-details');

  const locationField = page.getByLabel(t('settings.location.label'));
  await locationField.fill('https://maps.app.goo.gl/Xy12');
  await pressButton(page, t('common.continue'));
  await locationField.scrollIntoViewIfNeeded();
  await capture(page, 'create-details-invalid');

  await page.getByLabel(t('settings.contact.name')).fill(LONGEST_NAME);
  await page.getByLabel(t('settings.location.address')).fill('Moda Cd. 48');
  await page
    .getByLabel(t('settings.location.district'), { exact: true })
    .fill('Kadıköy');
  await locationField.fill('40,9833 29,0256');
  await pressButton(page, t('settings.location.useDevice'));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture(page, 'create-location-denied');

  await pressButton(page, t('common.continue'));
  await capture(page, 'create-hours');
  await pressButton(page, t('common.continue'));
  await capture(page, 'create-resources');
  await pressButton(page, t('common.continue'));
  await pressButton(page, t('createBusiness.presets.beard'));
  await capture(page, 'create-services');

  await pressButton(page, t('createBusiness.submit'));
  await expect(
    page.getByRole('button', { name: t('createBusiness.created.openPanel') }),
  ).toBeEnabled();
  await capture(page, 'create-done');
});

test('catalog', async ({ openApp, demo, capture, t }) => {
  const page = await openApp({ ...demo.barberOwner, path: '/catalog' });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture(page, 'catalog-services');

  await pressButton(page, t('catalog.reorder.title'));
  await capture(page, 'catalog-reorder');
  await closeSheet(page, t);

  await pressButton(page, t('catalog.services.add'));
  await pressButton(page, t('common.save'));
  await capture(page, 'catalog-service-invalid');
  await closeSheet(page, t);

  await page.getByRole('searchbox').fill('zzz');
  await capture(page, 'catalog-no-results');

  await selectTab(page, t('catalog.resources.barber.title'));
  await pressButton(page, t('catalog.resources.barber.add'));
  await page.getByLabel(t('catalog.resources.barber.name')).fill(LONGEST_NAME);
  await page.getByRole('switch').click();
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('catalog.resources.inactive'))).toBeVisible();
  await capture(page, 'catalog-resources');

  await pressButton(page, 'Emre');
  await capture(page, 'catalog-resource-sheet');
  await pressButton(page, t('common.delete'));
  await capture(page, 'catalog-delete');
  await pressButton(page, t('common.delete'));
  await expect(page.getByText(t('hours.affected.hint'))).toBeVisible();
  await capture(page, 'catalog-affected');
});

test('price rules', async ({ openApp, demo, capture, t }) => {
  const page = await openApp({ ...demo.pitchOwner, path: '/catalog' });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture(page, 'catalog-pitch');

  await pressButton(page, '₺');
  await capture(page, 'catalog-service-sheet');

  await pressButton(page, t('catalog.priceRules.add'));
  await capture(page, 'catalog-price-rule');
  await page.getByLabel(t('catalog.services.price')).last().fill('3000');
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('errors.price_rule_overlap'))).toBeVisible();
  await capture(page, 'catalog-price-rule-overlap');
});

test('weekly hours', async ({ openApp, server, demo, capture, t, locale }) => {
  const day = locale === 'tr' ? 'Pazartesi' : 'Monday';
  const page = await openApp({ ...demo.pitchOwner, path: '/hours' });
  await expect(page.getByRole('switch', { name: day })).toBeVisible();
  await capture(page, 'hours-weekly');

  await pressButton(page, t('hours.weekly.copyLabel', { day }));
  await capture(page, 'hours-copy');
  await closeSheet(page, t);

  await pickHour(page, t, t('hours.weekly.open', { day }), '20');
  await pickHour(page, t, t('hours.weekly.close', { day }), '14');
  await capture(page, 'hours-overlap');

  await page.getByRole('switch', { name: day }).click();
  await holdRequests(page, server, /hours$/);
  await pressButton(page, t('common.save'));
  await capture(page, 'hours-saving');
});

test('closures and breaks', async ({ openApp, demo, capture, t }) => {
  const page = await openApp({ ...demo.barberOwner, path: '/hours' });
  await selectTab(page, t('hours.tabs.closures'));
  await expect(page.getByLabel(t('hours.closures.add'))).toBeVisible();
  await capture(page, 'hours-closures');

  await pressButton(page, t('hours.closures.add'));
  await capture(page, 'hours-closure-days');
  await pressButton(page, t('hours.closures.dates'));
  await capture(page, 'hours-closure-calendar');
  await closeSheet(page, t);
  await selectTab(page, t('hours.closures.timeRange'));
  await capture(page, 'hours-closure-times');
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('hours.affected.hint'))).toBeVisible();
  await capture(page, 'hours-affected');
  await pressButton(page, t('hours.affected.keep'));

  await selectTab(page, t('catalog.resources.barber.title'));
  await capture(page, 'hours-resources');
  await pressButton(page, 'Emre');
  await expect(page.getByText(t('hours.breaks.add'))).toBeVisible();
  await capture(page, 'hours-resource');
  await pressButton(page, t('hours.breaks.add'));
  await pressButton(page, t('hours.breaks.presets.fridayPrayer'));
  await capture(page, 'hours-break');
});

test('settings', async ({ openApp, demo, capture, t }) => {
  const page = await openApp({ ...demo.barberOwner, path: '/settings' });
  await expect(page.getByText(t('settings.photo.add'))).toBeVisible();
  await capture(page, 'settings-menu');

  for (const name of ['contact', 'location', 'slotStep', 'cutoff']) {
    await pressButton(page, t(`settings.${name}.title`));
    await capture(page, `settings-${name}`);
    await closeSheet(page, t);
  }

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('settings.photo.add'));
  await (
    await fileChooser
  ).setFiles({
    name: 'shop.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByText(t('errors.invalid_image'))).toBeVisible();
  await capture(page, 'settings-photo-refused');

  await pressButton(page, t('settings.close.action'));
  await capture(page, 'settings-close');
});

test('empty business', async ({ openApp, server, capture, t, locale }) => {
  const user = await createTestUser(server, { locale });
  const business = await createTestBusiness(server, {
    owner: user,
    name: LONGEST_NAME,
    resourceNames: [],
    services: [],
  });
  const page = await openApp({ user, business, path: '/catalog' });
  await expect(page.getByText(t('catalog.services.emptyTitle'))).toBeVisible();
  await capture(page, 'catalog-empty');

  await page.goto('/hours');
  await selectTab(page, t('hours.tabs.closures'));
  await expect(page.getByText(t('hours.closures.emptyTitle'))).toBeVisible();
  await capture(page, 'hours-closures-empty');

  await page.goto('/settings');
  await expect(page.getByText(t('settings.unlistedTitle'))).toBeVisible();
  await capture(page, 'settings-unlisted');
});

for (const name of ['catalog', 'hours', 'settings']) {
  test(`${name} without data`, async ({
    openApp,
    server,
    capture,
    t,
    locale,
  }) => {
    const dataPath = /\/catalog$|^\/businesses\/[^/]+$/;
    const user = await createTestUser(server, { locale });
    const business = await createTestBusiness(server, { owner: user });
    const page = await openApp({ user, business, path: '/manage' });

    await holdRequests(page, server, dataPath);
    await page.goto(`/${name}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(page, `${name}-loading`);

    await failRequests(page, server, dataPath);
    await page.reload();
    await expect(
      page.getByRole('heading', { name: t('common.states.errorTitle') }),
    ).toBeVisible();
    await capture(page, `${name}-error`);

    await disconnectApi(page, server);
    await pressButton(page, t('common.retry'));
    await expect(
      page.getByRole('heading', { name: t('common.states.offlineTitle') }),
    ).toBeVisible();
    await capture(page, `${name}-offline`);
  });
}
