import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createTestNotices,
  listNoticesOfKind,
} from '../../../test/notice-factories.ts';
import { MONDAY, toInstant } from '../../../test/time.ts';

const START = toInstant(MONDAY, '18:00');

async function createBooking(server) {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const { body: booking } = await postBooking(user, business, START);
  return { business, user, booking };
}

async function getUnreadCount(user) {
  return (await user.api.get('/notices/unread-count')).body.count;
}

test('a confirmation opens its booking', async ({ server }) => {
  const { user, booking } = await createBooking(server);

  expect(await listNoticesOfKind(user, 'confirm')).toMatchObject([
    {
      title: 'Randevun onaylandı',
      body: 'Usta Makas · 11 Ocak Pazartesi, 18:00',
      read: false,
      target: { type: 'booking', bookingId: booking.id },
    },
  ]);
});

test("a notice follows the reader's current language", async ({ server }) => {
  const { user } = await createBooking(server);

  await user.api.patch('/me').send({ locale: 'en' });

  expect(await listNoticesOfKind(user, 'confirm')).toMatchObject([
    {
      title: 'Booking confirmed',
      body: 'Usta Makas · Monday, January 11 at 18:00',
    },
  ]);
});

test("a staff notice opens the booking's agenda date", async ({ server }) => {
  const { business } = await createBooking(server);

  const [notice] = await listNoticesOfKind(business.owner, 'confirm');

  expect(notice.target).toMatchObject({
    type: 'agenda',
    businessId: business.id,
    date: MONDAY,
  });
});

test('a freed notice and its push open the same slot', async ({ server }) => {
  const { business, user, booking } = await createBooking(server);
  const waitingUser = await createTestUser(server);
  const slot = {
    businessId: business.id,
    serviceIds: [business.services[0].id],
    start: START,
  };
  await waitingUser.api.post('/alerts').send(slot);
  await user.api.delete(`/bookings/${booking.id}`);

  await server.deliverPushes();

  const [{ id, target }] = await listNoticesOfKind(waitingUser, 'freed');
  expect(target).toEqual({
    type: 'slot',
    ...slot,
    resourceId: null,
    businessDate: MONDAY,
    isFullyFree: true,
  });
  expect(server.pushGateway.sends).toContainEqual({
    userId: waitingUser.id,
    notice: expect.objectContaining({ id, target }),
  });
});

test('pages run newest first, also among notices of one instant', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const names = Array.from({ length: 25 }, (_, index) => `Salon ${index}`);
  for (const businessName of names) {
    await createTestNotices(server, [business.owner], business, {
      businessName,
    });
  }

  const { body: firstPage } = await business.owner.api.get('/notices');
  const { body: lastPage } = await business.owner.api
    .get('/notices')
    .query({ cursor: firstPage.nextCursor });

  const items = [...firstPage.items, ...lastPage.items];
  expect(items.map(({ businessName }) => businessName)).toEqual(
    names.toReversed(),
  );
  expect(lastPage.nextCursor).toBeNull();
});

test('marking one notice lowers the unread count by one', async ({
  server,
}) => {
  const { business, user } = await createBooking(server);
  await createTestNotices(server, [user], business);
  const [notice] = await listNoticesOfKind(user, 'confirm');

  await user.api.post(`/notices/${notice.id}/read`).expect(204);

  expect(await getUnreadCount(user)).toBe(1);
});

test("marking all as read leaves other users' notices unread", async ({
  server,
}) => {
  const { business, user } = await createBooking(server);

  await user.api.post('/notices/read').expect(204);

  expect(await getUnreadCount(user)).toBe(0);
  expect(await getUnreadCount(business.owner)).toBe(1);
});

test("another user's notice is not found", async ({ server }) => {
  const { business, user } = await createBooking(server);
  const [notice] = await listNoticesOfKind(user, 'confirm');

  const response = await business.owner.api.post(`/notices/${notice.id}/read`);

  expect(response.status).toBe(404);
});
