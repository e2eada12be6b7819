import { Dimensions } from 'react-native';

const MONDAY = '2027-01-11';
const DAY_MS = 86_400_000;

export const AGENDA_ROUTE = 'GET /panel/businesses/business-1/agenda';

/** Jest's default window is 750 points wide, with text at 200%. */
export function setPhoneDimensions() {
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
}

/** The ISO instant of an Istanbul time. */
export function toInstant(time, date = MONDAY) {
  return new Date(`${date}T${time}:00+03:00`).toISOString();
}

export function createAgendaResource(name, overrides = {}) {
  return {
    id: name,
    name,
    kind: 'staff',
    isActive: true,
    closedRanges: [],
    ...overrides,
  };
}

/** By default Burak's confirmed haircut with Emre on Monday at 10:00. */
export function createAgendaBooking(overrides = {}) {
  return {
    id: 'booking-1',
    businessId: 'business-1',
    resourceId: 'Emre',
    resourceName: 'Emre',
    customerId: 'customer-1',
    customerName: 'Burak Işık',
    customerPhone: '+905320001122',
    serviceIds: ['service-1'],
    services: [
      { id: 'service-1', name: 'Haircut', durationMin: 30, priceKurus: 25000 },
    ],
    start: toInstant('10:00'),
    end: toInstant('10:30'),
    businessDate: MONDAY,
    totalKurus: 25000,
    status: 'confirmed',
    source: 'app',
    seriesId: null,
    isCustomerBlocked: false,
    ...overrides,
  };
}

/** By default an empty day from 09:00 to 19:00 with Emre and Hakan. */
export function createAgendaDay(date = MONDAY, overrides = {}) {
  return {
    date,
    opening: { start: toInstant('09:00', date), end: toInstant('19:00', date) },
    isClosed: false,
    resources: [createAgendaResource('Emre'), createAgendaResource('Hakan')],
    bookings: [],
    ...overrides,
  };
}

/** A reply for `AGENDA_ROUTE` with every requested day, changed by `overridesByDate`. */
export function createAgendaReply(overridesByDate = {}) {
  return ({ query }) => {
    const days = [];
    for (
      let ms = Date.parse(query.from);
      ms <= Date.parse(query.to);
      ms += DAY_MS
    ) {
      const date = new Date(ms).toISOString().slice(0, 10);
      days.push(createAgendaDay(date, overridesByDate[date]));
    }
    return { days, slotStepMin: 30 };
  };
}
