import { toInstant, TUESDAY, WEDNESDAY } from './time.ts';

const PHONE = '5320000000';
const ORIGIN = { lat: 41, lng: 29 };
const SLOT = {
  businessId: ':businessId',
  serviceIds: [':serviceId'],
  start: toInstant(WEDNESDAY, '10:00'),
};
const SELECTION_QUERY = { serviceIds: ':serviceId' };

/** A valid request for each route outside the panel that needs a query or a body. */
export const CUSTOMER_REQUESTS = {
  requestCode: { body: { phone: PHONE } },
  verifyCode: { body: { phone: PHONE, code: '123456' } },
  updateMe: { body: { name: 'Ali' } },
  registerPushToken: { body: { token: 'device-token', platform: 'ios' } },
  listBusinesses: { query: { ...ORIGIN, search: 'usta' } },
  getBusiness: { query: ORIGIN },
  getSlots: { query: { ...SELECTION_QUERY, date: TUESDAY } },
  getAvailability: { query: SELECTION_QUERY },
  createBooking: { body: SLOT },
  rescheduleBooking: { body: { start: SLOT.start } },
  createAlert: { body: SLOT },
  createBusiness: {
    body: {
      ...ORIGIN,
      type: 'barber',
      name: 'Yeni Makas',
      phone: PHONE,
      address: 'Moda Caddesi No: 1',
      district: 'Kadıköy',
      slotStepMin: 30,
      weeklyHours: [{ day: 1, open: '09:00', close: '19:00' }],
      resources: [{ name: 'Emre' }],
      services: [{ name: 'Fön', durationMin: 15, priceKurus: 10000 }],
    },
  },
};
