import { addDays } from '../src/utils/local-time.ts';
import { createTestUser, postBooking, postManualBooking } from './factories.ts';
import { toInstant } from './time.ts';

export function createTestUsers(server, userCount) {
  return Promise.all(
    Array.from({ length: userCount }, () => createTestUser(server)),
  );
}

/** A new user's booking; `user` is that user and `path` the booking's route. */
export async function createTestBooking(server, business, start, overrides) {
  const user = await createTestUser(server);
  const request = postBooking(user, business, start, overrides);
  const { body } = await request.expect(201);
  return { ...body, user, path: `/bookings/${body.id}` };
}

export async function createTestManualBooking(business, start, overrides) {
  const request = postManualBooking(business, start, overrides);
  return (await request.expect(201)).body;
}

export function patchPanelBooking(business, booking, update) {
  return business.owner.api
    .patch(`${business.panelPath}/bookings/${booking.id}`)
    .send(update);
}

/** Sends POST /alerts, by default for the business's first service and any resource. */
export function postAlert(user, business, start, overrides = {}) {
  return user.api.post('/alerts').send({
    businessId: business.id,
    serviceIds: [business.services[0].id],
    start,
    ...overrides,
  });
}

/** A new user's alert; returns the user. */
export async function createAlertUser(server, business, start, overrides) {
  const user = await createTestUser(server);
  await postAlert(user, business, start, overrides).expect(201);
  return user;
}

/** Sends GET /slots, by default for the business's first service and any resource. */
export function getSlots(user, business, date, query = {}) {
  return user.api
    .get(`/businesses/${business.id}/slots`)
    .query({ date, serviceIds: business.services[0].id, ...query });
}

export function insertClosure(server, business, values) {
  return server.db
    .insertInto('closures')
    .values({ businessId: business.id, reason: 'Tadilat', ...values })
    .execute();
}

export function insertHoliday(server, business, startDate, endDate) {
  return insertClosure(server, business, {
    startDate,
    endDate,
    startAt: toInstant(startDate, '00:00'),
    endAt: toInstant(addDays(endDate, 1), '00:00'),
  });
}

/** Prices the business's first service at `priceKurus` from 17:00 to 02:00 every day. */
export function insertEveningPrice(server, business, priceKurus) {
  return server.db
    .insertInto('priceRules')
    .values({
      businessId: business.id,
      serviceId: business.services[0].id,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      startTime: '17:00',
      endTime: '02:00',
      priceKurus,
    })
    .execute();
}

export function updateRow(server, table, id, values) {
  return server.db
    .updateTable(table)
    .set(values)
    .where('id', '=', id)
    .execute();
}

export function updateResourceVersion(server, resource, values) {
  return server.db
    .updateTable('resourceVersions')
    .set(values)
    .where('resourceId', '=', resource.id)
    .execute();
}

export function listRows(server, table) {
  return server.db.selectFrom(table).selectAll().execute();
}

/** The parameters of a user's notices, oldest first. */
export async function listNoticeParams(server, user) {
  const notices = await server.db
    .selectFrom('notices')
    .select('params')
    .where('userId', '=', user.id)
    .orderBy('sequenceNumber')
    .execute();
  return notices.map(({ params }) => params);
}

export async function listNoticeEvents(server, user) {
  return (await listNoticeParams(server, user)).map(({ event }) => event);
}

/** Counts responses by error code, or by HTTP status when they succeeded. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
