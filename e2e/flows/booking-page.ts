import { createTestPitch } from '../../server/test/factories.ts';
import { expect } from '../support/fixtures.ts';

/** A 60-minute match costs ₺2.400, and ₺3.000 from 19:00 on Monday and Tuesday. */
export async function createPitchWithEveningPrice(server) {
  const pitch = await createTestPitch(server);
  await pitch.owner.api
    .post(`${pitch.panelPath}/price-rules`)
    .send({
      serviceId: pitch.services[0].id,
      weekdays: [1, 2],
      startTime: '19:00',
      endTime: '02:00',
      priceKurus: 300000,
    })
    .expect(201);
  return pitch;
}

/** The path of a business's slot grid, by default for its first service. */
export function getGridPath(business, service = business.services[0]) {
  return `/book/${business.id}?serviceIds=${service.id}&step=time`;
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getFreeSlot(page, time) {
  return page.getByRole('radio', { name: new RegExp(`^${time}`) });
}

export function getFreeSlots(page) {
  return getFreeSlot(page, '\\d\\d:\\d\\d');
}

export function getTakenSlot(page, time) {
  return page.getByRole('checkbox', { name: `${time}, dolu` });
}

export function selectDate(page, date) {
  return page.getByRole('radio', { name: date }).click();
}

export async function openSummary(page, time) {
  await getFreeSlot(page, time).click();
  await getButton(page, 'Devam').click();
}

/** Waits for My bookings to show a card with `timeRange`. */
export async function expectBookingCard(page, timeRange) {
  await expect(page).toHaveURL(/\/bookings/);
  await expect(page.getByRole('button', { name: timeRange })).toBeVisible();
}
