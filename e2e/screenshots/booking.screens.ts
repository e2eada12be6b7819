import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
  createWeeklyHours,
  postBooking,
} from '../../server/test/factories.ts';
import {
  MONDAY,
  toInstant,
  TUESDAY,
  WEDNESDAY,
} from '../../server/test/time.ts';
import { getButton, getFreeSlot, getGridPath } from '../flows/booking-page.ts';
import { expect, LONGEST_NAME, test } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

const AVAILABILITY_PATH = /availability$/;

async function fillSlots(server, business, date, times) {
  for (const time of times) {
    const user = await createTestUser(server);
    await postBooking(user, business, toInstant(date, time)).expect(201);
  }
}

function selectDay(page, index) {
  return page.getByRole('radiogroup').getByRole('radio').nth(index).click();
}

test('barber flow', async ({ openApp, server, demo, capture, t }) => {
  const page = await openApp({
    user: demo.customer.user,
    path: `/book/${demo.barberOwner.business.id}`,
  });
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture(page, 'booking-services-none');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').nth(1).click();
  await capture(page, 'booking-services');

  await getButton(page, t('common.continue')).click();
  await expect(page.getByText(t('common.loading'))).toHaveCount(0);
  await capture(page, 'booking-staff');

  await holdRequests(page, server, AVAILABILITY_PATH);
  await page.getByRole('radio').first().click();
  await capture(page, 'booking-time-loading');
  await page.unrouteAll();
  await getButton(page, t('common.back')).click();
  await page.getByRole('radio').nth(2).click();
  await selectDay(page, 3);
  await page.getByRole('checkbox', { checked: false }).first().click();
  await getFreeSlot(page, '\\d\\d:').first().click();
  await expect(page.getByRole('status')).toBeHidden();
  await capture(page, 'booking-time');

  await getButton(page, t('common.continue')).click();
  await capture(page, 'booking-summary');

  await holdRequests(page, server, /^\/bookings$/);
  await getButton(page, t('booking.confirm')).click();
  await capture(page, 'booking-summary-saving');
});

test('pitch flow', async ({ openApp, demo, capture, t }) => {
  const page = await openApp({
    user: demo.customer.user,
    path: `/book/${demo.pitchOwner.business.id}`,
  });
  await expect(page.getByText(t('booking.pitch.durationTitle'))).toBeVisible();
  await capture(page, 'booking-pitch');

  await getButton(page, t('common.continue')).click();
  await selectDay(page, 4);
  await getFreeSlot(page, '\\d\\d:').last().click();
  await capture(page, 'booking-time-prices');

  await getButton(page, t('common.continue')).click();
  await capture(page, 'booking-summary-pitch');
});

test('confirmation', async ({ openApp, server, capture, t, locale }) => {
  const pitch = await createTestPitch(server);
  const user = await createTestUser(server, { locale });
  const page = await openApp({
    user,
    path: `${getGridPath(pitch)}&start=${toInstant(MONDAY, '21:00')}`,
  });
  // Keeps the confirmation on screen, which otherwise leads on after a moment.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      delayMs > 1000 ? 0 : startTimer(callback, delayMs);
  });
  await getButton(page, t('booking.confirm')).click();
  await expect(page.getByText(t('booking.pitch.confirmedTitle'))).toBeVisible();
  await capture(page, 'booking-confirmed');
});

test('days without a free slot', async ({
  openApp,
  server,
  capture,
  t,
  locale,
}) => {
  const business = await createTestBusiness(server, {
    weeklyHours: createWeeklyHours('09:00', '11:00', [1, 2, 3, 5]),
  });
  await fillSlots(server, business, TUESDAY, [
    '09:00',
    '09:30',
    '10:00',
    '10:30',
  ]);
  server.clock.setTime(MONDAY, '11:51');
  const user = await createTestUser(server, { locale });
  const page = await openApp({ user, path: getGridPath(business) });

  await selectDay(page, 0);
  await capture(page, 'booking-time-none-left');
  await selectDay(page, 1);
  await capture(page, 'booking-time-full');
  await selectDay(page, 3);
  await capture(page, 'booking-time-closed');

  await disconnectApi(page, server);
  await page.reload();
  await expect(
    page.getByRole('alert').getByText(t('common.states.offlineBanner')),
  ).toBeVisible();
  await capture(page, 'booking-time-offline');

  await page.unrouteAll();
  await failRequests(page, server, AVAILABILITY_PATH);
  await page.goto(getGridPath(business, business.services[1]));
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'booking-time-error');
});

test('refusals', async ({ openApp, server, capture, t, locale }) => {
  const business = await createTestBusiness(server, {
    name: LONGEST_NAME,
    resourceNames: [LONGEST_NAME],
    services: [{ name: LONGEST_NAME, durationMin: 30, priceKurus: 125050 }],
  });
  const user = await createTestUser(server, { locale });
  const getSummaryPath = (time) =>
    `${getGridPath(business)}&start=${toInstant(MONDAY, time)}`;
  const page = await openApp({ user, path: getSummaryPath('09:00') });
  const confirmButton = getButton(page, t('booking.confirm'));
  await confirmButton.waitFor();
  await capture(page, 'booking-summary-longest-names');

  await business.owner.api
    .patch(`${business.panelPath}/services/${business.services[0].id}`)
    .send({ priceKurus: 150000 })
    .expect(200);
  await page.getByText(t('booking.priceChangedTitle')).waitFor();
  await page.getByText(t('booking.deadlinePassed')).scrollIntoViewIfNeeded();
  await capture(page, 'booking-summary-price-changed');

  await fillSlots(server, business, MONDAY, ['09:00']);
  await page.getByText(t('errors.slot_taken')).waitFor();
  await capture(page, 'booking-summary-taken');
  await getButton(page, t('booking.alerts.offer')).click();
  await page.getByText(t('booking.alerts.activeTitle')).waitFor();
  await capture(page, 'booking-summary-alert-set');

  await getButton(page, t('booking.chooseOtherTime')).click();
  await getFreeSlot(page, '15:00').click();
  await getButton(page, t('common.continue')).click();
  await failRequests(page, server, /^\/bookings$/, 409, 'customer_blocked');
  await confirmButton.click();
  await page.getByText(t('errors.customer_blocked')).waitFor();
  await capture(page, 'booking-summary-blocked');

  await page.unrouteAll();
  for (const time of ['10:00', '11:00', '12:00'])
    await postBooking(user, business, toInstant(WEDNESDAY, time)).expect(201);
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.continue')).click();
  await confirmButton.click();
  await page.getByText(t('booking.limitTitle')).waitFor();
  await capture(page, 'booking-summary-limit');

  await page.goto(getSummaryPath('07:00'));
  await page.getByText(t('booking.unavailableTitle')).waitFor();
  await capture(page, 'booking-summary-unavailable');
});
