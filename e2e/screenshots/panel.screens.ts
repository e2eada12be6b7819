import {
  createTestBusiness,
  createTestMember,
  createTestPitch,
  createTestUser,
  postBooking,
  postManualBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant } from '../../server/test/time.ts';
import { expect, LONGEST_NAME, test } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

async function createOwnedBusiness(
  server,
  locale,
  createBusiness = createTestBusiness,
) {
  const user = await createTestUser(server, { locale });
  return { user, business: await createBusiness(server, { owner: user }) };
}

function pressButton(scope, name) {
  return scope.getByRole('button', { name }).last().click();
}

test('business menu', async ({ demo, server, openApp, capture, t }) => {
  await createTestPitch(server, {
    owner: demo.barberOwner.user,
    name: LONGEST_NAME,
  });
  const page = await openApp({ ...demo.barberOwner, path: '/manage' });
  await expect(page.getByText(t('panelMenu.settingsHint'))).toBeVisible();
  await capture(page, 'panel-menu');

  await page.getByText(t('panelMenu.owner')).click();
  await capture(page, 'panel-switcher');

  const memberPage = await openApp({ ...demo.agendaMember, path: '/manage' });
  await expect(memberPage.getByText(t('panelMenu.leave'))).toBeVisible();
  await capture(memberPage, 'panel-menu-member');

  await pressButton(memberPage, t('panelMenu.leave'));
  await capture(memberPage, 'panel-leave-dialog');
});

test('customers', async ({ demo, server, openApp, capture, t }) => {
  const page = await openApp({ ...demo.barberOwner, path: '/customers' });
  await expect(page.getByText('₺').first()).toBeVisible();
  await capture(page, 'customers-list');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(t('common.states.noResultsTitle'))).toBeVisible();
  await capture(page, 'customers-no-results');

  const regular = await server.db
    .selectFrom('customers')
    .select('name')
    .where('note', 'like', 'Yanlar%')
    .executeTakeFirstOrThrow();
  await page.getByRole('searchbox').fill(regular.name);
  await pressButton(page, regular.name);
  await expect(
    page.getByText(t('common.bookingStatus.completed')).first(),
  ).toBeAttached();
  await capture(page, 'customers-detail');

  await page.getByRole('switch').click();
  await capture(page, 'customers-block-dialog');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('common.edit'));
  await capture(page, 'customers-edit');

  await page.getByLabel(t('customers.name')).fill('');
  await pressButton(page, t('common.save'));
  await capture(page, 'customers-edit-invalid');

  await page.getByLabel(t('customers.name')).fill(LONGEST_NAME);
  await holdRequests(page, server, /customers\//);
  await pressButton(page, t('common.save'));
  await capture(page, 'customers-edit-saving');
});

test('customers with unusual names', async ({
  server,
  locale,
  openApp,
  capture,
  t,
}) => {
  const { user, business } = await createOwnedBusiness(server, locale);
  const page = await openApp({ user, business, path: '/customers' });
  await expect(page.getByText(t('customers.emptyTitle'))).toBeVisible();
  await capture(page, 'customers-empty');

  await postManualBooking(business, toInstant(MONDAY, '10:00'), {
    customerName: undefined,
  }).expect(201);
  await postManualBooking(business, toInstant(MONDAY, '11:00'), {
    customerName: LONGEST_NAME,
    customerPhone: '+4915123456789',
  }).expect(201);
  await server.db
    .updateTable('customers')
    .set({ isBlocked: true })
    .where('name', '=', LONGEST_NAME)
    .execute();
  await page.reload();
  await expect(page.getByText(t('customers.blocked'))).toBeVisible();
  await capture(page, 'customers-long-names');

  await pressButton(page, LONGEST_NAME);
  await expect(page.getByText(t('customers.history'))).toBeAttached();
  await capture(page, 'customers-detail-blocked');
});

test('reports', async ({ demo, openApp, capture, t }) => {
  const page = await openApp({ ...demo.barberOwner, path: '/reports' });
  await expect(page.getByText(t('reports.chartTitle.day'))).toBeVisible();
  await capture(page, 'reports-week');

  for (const preset of ['today', 'lastMonth', 'last12Months']) {
    await page
      .getByRole('radio', { name: t(`reports.presets.${preset}`) })
      .click();
    await expect(page.getByText(t('reports.occupancy'))).toBeVisible();
    await capture(page, `reports-${preset}`);
  }

  await page.getByText(t('reports.export')).scrollIntoViewIfNeeded();
  await capture(page, 'reports-export');

  await page
    .getByRole('radio', { name: t('reports.presets.last7Days') })
    .click();
  await pressButton(page, t('reports.customRange'));
  await capture(page, 'reports-picker');

  await page.getByTestId('react-native-paper-dates-day-2027-0-13').click();
  await page.getByTestId('react-native-paper-dates-day-2027-0-15').click();
  await pressButton(page, t('common.select'));
  await expect(page.getByText(t('reports.emptyTitle'))).toBeVisible();
  await capture(page, 'reports-empty');
});

test('members', async ({ demo, server, openApp, capture, t }) => {
  const { business } = demo.barberOwner;
  const { memberId } = await createTestMember(server, business, [
    'bookings',
    'customers',
    'catalog',
    'hours',
  ]);
  await server.db
    .updateTable('members')
    .set({ name: LONGEST_NAME })
    .where('id', '=', memberId)
    .execute();
  const page = await openApp({ ...demo.barberOwner, path: '/members' });
  await expect(page.getByText(t('members.pendingTitle'))).toBeVisible();
  await capture(page, 'members-list');

  await pressButton(page, t('members.invite'));
  await capture(page, 'members-invite');
  await pressButton(page.getByRole('dialog'), t('members.sendInvitation'));
  await capture(page, 'members-invite-invalid');
  await pressButton(page, t('common.close'));

  await pressButton(page, '0532 000 00 05');
  await capture(page, 'members-pending');
  await pressButton(page, t('common.close'));

  await pressButton(page, LONGEST_NAME);
  await capture(page, 'members-edit');
  await page.getByText(t('members.permissionHints.agenda')).hover();
  await page.mouse.wheel(0, 2000);
  await capture(page, 'members-edit-end');
  await pressButton(page, t('members.transfer'));
  await capture(page, 'members-transfer-dialog');
  await pressButton(page.getByRole('alertdialog'), t('common.cancel'));
  await pressButton(page, t('members.remove'));
  await capture(page, 'members-remove-dialog');
});

test('a new business', async ({ server, locale, openApp, capture, t }) => {
  const { user, business } = await createOwnedBusiness(
    server,
    locale,
    createTestPitch,
  );
  const page = await openApp({ user, business, path: '/members' });
  await expect(page.getByText(t('members.emptyTitle'))).toBeVisible();
  await capture(page, 'members-empty');

  await page.goto('/notify');
  await expect(page.getByText(t('notify.noRecipientsTitle'))).toBeVisible();
  await capture(page, 'notify-no-recipients');
});

test('broadcast', async ({ server, locale, openApp, capture, t }) => {
  const { user, business } = await createOwnedBusiness(server, locale);
  await postBooking(
    await createTestUser(server),
    business,
    toInstant(MONDAY, '10:00'),
  ).expect(201);
  const page = await openApp({ user, business, path: '/notify' });
  const bodyField = page.getByLabel(t('notify.bodyLabel'));

  await bodyField.fill(t('notify.bodyExample.barber').repeat(4));
  await pressButton(page, t('notify.send'));
  await capture(page, 'notify-invalid');

  await page
    .getByLabel(t('notify.titleLabel'))
    .fill(t('notify.titleExample.barber'));
  await bodyField.fill(t('notify.bodyExample.barber'));
  await capture(page, 'notify-form');

  await pressButton(page, t('notify.send'));
  await capture(page, 'notify-confirm-dialog');

  await pressButton(page.getByRole('alertdialog'), t('notify.confirm'));
  await expect(page.getByText(t('notify.lastBroadcast'))).toBeVisible();
  await capture(page, 'notify-sent');
});

const QUERY_SCREENS = [
  { name: 'customers', path: '/customers', apiPath: /customers$/ },
  {
    name: 'customers-detail',
    path: '/customer/00000000-0000-4000-8000-000000000000',
    apiPath: /customers\//,
  },
  { name: 'reports', path: '/reports', apiPath: /reports$/ },
  { name: 'members', path: '/members', apiPath: /members$/ },
  { name: 'notify', path: '/notify', apiPath: /broadcasts/ },
];

for (const { name, path, apiPath } of QUERY_SCREENS) {
  test(`${name} without data`, async ({
    server,
    locale,
    openApp,
    capture,
    t,
  }) => {
    const { user, business } = await createOwnedBusiness(server, locale);
    const page = await openApp({ user, business, path: '/manage' });

    await holdRequests(page, server, apiPath);
    await page.goto(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(page, `${name}-loading`);

    await failRequests(page, server, apiPath);
    await page.reload();
    await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
    await capture(page, `${name}-error`);

    await disconnectApi(page, server);
    await page.reload();
    await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
    await capture(page, `${name}-offline`);
  });
}
