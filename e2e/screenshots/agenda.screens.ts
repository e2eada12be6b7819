import {
  createTestManualBooking,
  insertHoliday,
} from '../../server/test/booking-factories.ts';
import {
  createTestBusiness,
  createTestUser,
} from '../../server/test/factories.ts';
import {
  MONDAY,
  toInstant,
  TUESDAY,
  WEDNESDAY,
} from '../../server/test/time.ts';
import { createBusyBusiness, dragBlock, getBlock } from '../support/agenda.ts';
import { expect, LONGEST_NAME, test } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

function findBlockByText(page, text) {
  return page.getByRole('button', { name: new RegExp(`–.*, ${text}`) }).first();
}

async function openSheet(page, t, block) {
  await block.click();
  await expect(
    page.getByRole('button', { name: t('common.edit') }),
  ).toBeVisible();
}

async function closeSheet(page) {
  await page.mouse.click(160, 8);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openCalendar(page, t) {
  await page.getByRole('tab', { name: t('common.tabs.calendar') }).click();
  await expect(
    page.getByRole('button', { name: t('agenda.calendar.nextWeek') }),
  ).toBeVisible();
}

async function createOwnerBusiness(server, locale, options) {
  const owner = await createTestUser(server, { locale });
  const business = await createTestBusiness(server, { owner, ...options });
  return { user: owner, business, path: '/agenda' };
}

test('barbershop', async ({ openApp, demo, capture, t }) => {
  const page = await openApp({ ...demo.barberOwner, path: '/agenda' });
  await expect(page.getByRole('timer')).toBeVisible();
  await capture(page, 'agenda-barber');

  await openSheet(
    page,
    t,
    findBlockByText(page, t('common.bookingStatus.confirmed')),
  );
  await capture(page, 'agenda-sheet');
  await page
    .getByRole('button', { name: t('agenda.sheet.cancel'), exact: true })
    .last()
    .click();
  await capture(page, 'agenda-cancel-dialog');
  await page.getByRole('button', { name: t('agenda.keepBooking') }).click();
  await closeSheet(page);

  await openSheet(
    page,
    t,
    findBlockByText(page, t('common.bookingStatus.completed')),
  );
  await capture(page, 'agenda-sheet-completed');
  await closeSheet(page);

  await openCalendar(page, t);
  await capture(page, 'calendar-barber');
  await page.getByRole('radio', { name: /^Emre/ }).click();
  await capture(page, 'calendar-filtered');
});

test('pitch', async ({ openApp, server, demo, capture, t }) => {
  server.clock.setTime(TUESDAY, '00:20');
  const page = await openApp({ ...demo.pitchOwner, path: '/agenda' });
  await expect(page.getByRole('timer')).toBeVisible();
  await capture(page, 'agenda-pitch-past-midnight');

  await openSheet(page, t, findBlockByText(page, t('common.series')));
  await capture(page, 'agenda-sheet-series');
  await page.getByRole('button', { name: t('agenda.sheet.skipWeek') }).click();
  await capture(page, 'agenda-skip-dialog');
  await page.getByRole('button', { name: t('agenda.keepBooking') }).click();
  await closeSheet(page);

  await openCalendar(page, t);
  await capture(page, 'calendar-pitch');
});

test('read-only member', async ({ openApp, demo, capture, t }) => {
  const page = await openApp({ ...demo.agendaMember, path: '/agenda' });
  await findBlockByText(page, t('common.bookingStatus.confirmed')).click();
  await capture(page, 'agenda-sheet-read-only');
});

test('twelve barbers', async ({ openApp, server, locale, capture, t }) => {
  const business = await createBusyBusiness(server);
  await business.owner.api.patch('/me').send({ locale }).expect(200);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/agenda',
  });
  await expect(getBlock(page, 'Müşteri 1')).toBeVisible();
  await capture(page, 'agenda-twelve-resources');

  await dragBlock(page, getBlock(page, 'Müşteri 14'), { x: -90, y: 32 });
  await capture(page, 'agenda-dragging');
  await page.mouse.up();
  await expect(page.getByText(t('agenda.moveDialog.title'))).toBeVisible();
  await capture(page, 'agenda-move-dialog');
});

test('longest names', async ({ openApp, server, locale, capture, t }) => {
  const options = await createOwnerBusiness(server, locale, {
    name: LONGEST_NAME,
    resourceNames: [LONGEST_NAME],
    services: [{ name: LONGEST_NAME, durationMin: 60, priceKurus: 1250050 }],
  });
  await createTestManualBooking(options.business, toInstant(MONDAY, '09:30'), {
    customerName: LONGEST_NAME,
    customerPhone: '+905320001122',
  });
  const page = await openApp(options);
  await expect(getBlock(page, LONGEST_NAME)).toBeVisible();
  await capture(page, 'agenda-longest-names');

  await openSheet(page, t, getBlock(page, LONGEST_NAME));
  await capture(page, 'agenda-sheet-longest-names');

  await holdRequests(page, server, /\/bookings\//);
  await page
    .getByRole('button', { name: t('agenda.sheet.markCompleted') })
    .click();
  await capture(page, 'agenda-sheet-saving');

  await disconnectApi(page, server);
  await page.reload();
  await expect(page.getByText(t('common.states.offlineBanner'))).toBeVisible();
  await capture(page, 'agenda-offline');
  await getBlock(page, LONGEST_NAME).click();
  await capture(page, 'agenda-sheet-offline');
});

test('closed, loading and error', async ({
  openApp,
  server,
  locale,
  capture,
  t,
}) => {
  const options = await createOwnerBusiness(server, locale);
  await insertHoliday(server, options.business, MONDAY, WEDNESDAY);
  const page = await openApp({ ...options, path: `/agenda?date=${WEDNESDAY}` });
  await expect(page.getByText(t('agenda.closedDay.title'))).toBeVisible();
  await capture(page, 'agenda-closed');

  await page.getByRole('button', { name: t('agenda.pickDate') }).click();
  await capture(page, 'agenda-date-picker');
  await closeSheet(page);

  await openCalendar(page, t);
  await capture(page, 'calendar-closed');

  const nextWeekButton = page.getByRole('button', {
    name: t('agenda.calendar.nextWeek'),
  });
  await holdRequests(page, server, /\/agenda$/);
  await nextWeekButton.click();
  await capture(page, 'calendar-loading');
  await page.goto('/agenda?date=2027-03-01');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'agenda-loading');

  await failRequests(page, server, /\/agenda$/);
  await page.reload();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'agenda-error');
});

test('no staff', async ({ openApp, server, locale, capture, t }) => {
  const page = await openApp(
    await createOwnerBusiness(server, locale, { resourceNames: [] }),
  );
  await expect(
    page.getByText(t('catalog.resources.barber.emptyTitle')),
  ).toBeVisible();
  await capture(page, 'agenda-no-resources');
});
