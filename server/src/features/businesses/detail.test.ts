import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
  createWeeklyHours,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { createAsOwner, sendAsOwner } from '../../../test/panel-factories.ts';
import { MONDAY, SATURDAY, toInstant, TUESDAY } from '../../../test/time.ts';

async function getDetail(business, user = business.owner, query = {}) {
  const request = user.api.get(`/businesses/${business.id}`).query(query);
  return (await request.expect(200)).body;
}

test.for([
  [MONDAY, '08:00', { isOpen: false, opensAt: toInstant(MONDAY, '09:00') }],
  [MONDAY, '09:00', { isOpen: true, closesAt: toInstant(MONDAY, '19:00') }],
  [
    SATURDAY,
    '19:00',
    { isOpen: false, opensAt: toInstant('2027-01-18', '09:00') },
  ],
])(
  'the open state on %s at %s follows the weekly hours',
  async ([date, time, expectedState], { server }) => {
    const business = await createTestBusiness(server);
    server.clock.setTime(date, time);

    expect((await getDetail(business)).openState).toMatchObject(expectedState);
  },
);

test('a pitch is open past midnight', async ({ server }) => {
  const pitch = await createTestPitch(server);
  server.clock.setTime(TUESDAY, '01:00');

  expect(await getDetail(pitch)).toMatchObject({
    businessDate: MONDAY,
    openState: { isOpen: true, closesAt: toInstant(TUESDAY, '02:00') },
  });
});

test('a business that is open around the clock has no closing time', async ({
  server,
}) => {
  const pitch = await createTestPitch(server, {
    weeklyHours: createWeeklyHours('00:00', '00:00'),
  });

  expect((await getDetail(pitch)).openState).toEqual({
    isOpen: true,
    closesAt: null,
    opensAt: null,
  });
});

test('a holiday closes its hours past midnight too', async ({ server }) => {
  const pitch = await createTestPitch(server);
  await createAsOwner(pitch, '/closures', {
    startDate: MONDAY,
    endDate: MONDAY,
  });
  server.clock.setTime(TUESDAY, '01:00');

  expect((await getDetail(pitch)).openState).toMatchObject({
    isOpen: false,
    opensAt: toInstant(TUESDAY, '10:00'),
  });
});

test('an inactive resource and the services that only it performs are hidden', async ({
  server,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const [emre, hakan] = business.resources;
  await sendAsOwner(business, 'patch', `/services/${business.services[1].id}`, {
    resourceIds: [hakan.id],
  });
  await sendAsOwner(business, 'patch', `/resources/${hakan.id}`, {
    active: false,
  });

  expect(await getDetail(business)).toMatchObject({
    resources: [{ name: 'Emre' }],
    services: [{ name: 'Saç kesimi', resourceIds: [emre.id] }],
  });
});

test("a service's price range spans its price rules", async ({ server }) => {
  const pitch = await createTestPitch(server);
  await createAsOwner(pitch, '/price-rules', {
    serviceId: pitch.services[0].id,
    weekdays: [5],
    startTime: '19:00',
    endTime: '02:00',
    priceKurus: 300000,
  });

  expect((await getDetail(pitch)).services[0]).toMatchObject({
    minPriceKurus: 240000,
    maxPriceKurus: 300000,
  });
});

test('the distance is measured from the given position', async ({ server }) => {
  const business = await createTestBusiness(server, { lat: 41, lng: 29 });

  const detail = await getDetail(business, business.owner, {
    lat: 41.01,
    lng: 29,
  });

  expect(detail.distanceM).toBe(1112);
});

test('a favorite belongs to the user who added it', async ({ server }) => {
  const business = await createTestBusiness(server);
  const customer = await createTestUser(server);

  await customer.api.put(`/businesses/${business.id}/favorite`).expect(204);

  expect((await getDetail(business, customer)).isFavorite).toBe(true);
  expect((await getDetail(business)).isFavorite).toBe(false);
});

test('one removal undoes a favorite that was added twice', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const path = `/businesses/${business.id}/favorite`;
  await business.owner.api.put(path).expect(204);
  await business.owner.api.put(path).expect(204);

  await business.owner.api.delete(path).expect(204);

  expect((await getDetail(business)).isFavorite).toBe(false);
});

test('an unknown business cannot be a favorite', async ({ server }) => {
  const user = await createTestUser(server);

  const { body } = await user.api.put(
    `/businesses/${crypto.randomUUID()}/favorite`,
  );

  expect(body.code).toBe('not_found');
});

test('the detail has the time of creation', async ({ server }) => {
  const business = await createTestBusiness(server);

  expect((await getDetail(business)).createdAt).toBe(
    toInstant(MONDAY, '08:00'),
  );
});

test.for([
  ['/resources', { name: 'Can' }],
  ['/services', { name: 'Fön', durationMin: 15, priceKurus: 10000 }],
  ['/closures', { startDate: TUESDAY, endDate: TUESDAY }],
  ['/members', { phone: '+905320000000', permissions: ['agenda'] }],
])('an item of %s names its business', async ([path, body], { server }) => {
  const business = await createTestBusiness(server);

  const item = await createAsOwner(business, path, body);

  expect(item.businessId).toBe(business.id);
});
