import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
  postManualBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant, TUESDAY } from '../../server/test/time.ts';
import { expect, LONGEST_NAME, test } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

const path = '/manual-booking';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getFreeSlot(page) {
  return page
    .getByRole('radio', { name: /^\d\d:\d\d/, disabled: false })
    .first();
}

test('manual booking form', async ({ openApp, server, demo, capture, t }) => {
  const page = await openApp({ ...demo.barberOwner, path });
  await expect(getFreeSlot(page)).toBeVisible();
  await capture(page, 'manual-booking-start');

  await page.getByLabel(t('manualBooking.customer.name')).fill('ali');
  await expect(page.getByRole('button', { name: /Ali Demir/ })).toBeVisible();
  await capture(page, 'manual-booking-suggestions');
  await page
    .getByRole('button', { name: /Ali Demir/ })
    .first()
    .click();

  await page
    .getByRole('button', { name: `${t('manualBooking.barber.services')}:` })
    .click();
  await capture(page, 'manual-booking-services');
  await getButton(page, t('common.done')).click();

  await page
    .getByRole('button', { name: `${t('manualBooking.barber.resource')}:` })
    .click();
  await capture(page, 'manual-booking-resources');
  await page
    .getByRole('radio', { name: t('manualBooking.barber.anyResource') })
    .click();

  await getFreeSlot(page).click();
  await expect(getButton(page, t('common.save'))).toBeEnabled();
  await capture(page, 'manual-booking-ready');

  await holdRequests(page, server, /\/bookings$/);
  await getButton(page, t('common.save')).click();
  await capture(page, 'manual-booking-saving');
});

test('manual booking refusals', async ({
  openApp,
  server,
  capture,
  locale,
  t,
}) => {
  const business = await createTestBusiness(server, {
    owner: await createTestUser(server, { locale }),
    resourceNames: [LONGEST_NAME],
    services: [{ name: LONGEST_NAME, durationMin: 30, priceKurus: 125050 }],
  });
  const page = await openApp({
    user: business.owner,
    business,
    path: `${path}?start=${toInstant('2027-01-17', '20:00')}`,
  });
  await page.getByLabel(t('manualBooking.customer.phone')).fill('0532');
  await getButton(page, t('common.save')).click();
  await capture(page, 'manual-booking-invalid');

  await page.getByLabel(t('manualBooking.customer.phone')).fill('');
  await getButton(page, t('common.save')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture(page, 'manual-booking-warning');

  await postManualBooking(business, toInstant('2027-01-17', '20:00'), {
    ignoreWarnings: true,
  }).expect(201);
  await getButton(page, t('manualBooking.warnings.confirm')).click();
  await expect(page.getByText(t('manualBooking.time.taken'))).toBeVisible();
  await capture(page, 'manual-booking-taken');
});

test('manual booking states', async ({
  openApp,
  server,
  capture,
  locale,
  t,
}) => {
  const owner = await createTestUser(server, { locale });
  const business = await createTestBusiness(server, { owner });
  const page = await openApp({ user: owner, business, path });
  await expect(getFreeSlot(page)).toBeVisible();

  await holdRequests(page, server, /\/slots$/);
  await page
    .getByRole('radio', { name: /\b12\b/ })
    .first()
    .click();
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
  await capture(page, 'manual-booking-loading');

  await failRequests(page, server, /\/slots$/);
  await page
    .getByRole('radio', { name: /\b13\b/ })
    .first()
    .click();
  await getButton(page, t('common.retry')).scrollIntoViewIfNeeded();
  await capture(page, 'manual-booking-error');

  await disconnectApi(page, server);
  await getButton(page, t('common.retry')).click();
  await expect(
    page.getByRole('alert').getByText(t('common.states.offlineBanner')),
  ).toBeVisible();
  await capture(page, 'manual-booking-offline');

  const emptyBusiness = await createTestBusiness(server, {
    owner,
    services: [],
  });
  const emptyPage = await openApp({
    user: owner,
    business: emptyBusiness,
    path,
  });
  await expect(
    emptyPage.getByText(t('manualBooking.emptyCatalogTitle')),
  ).toBeVisible();
  await capture(emptyPage, 'manual-booking-empty-catalog');
});

test('move and edit sheets', async ({
  openApp,
  server,
  capture,
  locale,
  t,
}) => {
  const business = await createTestPitch(server, {
    owner: await createTestUser(server, { locale }),
    resourceNames: ['Saha 1', 'Saha 2'],
  });
  await business.owner.api
    .post(`${business.panelPath}/price-rules`)
    .send({
      serviceId: business.services[0].id,
      weekdays: [2],
      startTime: '12:00',
      endTime: '02:00',
      priceKurus: 300000,
    })
    .expect(201);
  await postManualBooking(business, toInstant(MONDAY, '10:00')).expect(201);
  await postManualBooking(business, toInstant(MONDAY, '11:00'), {
    customerName: 'Can Öz',
  }).expect(201);
  await postManualBooking(business, toInstant(TUESDAY, '10:00')).expect(201);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/agenda',
  });
  const block = page.getByRole('button', { name: /Burak Işık/ }).first();

  await block.click();
  await getButton(page, t('agenda.sheet.move')).click();
  const sheet = page.getByRole('dialog', {
    name: t('manualBooking.move.title'),
  });
  await expect(getFreeSlot(sheet)).toBeVisible();
  await capture(page, 'manual-booking-move');

  await sheet.getByRole('radio', { name: /\b12\b(?!:)/ }).click();
  await sheet.getByRole('radio', { name: '12:00, ₺3' }).click();
  await expect(getButton(sheet, t('manualBooking.move.submit'))).toBeEnabled();
  await capture(page, 'manual-booking-move-price');

  await page.reload();
  await block.click();
  await getButton(page, t('common.edit')).click();
  await expect(page.getByRole('radio', { name: /90 dakika/ })).toBeVisible();
  await capture(page, 'manual-booking-edit');

  await page.getByLabel(t('manualBooking.edit.price')).fill('abc');
  await getButton(page, t('common.save')).click();
  await capture(page, 'manual-booking-edit-invalid');

  await page.getByRole('radio', { name: /90 dakika/ }).click();
  await expect(page.getByText(t('manualBooking.edit.taken'))).toBeVisible();
  await capture(page, 'manual-booking-edit-overlap');
});
