import { expect, vi } from 'vitest';
import { createTestUsers, listRows } from '../booking-factories.ts';
import { createTestBusiness } from '../factories.ts';
import { toInstant, TUESDAY } from '../time.ts';
import { sendRequest } from './server-processes.ts';

const BUSINESS_COUNT = 10;
const USER_COUNT = 20;
const SLOT_MS = 30 * 60_000;
const FAULT_AFTER_RESPONSE_COUNT = 60;

/** Two delivery leases and a sweep interval, with a margin. */
export const RECOVERY_TIMEOUT_MS = 300_000;

/** 200 requests that can all succeed: each user books an own slot at each business. */
async function createBookingRequests(server) {
  const users = await createTestUsers(server, USER_COUNT);
  const businesses = await Promise.all(
    Array.from({ length: BUSINESS_COUNT }, () => createTestBusiness(server)),
  );
  return users.map((user, userIndex) =>
    businesses.map((business) => {
      const body = {
        businessId: business.id,
        serviceIds: [business.services[0].id],
        start: new Date(
          Date.parse(toInstant(TUESDAY, '09:00')) + userIndex * SLOT_MS,
        ),
      };
      const headers = { 'Idempotency-Key': `${business.id}-${userIndex}` };
      return (instance) =>
        sendRequest(instance, user, 'POST', '/bookings', body, headers);
    }),
  );
}

/** Sends the requests from 20 clients at once, and calls `injectFault` part-way through. */
export async function runBookingLoad(server, instances, injectFault) {
  const requestsByUser = await createBookingRequests(server);
  const attempts = [];
  let fault;
  await Promise.all(
    requestsByUser.map(async (requests, userIndex) => {
      for (const send of requests) {
        const response = await send(instances[userIndex % 2]);
        attempts.push({ send, response });
        if (attempts.length === FAULT_AFTER_RESPONSE_COUNT)
          fault = injectFault();
      }
    }),
  );
  await fault;
  return attempts;
}

/** Every acknowledged booking exists, a retry makes no second one, and every push goes out. */
export async function expectFullRecovery(server, instance, pushStub, attempts) {
  const retries = [];
  for (const { send, response } of attempts) {
    const retry = await send(instance);
    retries.push(retry.status);
    if (response.status === 201) expect(retry.body.id).toBe(response.body.id);
  }
  expect(new Set(retries)).toEqual(new Set([201]));
  expect(await listRows(server, 'bookings')).toHaveLength(200);

  const noticeIds = (await listRows(server, 'notices')).map(({ id }) => id);
  // One for the customer and one for the owner.
  expect(noticeIds).toHaveLength(400);
  await vi.waitFor(
    () =>
      expect(new Set(pushStub.requests.map(({ body }) => body.id))).toEqual(
        new Set(noticeIds),
      ),
    { timeout: RECOVERY_TIMEOUT_MS, interval: 1000 },
  );
}
