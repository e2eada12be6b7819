import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { listNoticesOfKind } from '../../../test/notice-factories.ts';
import { MONDAY, toInstant, TUESDAY } from '../../../test/time.ts';

const BROADCAST = { title: 'Bayram', body: 'Bayramda açığız.' };

async function createBusinessWithCustomer(server, userOverrides) {
  const business = await createTestBusiness(server);
  const customer = await createTestUser(server, userOverrides);
  await postBooking(customer, business, toInstant(MONDAY, '10:00')).expect(201);
  return { business, customer };
}

function sendBroadcast(business, overrides) {
  return business.owner.api
    .post(`${business.panelPath}/broadcasts`)
    .send({ ...BROADCAST, ...overrides });
}

async function getStatus(business) {
  return (
    await business.owner.api.get(`${business.panelPath}/broadcasts/status`)
  ).body;
}

test("a broadcast reaches only the business's own customers", async ({
  server,
}) => {
  const { business, customer } = await createBusinessWithCustomer(server);
  const { customer: otherCustomer } = await createBusinessWithCustomer(server);

  await sendBroadcast(business).expect(201);

  expect(await listNoticesOfKind(customer, 'broadcast')).toMatchObject([
    { ...BROADCAST, target: { type: 'business', businessId: business.id } },
  ]);
  expect(await listNoticesOfKind(otherCustomer, 'broadcast')).toEqual([]);
});

test.for(['notificationsEnabled', 'broadcastsEnabled'])(
  'a customer with %s off is no recipient',
  async (field, { server }) => {
    const { business } = await createBusinessWithCustomer(server, {
      [field]: false,
    });

    expect((await sendBroadcast(business)).body.code).toBe('no_recipients');
  },
);

test('a broadcast without recipients does not use up the day', async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  await sendBroadcast(business).expect(409);

  expect(await getStatus(business)).toEqual({
    recipientCount: 0,
    nextAllowedAt: null,
    lastBroadcast: null,
  });
});

test('after a broadcast, the status names the next local midnight', async ({
  server,
}) => {
  const { business } = await createBusinessWithCustomer(server);

  await sendBroadcast(business);

  expect(await getStatus(business)).toMatchObject({
    recipientCount: 1,
    nextAllowedAt: toInstant(TUESDAY, '00:00'),
    lastBroadcast: BROADCAST,
  });
});

test.for([
  [MONDAY, '23:59', 409],
  [TUESDAY, '00:00', 201],
])(
  'a second broadcast on %s at %s gets %i',
  async ([date, time, expectedStatus], { server }) => {
    const { business } = await createBusinessWithCustomer(server);
    await sendBroadcast(business);
    server.clock.setTime(date, time);

    expect((await sendBroadcast(business)).status).toBe(expectedStatus);
  },
);

test('simultaneous requests send one broadcast', async ({ server }) => {
  const { business, customer } = await createBusinessWithCustomer(server);

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => sendBroadcast(business)),
  );

  expect(
    responses.filter(({ body }) => body.code === 'broadcast_limit_reached'),
  ).toHaveLength(9);
  expect(await listNoticesOfKind(customer, 'broadcast')).toHaveLength(1);
});

test('a body of 201 characters is refused', async ({ server }) => {
  const business = await createTestBusiness(server);

  const response = await sendBroadcast(business, { body: 'a'.repeat(201) });

  expect(response.body.fieldErrors).toHaveProperty('body');
});
