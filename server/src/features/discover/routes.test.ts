import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createAsOwner,
  createTestBooking,
  listAllPages,
  listNames,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { MONDAY, toInstant, TUESDAY } from '../../../test/time.ts';

const KADIKOY = { lat: 40.99, lng: 29.03 };

async function listCards(user, query = {}) {
  return (await user.api.get('/businesses').query(query).expect(200)).body
    .items;
}

async function createNamedBusinesses(server, names) {
  const businesses = [];
  for (const name of names)
    businesses.push(await createTestBusiness(server, { name }));
  return businesses;
}

test('the list is empty before the first business', async ({ server }) => {
  const user = await createTestUser(server);

  const { body } = await user.api.get('/businesses').expect(200);

  expect(body).toEqual({ items: [], nextCursor: null });
});

test.for([
  ['open day', { weeklyHours: [] }],
  ['resource', { resourceNames: [] }],
  ['service', { services: [] }],
])('a business with no %s is not listed', async ([, options], { server }) => {
  const { owner } = await createTestBusiness(server, options);

  expect(await listCards(owner)).toEqual([]);
});

test('a business whose only resource is inactive is not listed', async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  await sendAsOwner(
    business,
    'patch',
    `/resources/${business.resources[0].id}`,
    { active: false },
  );

  expect(await listCards(business.owner)).toEqual([]);
});

test('without a position the order is the Turkish alphabet', async ({
  server,
}) => {
  const [{ owner }] = await createNamedBusinesses(server, [
    'Zirve',
    'İnci',
    'Çınar',
    'Irmak',
    'defne',
    'Ceviz',
  ]);

  expect(listNames(await listCards(owner))).toEqual([
    'Ceviz',
    'Çınar',
    'defne',
    'Irmak',
    'İnci',
    'Zirve',
  ]);
});

test('with a position the nearest comes first, with its distance', async ({
  server,
}) => {
  const { owner } = await createTestBusiness(server, {
    name: 'Ataşehir',
    lat: 40.99,
    lng: 29.13,
  });
  await createTestBusiness(server, { name: 'Moda', lat: 40.98, lng: 29.03 });

  expect(await listCards(owner, KADIKOY)).toMatchObject([
    { name: 'Moda', distanceM: 1112 },
    { name: 'Ataşehir', distanceM: 8393 },
  ]);
});

test('the type filter keeps one type', async ({ server }) => {
  const { owner } = await createTestBusiness(server);
  await createTestPitch(server);

  expect(listNames(await listCards(owner, { type: 'pitch' }))).toEqual([
    'Moda Arena',
  ]);
});

test.for([
  ['ismail', ['Berber İsmail']],
  ['ISIK', ['Işık Kuaför']],
  ['kadikoy', ['Berber İsmail']],
  ['  kuafor   sisli ', ['Işık Kuaför']],
  ['%', ['%100 Futbol']],
  ['_', []],
  ['\\', []],
])(
  'the search for "%s" finds %j',
  async ([search, expectedNames], { server }) => {
    const { owner } = await createTestBusiness(server, {
      name: 'Berber İsmail',
    });
    await createTestBusiness(server, {
      name: 'Işık Kuaför',
      district: 'Şişli',
    });
    await createTestPitch(server, { name: '%100 Futbol', district: 'Fatih' });

    expect(listNames(await listCards(owner, { search }))).toEqual(
      expectedNames,
    );
  },
);

test.for([
  ['name', {}, 0],
  ['name', {}, 22],
  ['distance', KADIKOY, 0],
  ['distance', KADIKOY, 20],
])(
  'paging by %s (%j) after %i favorites returns each tied business once',
  async ([, query, favoriteCount], { server }) => {
    const businesses = await createNamedBusinesses(
      server,
      Array(25).fill('Berber'),
    );
    const [{ owner }] = businesses;
    for (const { id } of businesses.slice(0, favoriteCount))
      await owner.api.put(`/businesses/${id}/favorite`);

    const pages = await listAllPages(owner, '/businesses', query);

    expect(pages.map((page) => page.length)).toEqual([20, 5]);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(25);
  },
);

test('favorites come first', async ({ server }) => {
  const [{ owner }, zirve] = await createNamedBusinesses(server, [
    'Ada',
    'Zirve',
  ]);

  await owner.api.put(`/businesses/${zirve.id}/favorite`);

  expect(await listCards(owner)).toMatchObject([
    { name: 'Zirve', isFavorite: true },
    { name: 'Ada', isFavorite: false },
  ]);
});

test('the lowest price counts price rules', async ({ server }) => {
  const pitch = await createTestPitch(server);
  await createAsOwner(pitch, '/price-rules', {
    serviceId: pitch.services[0].id,
    weekdays: [1],
    startTime: '10:00',
    endTime: '14:00',
    priceKurus: 180000,
  });

  expect(await listCards(pitch.owner)).toMatchObject([
    { lowestPriceKurus: 180000 },
  ]);
});

test('the next free slot skips a booked one', async ({ server }) => {
  const business = await createTestBusiness(server);
  await createTestBooking(business, toInstant(MONDAY, '09:00'));

  expect(await listCards(business.owner)).toMatchObject([
    { nextFreeSlotStart: toInstant(MONDAY, '09:30') },
  ]);
});

test("past midnight, the next free slot is in yesterday's opening", async ({
  server,
}) => {
  const pitch = await createTestPitch(server);
  server.clock.setTime(TUESDAY, '00:10');

  expect(await listCards(pitch.owner)).toMatchObject([
    { nextFreeSlotStart: toInstant(TUESDAY, '00:30') },
  ]);
});

test('the next free slot may be with a barber who does not perform the shortest service', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const hakan = await createAsOwner(business, '/resources', { name: 'Hakan' });
  await createAsOwner(business, '/services', {
    name: 'Boya',
    durationMin: 60,
    priceKurus: 75000,
    resourceIds: [hakan.id],
  });
  await createTestBooking(business, toInstant(MONDAY, '09:00'));

  expect(await listCards(business.owner)).toMatchObject([
    { nextFreeSlotStart: toInstant(MONDAY, '09:00') },
  ]);
});

test.for([
  [MONDAY, toInstant(TUESDAY, '09:00')],
  ['2027-01-22', toInstant('2027-01-23', '09:00')],
  ['2027-01-24', null],
])(
  'with a holiday until %s the next free slot is %s',
  async ([endDate, expectedStart], { server }) => {
    const business = await createTestBusiness(server);
    await createAsOwner(business, '/closures', { startDate: MONDAY, endDate });

    expect(await listCards(business.owner)).toMatchObject([
      { nextFreeSlotStart: expectedStart },
    ]);
  },
);

test.for([
  ['lng', { lat: 41 }],
  ['lat', { lat: '', lng: 29 }],
  ['lat', { lat: 'NaN', lng: 29 }],
  ['cursor', { cursor: 'abc' }],
  ['search', { search: 'a\0' }],
])('an invalid %s is refused: %j', async ([field, query], { server }) => {
  const user = await createTestUser(server);

  const { body } = await user.api.get('/businesses').query(query).expect(400);

  expect(body.fieldErrors).toHaveProperty(field);
});
