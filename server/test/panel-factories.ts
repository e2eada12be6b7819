import { createTestUser, postManualBooking } from './factories.ts';

/** Sends a request to one of the business's panel routes as its owner. */
export function sendAsOwner(business, method, path, body) {
  return business.owner.api[method](`${business.panelPath}${path}`).send(body);
}

/** Creates a record through a panel route and returns the reply. */
export async function createAsOwner(business, path, body) {
  return (await sendAsOwner(business, 'post', path, body).expect(201)).body;
}

export async function getAsOwner(business, path, query = {}) {
  const request = sendAsOwner(business, 'get', path).query(query);
  return (await request.expect(200)).body;
}

/** A manual booking, by default confirmed. Warnings are ignored. */
export async function createTestBooking(business, start, options = {}) {
  const { status, totalKurus, ...overrides } = options;
  const { body } = await postManualBooking(business, start, {
    ignoreWarnings: true,
    ...overrides,
  }).expect(201);
  if (status || totalKurus !== undefined) {
    await sendAsOwner(business, 'patch', `/bookings/${body.id}`, {
      status,
      totalKurus,
    }).expect(200);
  }
  return body;
}

/** Books `start` by hand, and returns a new user who has an alert on it. */
export async function createUserWithAlert(server, business, start) {
  const { serviceIds } = await createTestBooking(business, start);
  const user = await createTestUser(server);
  await user.api
    .post('/alerts')
    .send({ businessId: business.id, serviceIds, start })
    .expect(201);
  return user;
}

export async function getBookingStatus(business, booking) {
  return (await getAsOwner(business, `/bookings/${booking.id}`)).status;
}

/** The grid of the business's first service. */
export async function getDaySlots(business, date) {
  const { body } = await business.owner.api
    .get(`/businesses/${business.id}/slots`)
    .query({ date, serviceIds: business.services[0].id })
    .expect(200);
  return body;
}

/** Follows `nextCursor` to the end and returns each page's items. */
export async function listAllPages(user, path, query = {}) {
  const pages = [];
  let cursor;
  do {
    const { body } = await user.api
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    pages.push(body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

export function listNames(items) {
  return items.map(({ name }) => name);
}
