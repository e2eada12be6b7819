import fc from 'fast-check';
import { expect } from 'vitest';
import { createTestUsers, listRows } from '../booking-factories.ts';
import { createTestBusiness } from '../factories.ts';
import { test } from '../fixtures.ts';
import { toInstant, TUESDAY } from '../time.ts';
import { sendRequest, startServerProcesses } from './server-processes.ts';

const USER_COUNT = 12;
const OPERATIONS_PER_USER = 80;
const SLOT_MS = 30 * 60_000;

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'book',
    'book',
    'book',
    'book',
    'move',
    'move',
    'cancel',
    'cancel',
    'alert',
    'alert',
    'alert',
    'close',
  ),
  businessIndex: fc.nat(1),
  slotIndex: fc.nat(15),
  serviceCount: fc.integer({ min: 1, max: 2 }),
  bookingIndex: fc.nat(100),
});

/** Runs one user's operations in order, alternating instances; returns each with its response. */
async function runOperations(instances, businesses, user, operations) {
  const bookings = [];
  const results = [];
  for (const [index, operation] of operations.entries()) {
    const send = (...args) => sendRequest(instances[index % 2], ...args);
    const business = businesses[operation.businessIndex];
    const start = new Date(
      Date.parse(toInstant(TUESDAY, '09:00')) + operation.slotIndex * SLOT_MS,
    );
    const serviceIds = business.services
      .slice(0, operation.serviceCount)
      .map(({ id }) => id);
    const selection = { businessId: business.id, serviceIds, start };
    const booking = bookings[operation.bookingIndex % bookings.length];
    const kind =
      !booking && ['move', 'cancel'].includes(operation.kind)
        ? 'book'
        : operation.kind;

    const response = await {
      book: () => send(user, 'POST', '/bookings', selection),
      alert: () => send(user, 'POST', '/alerts', selection),
      move: () => send(user, 'PATCH', `/bookings/${booking.id}`, { start }),
      cancel: () => send(user, 'DELETE', `/bookings/${booking.id}`),
      close: () =>
        send(
          business.owner,
          'POST',
          `${business.panelPath}/closures?onAffected=cancel`,
          {
            resourceId: business.resources[0].id,
            start,
            end: new Date(start.getTime() + SLOT_MS),
          },
        ),
    }[kind]();

    const hasMoved =
      kind === 'move' &&
      response.status === 200 &&
      response.body.start !== booking.start;
    if (kind === 'book' && response.status === 201)
      bookings.push(response.body);
    if (kind === 'cancel') bookings.splice(bookings.indexOf(booking), 1);
    if (hasMoved) booking.start = response.body.start;
    results.push({ kind, hasMoved, ...response });
  }
  return results;
}

async function findViolations(server) {
  const { rows } = await server.pool.query(`
    select 'overlap' as violation from bookings a join bookings b
      on a.resource_id = b.resource_id and a.id < b.id and a.start_at < b.end_at and b.start_at < a.end_at
      where a.status = 'confirmed' and b.status = 'confirmed'
    union all select 'booking in a closure' from bookings b join closures c
      on c.resource_id = b.resource_id and c.start_at < b.end_at and b.start_at < c.end_at
      where b.status = 'confirmed'
    union all select 'booking limit' from bookings where status = 'confirmed'
      group by user_id, business_id having count(*) > 3
    union all select 'alert limit' from slot_alerts where status = 'active'
      group by user_id having count(*) > 5
    union all select 'repeated notice' from notices where params->>'event' in ('booking_confirmed', 'booking_cancelled')
      group by booking_id, params->>'event' having count(*) > 1
  `);
  return rows;
}

test.for([1, 2, 3])(
  'a random mix of operations with seed %i keeps every invariant',
  { timeout: 300_000 },
  async (seed, { server }) => {
    const options = { resourceNames: ['Emre', 'Hakan'] };
    const businesses = [
      await createTestBusiness(server, options),
      await createTestBusiness(server, options),
    ];
    const users = await createTestUsers(server, USER_COUNT);
    const { instances } = await startServerProcesses(server);

    const resultsByUser = await Promise.all(
      users.map((user, index) => {
        const operations = fc.sample(operationArbitrary, {
          seed: seed * USER_COUNT + index,
          numRuns: OPERATIONS_PER_USER,
          unbiased: true,
        });
        return runOperations(instances, businesses, user, operations);
      }),
    );

    const results = resultsByUser.flat();
    const notices = await listRows(server, 'notices');
    const countNotices = (event) =>
      notices.filter(({ params }) => params.event === event).length;
    const bookings = await listRows(server, 'bookings');
    const alerts = await listRows(server, 'slotAlerts');
    const bookedCount = results.filter(
      ({ kind, status }) => kind === 'book' && status === 201,
    ).length;
    const movedCount = results.filter(({ hasMoved }) => hasMoved).length;
    const notifiedCount = alerts.filter(
      ({ status }) => status === 'notified',
    ).length;
    expect(Math.min(bookedCount, movedCount, notifiedCount)).toBeGreaterThan(0);
    expect(
      results.filter(({ status }) => status === 0 || status >= 500),
    ).toEqual([]);
    expect(await findViolations(server)).toEqual([]);
    expect(bookings).toHaveLength(bookedCount);
    expect(countNotices('booking_confirmed')).toBe(bookedCount);
    expect(countNotices('customer_booked')).toBe(bookedCount);
    expect(countNotices('booking_moved')).toBe(movedCount);
    expect(countNotices('booking_cancelled')).toBe(
      bookings.filter(({ status }) => status === 'cancelled').length,
    );
    expect(countNotices('slot_freed')).toBe(notifiedCount);
  },
);
