import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
  postBooking,
} from '../../server/test/factories.ts';
import { FRIDAY, MONDAY, toInstant } from '../../server/test/time.ts';
import { getButton } from '../flows/booking-page.ts';
import { expect, LONGEST_NAME, test } from './fixtures.ts';
import { disconnectApi, failRequests, holdRequests } from './states.ts';

const BOOKINGS_PATH = /^\/bookings$/;

function getCards(page) {
  return page.getByRole('button', { name: /\d\d:\d\d – / });
}

test('lists', async ({ openApp, demo, capture, t }) => {
  const page = await openApp({ user: demo.customer.user, path: '/bookings' });
  await getCards(page).first().waitFor();
  await capture(page, 'my-bookings-upcoming');

  await getButton(page, t('myBookings.cancel')).first().click();
  await capture(page, 'my-bookings-cancel-dialog');
  await getButton(page, t('myBookings.keep')).click();

  await getCards(page).nth(1).click();
  await capture(page, 'my-bookings-sheet');
  await getButton(page.getByRole('dialog'), t('myBookings.reschedule')).click();
  await page.getByRole('radiogroup').waitFor();
  await capture(page, 'my-bookings-reschedule');
  await getButton(page, t('common.back')).click();

  await page.getByRole('tab', { name: t('myBookings.past.tab') }).click();
  await getButton(page, t('myBookings.bookAgain')).first().waitFor();
  await capture(page, 'my-bookings-past');
  await getCards(page).first().click();
  await capture(page, 'my-bookings-sheet-past');
});

test('states', async ({ openApp, server, capture, t, locale }) => {
  const user = await createTestUser(server, { locale });
  const page = await openApp({ user, path: '/profile' });
  const bookingsTab = page.getByRole('tab', {
    name: t('common.tabs.bookings'),
  });

  await holdRequests(page, server, BOOKINGS_PATH);
  await bookingsTab.click();
  await capture(page, 'my-bookings-loading');

  await page.unrouteAll();
  await failRequests(page, server, BOOKINGS_PATH);
  await page.getByRole('tab', { name: t('myBookings.past.tab') }).click();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'my-bookings-error');

  await page.unrouteAll();
  await page.goto('/bookings');
  await page.getByText(t('myBookings.upcoming.emptyTitle')).waitFor();
  await capture(page, 'my-bookings-empty');

  const business = await createTestBusiness(server, {
    name: LONGEST_NAME,
    resourceNames: [LONGEST_NAME],
  });
  const pitch = await createTestPitch(server);
  await postBooking(user, business, toInstant(MONDAY, '09:00')).expect(201);
  await postBooking(user, pitch, toInstant(FRIDAY, '01:00')).expect(201);
  await expect(getCards(page)).toHaveCount(2);
  await capture(page, 'my-bookings-longest-names');

  const start = toInstant(FRIDAY, '21:00');
  await postBooking(await createTestUser(server), pitch, start).expect(201);
  await user.api
    .post('/alerts')
    .send({ businessId: pitch.id, serviceIds: [pitch.services[0].id], start })
    .expect(201);
  await page.reload();
  const deleteButton = page.getByRole('button', {
    name: t('booking.alerts.deleteLabel', { time: '' }),
  });
  await deleteButton.scrollIntoViewIfNeeded();
  await capture(page, 'my-bookings-alerts');
  await deleteButton.click();
  await capture(page, 'my-bookings-delete-alert-dialog');

  await disconnectApi(page, server);
  await page.reload();
  await expect(
    page.getByRole('alert').getByText(t('common.states.offlineBanner')),
  ).toBeVisible();
  await capture(page, 'my-bookings-offline');
});
