import { mockApi } from './api-mock';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const AVAILABILITY_ROUTE = 'GET /businesses/business-1/availability';

export function toInstant(date, time) {
  return new Date(`${date}T${time}:00+03:00`).toISOString();
}

function addHalfHour(instant) {
  return new Date(Date.parse(instant) + 30 * 60_000).toISOString();
}

function createService(id, name, priceKurus, resourceIds) {
  const prices = {
    priceKurus,
    minPriceKurus: priceKurus,
    maxPriceKurus: priceKurus,
  };
  return { id, name, durationMin: 30, resourceIds, ...prices };
}

export const BARBERSHOP = {
  id: 'business-1',
  type: 'barber',
  name: 'Usta Makas',
  phone: '+902163450000',
  address: 'Moda Caddesi No: 48',
  district: 'Kadıköy',
  lat: 40.9833,
  lng: 29.0256,
  photoUrl: null,
  resources: [
    { id: 'emre', name: 'Emre', kind: 'staff' },
    { id: 'hakan', name: 'Hakan', kind: 'staff' },
  ],
  services: [
    createService('haircut', 'Haircut', 25000, ['emre', 'hakan']),
    createService('shave', 'Shave', 15000, ['emre']),
    createService('facial', 'Facial', 40000, ['hakan']),
  ],
};

export function createSlot(date, time, status = 'free', totalKurus = 25000) {
  const start = toInstant(date, time);
  return {
    start,
    end: addHalfHour(start),
    status,
    totalKurus,
    servicePricesKurus: [totalKurus],
  };
}

/** A date without slots is closed. */
export function createAvailability(slotsByDate) {
  return {
    cancelCutoffMin: 120,
    items: Object.entries(slotsByDate).map(([date, slots]) => ({
      date,
      slots,
      isClosed: slots.length === 0,
    })),
  };
}

/** By default a haircut with Emre on Tuesday at 14:00. */
export function createBooking(overrides = {}) {
  const start = overrides.start ?? toInstant(TUESDAY, '14:00');
  return {
    id: 'booking-1',
    businessId: BARBERSHOP.id,
    business: BARBERSHOP,
    resourceId: 'emre',
    resourceName: 'Emre',
    serviceIds: ['haircut'],
    services: [BARBERSHOP.services[0]],
    start,
    end: addHalfHour(start),
    businessDate: start.slice(0, 10),
    cancelDeadline: new Date(Date.parse(start) - 120 * 60_000).toISOString(),
    totalKurus: 25000,
    status: 'confirmed',
    seriesId: null,
    ...overrides,
  };
}

export const ALERT = {
  id: 'alert-1',
  businessId: BARBERSHOP.id,
  businessName: BARBERSHOP.name,
  resourceId: null,
  resourceName: null,
  serviceIds: ['haircut'],
  start: toInstant(MONDAY, '15:00'),
  durationMin: 30,
};

export function createAlertList(items = []) {
  return { items, nextCursor: null, maxAlertCount: 5 };
}

/** On Monday 14:00 and 14:30 are free and 15:00 is taken; on Tuesday 10:00 is free. */
export function mockBookingApi(replies = {}) {
  return mockApi({
    'GET /businesses/business-1': BARBERSHOP,
    'GET /alerts': createAlertList(),
    [AVAILABILITY_ROUTE]: createAvailability({
      [MONDAY]: [
        createSlot(MONDAY, '14:00'),
        createSlot(MONDAY, '14:30'),
        createSlot(MONDAY, '15:00', 'taken'),
      ],
      [TUESDAY]: [createSlot(TUESDAY, '10:00')],
    }),
    ...replies,
  });
}

export function filterRequests(requests, route) {
  return requests.filter((request) => request.route === route);
}
