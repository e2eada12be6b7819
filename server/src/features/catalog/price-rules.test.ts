import { expect } from 'vitest';
import { createTestPitch } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  getAsOwner,
  getDaySlots,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { SATURDAY } from '../../../test/time.ts';

const SATURDAY_NIGHT = {
  weekdays: [6],
  startTime: '19:00',
  endTime: '02:00',
  priceKurus: 300000,
};

function postRule(pitch, overrides = {}) {
  return sendAsOwner(pitch, 'post', '/price-rules', {
    ...SATURDAY_NIGHT,
    serviceId: pitch.services[0].id,
    ...overrides,
  });
}

async function getLastSaturdayPrice(pitch) {
  return (await getDaySlots(pitch, SATURDAY)).slots.at(-1).totalKurus;
}

test('a rule prices its slots past midnight', async ({ server }) => {
  const pitch = await createTestPitch(server);

  await postRule(pitch).expect(201);

  expect(await getLastSaturdayPrice(pitch)).toBe(300000);
});

test.for([
  [[6], '18:00', '19:30', 409],
  [[0], '01:00', '03:00', 409],
  [[6], '10:00', '19:00', 201],
  [[0], '02:00', '12:00', 201],
])(
  'beside Saturday 19:00–02:00, a rule on %j %s–%s gets %i',
  async ([weekdays, startTime, endTime, expectedStatus], { server }) => {
    const pitch = await createTestPitch(server);
    await postRule(pitch).expect(201);

    const { status } = await postRule(pitch, { weekdays, startTime, endTime });

    expect(status).toBe(expectedStatus);
  },
);

test('two services may have rules for the same period', async ({ server }) => {
  const pitch = await createTestPitch(server);
  await postRule(pitch).expect(201);

  const { status } = await postRule(pitch, { serviceId: pitch.services[1].id });

  expect(status).toBe(201);
});

test('of simultaneous overlapping rules, one is saved', async ({ server }) => {
  const pitch = await createTestPitch(server);

  await Promise.all(Array.from({ length: 5 }, () => postRule(pitch)));

  expect(
    (await getAsOwner(pitch, '/catalog')).services[0].priceRules,
  ).toHaveLength(1);
});

test('an edited rule does not overlap itself', async ({ server }) => {
  const pitch = await createTestPitch(server);
  const { body: rule } = await postRule(pitch);

  await sendAsOwner(pitch, 'put', `/price-rules/${rule.id}`, {
    ...SATURDAY_NIGHT,
    priceKurus: 320000,
  }).expect(200);

  expect(await getLastSaturdayPrice(pitch)).toBe(320000);
});

test('a rule cannot be edited to overlap another', async ({ server }) => {
  const pitch = await createTestPitch(server);
  await postRule(pitch);
  const { body: fridayRule } = await postRule(pitch, { weekdays: [5] });

  const { body } = await sendAsOwner(
    pitch,
    'put',
    `/price-rules/${fridayRule.id}`,
    SATURDAY_NIGHT,
  );

  expect(body.code).toBe('price_rule_overlap');
});

test('deleting a rule restores the base price', async ({ server }) => {
  const pitch = await createTestPitch(server);
  const { body: rule } = await postRule(pitch);

  await sendAsOwner(pitch, 'delete', `/price-rules/${rule.id}`).expect(204);

  expect(await getLastSaturdayPrice(pitch)).toBe(240000);
});
