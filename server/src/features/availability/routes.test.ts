import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestPitch,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  FRIDAY,
  MONDAY,
  SATURDAY,
  toInstant,
  toLocalTime,
} from '../../../test/time.ts';

function getSlots(business, date) {
  return business.owner.api
    .get(`/businesses/${business.id}/slots`)
    .query({ date, serviceIds: business.services[0].id });
}

test('a 09:00–19:00 day offers 30-minute slots from 09:00 to 18:30', async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  const { body } = await getSlots(business, MONDAY);

  expect(body.slots).toHaveLength(20);
  expect(toLocalTime(body.slots[0].start)).toBe('09:00');
  expect(toLocalTime(body.slots.at(-1).start)).toBe('18:30');
});

test('an opening past midnight keeps its last starts on the opening day', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);

  const { body } = await getSlots(pitch, FRIDAY);

  expect(body.slots).toHaveLength(31);
  expect(body.slots.at(-1).start).toBe(toInstant(SATURDAY, '01:00'));
});

test('an impossible date is refused with the field name', async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  const response = await getSlots(business, '2027-02-30');

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.fieldErrors)).toEqual(['date']);
});
