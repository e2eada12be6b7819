import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';

const START = toInstant(MONDAY, '15:00');

/** Stores the user's last push as a tap that the browser stand-in has yet to report. */
async function storePushTap(page, server, user) {
  await server.deliverPushes();
  const { notice } = server.pushGateway.sends.findLast(
    ({ userId }) => userId === user.id,
  );
  await page.evaluate(
    (json) => localStorage.setItem('devPushTap', json),
    JSON.stringify({ noticeId: notice.id, target: notice.target }),
  );
}

async function tapPush(page, server, user) {
  await storePushTap(page, server, user);
  await page.evaluate(() => window.dispatchEvent(new Event('devPushTap')));
}

/** Taps a push of the owner's second business while an announcement of the first is half written. */
async function tapPushOverUnsavedForm(server, openApp) {
  const business = await createTestBusiness(server);
  const { owner } = business;
  const otherBusiness = await createTestBusiness(server, {
    owner,
    name: 'Moda Berber',
  });
  const customer = await createTestUser(server, { name: 'Can Öz' });
  await postBooking(customer, business, START).expect(201);
  await postBooking(customer, otherBusiness, toInstant(MONDAY, '16:00')).expect(
    201,
  );
  const page = await openApp({ user: owner, business, path: '/notify' });
  await page.getByLabel('Başlık').fill('Bayram');
  await tapPush(page, server, owner);
  return page;
}

async function getUnreadCount(user) {
  return (await user.api.get('/notices/unread-count')).body.count;
}

test('a notice reaches the open inbox and its badge, and opens the booking', async ({
  openApp,
  server,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const page = await openApp({ user, path: '/notices' });
  await expect(page.getByText('Henüz bildirim yok')).toBeVisible();

  await postBooking(user, business, START).expect(201);

  await expect(
    page.getByRole('tab', { name: 'Bildirimler, okunmamış: 1' }),
  ).toBeVisible();
  await page
    .getByRole('button', { name: /Okunmadı, Randevun onaylandı/ })
    .click();
  await expect(
    page.getByRole('heading', { name: 'Randevularım' }),
  ).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Bildirimler', exact: true }),
  ).toBeVisible();
});

test('a freed-slot push opens its summary from a cold start, although the panel was last used', async ({
  openApp,
  server,
}) => {
  const business = await createTestBusiness(server);
  const holder = await createTestUser(server);
  const ownBusiness = await createTestBusiness(server, { name: 'Moda Berber' });
  const user = ownBusiness.owner;
  const { body: booking } = await postBooking(holder, business, START).expect(
    201,
  );
  await user.api
    .post('/alerts')
    .send({
      businessId: business.id,
      serviceIds: [business.services[0].id],
      start: START,
    })
    .expect(201);
  await holder.api.delete(`/bookings/${booking.id}`).expect(204);
  const page = await openApp({ user, business: ownBusiness });
  await expect(page.getByRole('tab', { name: 'Ajanda' })).toBeVisible();

  await storePushTap(page, server, user);
  await page.goto('/');

  await expect(page.getByText('15:00 – 15:30')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Onayla' })).toBeEnabled();
  await expect.poll(() => getUnreadCount(user)).toBe(0);
});

test("a staff push opens that day's agenda while the app runs", async ({
  openApp,
  server,
}) => {
  const business = await createTestBusiness(server);
  const customer = await createTestUser(server, { name: 'Can Öz' });
  await postBooking(
    customer,
    business,
    toInstant('2027-01-13', '10:00'),
  ).expect(201);
  const page = await openApp({ user: business.owner });
  await expect(page.getByRole('tab', { name: 'Keşfet' })).toBeVisible();

  await tapPush(page, server, business.owner);

  await expect(page).toHaveURL(/\/agenda\?.*date=2027-01-13/);
  await expect(page.getByRole('dialog').getByText('Can Öz')).toBeVisible();
});

test('a booking push leaves the panel for that booking', async ({
  openApp,
  server,
}) => {
  const ownBusiness = await createTestBusiness(server, { name: 'Moda Berber' });
  const { owner } = ownBusiness;
  await postBooking(owner, await createTestBusiness(server), START).expect(201);
  const page = await openApp({ user: owner, business: ownBusiness });
  await expect(page.getByRole('tab', { name: 'Ajanda' })).toBeVisible();

  await tapPush(page, server, owner);

  await expect(
    page.getByRole('dialog').getByText('Usta Makas').first(),
  ).toBeVisible();
});

test('a push leaves an unsaved form as it is when the user keeps editing', async ({
  openApp,
  server,
}) => {
  const page = await tapPushOverUnsavedForm(server, openApp);

  await page.getByRole('button', { name: 'Düzenlemeye dön' }).click();

  await expect(page.getByLabel('Başlık')).toHaveValue('Bayram');
});

test('a push opens its target after one question about an unsaved form', async ({
  openApp,
  server,
}) => {
  const page = await tapPushOverUnsavedForm(server, openApp);

  await page.getByRole('button', { name: 'Değişiklikleri sil' }).click();

  await expect(
    page.getByRole('dialog').getByText('16:00 – 16:30'),
  ).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('a booking push returns from a business to the existing tabs', async ({
  openApp,
  server,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  await postBooking(user, business, START).expect(201);
  const page = await openApp({ user, path: `/business/${business.id}` });
  await expect(page.getByRole('button', { name: 'Randevu al' })).toBeVisible();

  await tapPush(page, server, user);

  await expect(
    page.getByRole('dialog').getByText('15:00 – 15:30'),
  ).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Keşfet', includeHidden: true }),
  ).toHaveCount(1);
});

test('the push explanation registers the token and leaves broadcasts off unless chosen', async ({
  openApp,
  server,
}) => {
  const business = await createTestBusiness(server);
  const { owner } = business;
  const page = await openApp({
    user: owner,
    business,
    session: { pushChoice: 'unasked' },
  });

  await page.getByRole('button', { name: 'Bildirimleri aç' }).click();

  await expect
    .poll(() => server.pushGateway.registrations[0]?.userId)
    .toBe(owner.id);
  expect((await owner.api.get('/me')).body.broadcastsEnabled).toBe(false);
});

test('a refused system prompt leaves a hint that leads to the settings', async ({
  openApp,
  server,
}) => {
  const page = await openApp({
    user: await createTestUser(server),
    path: '/notices',
  });
  await page.evaluate(() =>
    localStorage.setItem('devPushPromptAnswer', 'denied'),
  );

  await page.getByRole('button', { name: 'Bildirimleri aç' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Bildirimleri aç' })
    .click();

  await expect(page.getByRole('button', { name: 'Ayarları aç' })).toBeVisible();
  expect(server.pushGateway.registrations).toEqual([]);
});
