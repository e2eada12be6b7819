import {
  createTestBusiness,
  createTestMember,
  createTestUser,
  postBooking,
} from './factories.ts';
import { createAsOwner } from './panel-factories.ts';
import { FRIDAY, SATURDAY, toInstant, TUESDAY } from './time.ts';

export const ID_PLACEHOLDER = /:(\w+Id)\b/g;

/** A business with one record of each kind, and their ids by placeholder name. */
export async function createPopulatedBusiness(server) {
  const business = await createTestBusiness(server, {
    services: [{ name: 'Saç kesimi', durationMin: 30, priceKurus: 25000 }],
  });
  const serviceId = business.services[0].id;
  const resourceId = business.resources[0].id;
  const customer = await createTestUser(server);
  const { body: booking } = await postBooking(
    customer,
    business,
    toInstant(TUESDAY, '10:00'),
  ).expect(201);
  const series = await createAsOwner(business, '/series', {
    customerName: 'Burak Işık',
    serviceIds: [serviceId],
    resourceId,
    weekday: 5,
    startTime: '10:00',
    endDate: FRIDAY,
  });
  const closure = await createAsOwner(business, '/closures', {
    startDate: SATURDAY,
    endDate: SATURDAY,
  });
  const priceRule = await createAsOwner(business, '/price-rules', {
    serviceId,
    weekdays: [1],
    startTime: '17:00',
    endTime: '19:00',
    priceKurus: 30000,
  });
  const { memberId } = await createTestMember(server, business, ['agenda']);
  const ids = {
    businessId: business.id,
    serviceId,
    resourceId,
    memberId,
    bookingId: booking.id,
    customerId: booking.customerId,
    seriesId: series.id,
    closureId: closure.id,
    priceRuleId: priceRule.id,
  };
  return { ...business, customer, ids };
}

/** Replaces each placeholder such as ":serviceId" with the id of that name. */
export function fillPlaceholders(template, ids) {
  return JSON.parse(
    JSON.stringify(template).replace(ID_PLACEHOLDER, (_, name) => ids[name]),
  );
}
