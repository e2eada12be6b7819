import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestPhone,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createTestBooking,
  getAsOwner,
  listAllPages,
  listNames,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { FRIDAY, toInstant, TUESDAY } from '../../../test/time.ts';

const ISMAIL = { customerName: 'İsmail Işık', customerPhone: '0532 000 12 34' };

/** Books consecutive half hours from Tuesday 09:00, one for each item of `customers`. */
async function bookCustomers(business, customers) {
  const bookings = [];
  for (const [index, customer] of customers.entries()) {
    const start = new Date(
      Date.parse(toInstant(TUESDAY, '09:00')) + index * 1_800_000,
    );
    bookings.push(
      await createTestBooking(business, start.toISOString(), customer),
    );
  }
  return bookings;
}

test('a manual booking for an unknown phone adds a customer', async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  await bookCustomers(business, [ISMAIL]);

  expect((await getAsOwner(business, '/customers')).items).toMatchObject([
    { name: 'İsmail Işık', phone: '+905320001234', visitCount: 0 },
  ]);
});

test("the list has none of another business's customers", async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  await bookCustomers(await createTestBusiness(server), [ISMAIL]);

  expect((await getAsOwner(business, '/customers')).items).toEqual([]);
});

test.for([
  'ismail',
  'ISIK',
  'ışık ism',
  '0532 000 12 34',
  '5320001234',
  '+90 (532) 000-12-34',
  '+90 0532 000',
  '0090 532',
  '\u202a0532 000\u202c',
  '0532',
  '1234',
  '00 12 34',
])('the search for %j finds the customer', async (search, { server }) => {
  const business = await createTestBusiness(server);
  await bookCustomers(business, [
    ISMAIL,
    { customerName: 'Can Öz', customerPhone: '0544 777 66 55' },
  ]);

  const { items } = await getAsOwner(business, '/customers', { search });

  expect(listNames(items)).toEqual(['İsmail Işık']);
});

test('paging returns each customer of one name once', async ({ server }) => {
  const business = await createTestBusiness(server);
  await bookCustomers(
    business,
    Array.from({ length: 23 }, () => ({ customerPhone: createTestPhone() })),
  );

  const pages = await listAllPages(
    business.owner,
    `${business.panelPath}/customers`,
  );

  expect(pages.map((page) => page.length)).toEqual([20, 3]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(23);
});

test('the totals count completed bookings and no-shows, not cancelled or open ones', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  server.clock.setTime(TUESDAY, '18:00');
  const statuses = [
    'completed',
    'completed',
    'noshow',
    'cancelled',
    'confirmed',
  ];
  const [{ customerId }] = await bookCustomers(
    business,
    statuses.map((status) => ({ ...ISMAIL, status })),
  );

  expect(await getAsOwner(business, `/customers/${customerId}`)).toMatchObject({
    visitCount: 2,
    noShowCount: 1,
    totalSpentKurus: 50000,
    lastVisitDate: TUESDAY,
  });
});

test('the history is paged, latest first', async ({ server }) => {
  const business = await createTestBusiness(server);
  const bookings = await bookCustomers(business, Array(22).fill(ISMAIL));

  const pages = await listAllPages(
    business.owner,
    `${business.panelPath}/customers/${bookings[0].customerId}/bookings`,
  );

  expect(pages.map((page) => page.length)).toEqual([20, 2]);
  expect(pages.flat().map(({ id }) => id)).toEqual(
    bookings.map(({ id }) => id).reverse(),
  );
});

test('a name and a note are saved', async ({ server }) => {
  const business = await createTestBusiness(server);
  const [{ customerId }] = await bookCustomers(business, [ISMAIL]);
  const changes = { name: 'İsmail Abi', note: 'Yanlar 2 numara.\nÇay içer.' };

  await sendAsOwner(
    business,
    'patch',
    `/customers/${customerId}`,
    changes,
  ).expect(200);

  expect(await getAsOwner(business, `/customers/${customerId}`)).toMatchObject(
    changes,
  );
});

test('a blocked customer cannot book in the app', async ({ server }) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const [{ customerId }] = await bookCustomers(business, [
    { customerPhone: user.phone },
  ]);

  await sendAsOwner(business, 'patch', `/customers/${customerId}`, {
    isBlocked: true,
  }).expect(200);

  const { body } = await postBooking(
    user,
    business,
    toInstant(FRIDAY, '10:00'),
  );
  expect(body.code).toBe('customer_blocked');
});

test('a suggestion carries the latest booking, and neither note nor totals', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const serviceIds = [business.services[1].id];
  const [{ customerId }] = await bookCustomers(business, [
    ISMAIL,
    { ...ISMAIL, serviceIds },
  ]);

  const { items } = await getAsOwner(business, '/customer-suggestions', {
    search: 'is',
  });

  expect(items).toEqual([
    {
      id: customerId,
      name: 'İsmail Işık',
      phone: '+905320001234',
      isBlocked: false,
      lastServiceIds: serviceIds,
      lastResourceId: business.resources[0].id,
    },
  ]);
});

test('an account that is not a customer is never suggested', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const { phone } = await createTestUser(server);

  const { items } = await getAsOwner(business, '/customer-suggestions', {
    search: phone,
  });

  expect(items).toEqual([]);
});

test('customers without a name come last, across pages', async ({ server }) => {
  const business = await createTestBusiness(server);
  const unnamedCustomers = Array.from({ length: 21 }, () => ({
    customerName: undefined,
    customerPhone: createTestPhone(),
  }));
  await bookCustomers(business, [...unnamedCustomers, ISMAIL]);

  const pages = await listAllPages(
    business.owner,
    `${business.panelPath}/customers`,
  );

  expect(listNames(pages.flat())).toEqual([
    'İsmail Işık',
    ...Array(21).fill(''),
  ]);
});

test('a walk-in is listed only with a name', async ({ server }) => {
  const business = await createTestBusiness(server);
  await bookCustomers(business, [
    { customerName: undefined },
    { customerName: 'Can' },
  ]);

  const { items } = await getAsOwner(business, '/customers');

  expect(listNames(items)).toEqual(['Can']);
});
