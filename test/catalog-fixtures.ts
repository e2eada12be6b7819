import { createErrorReply } from './api-mock';

export const PANEL_PATH = '/panel/businesses/business-1';

function createBarber(id, name, serviceIds) {
  return {
    id,
    name,
    serviceIds,
    kind: 'staff',
    active: true,
    weeklyHours: null,
    breaks: [],
  };
}

/** A barbershop open on Monday and Tuesday, with two barbers and two services. */
export const CATALOG = {
  businessType: 'barber',
  slotStepMin: 30,
  utcOffsetMin: 180,
  weeklyHours: [
    { day: 1, open: '09:00', close: '19:00' },
    { day: 2, open: '10:00', close: '18:00' },
  ],
  resources: [
    createBarber('emre', 'Emre', ['haircut', 'shave']),
    createBarber('ismail', 'İsmail', ['haircut']),
  ],
  services: [
    {
      id: 'haircut',
      name: 'Haircut',
      durationMin: 30,
      priceKurus: 25000,
      resourceIds: ['emre', 'ismail'],
      priceRules: [],
    },
    {
      id: 'shave',
      name: 'Shave',
      durationMin: 15,
      priceKurus: 15000,
      resourceIds: ['emre'],
      priceRules: [],
    },
  ],
};

/** Refuses a request without `onAffected`, as the server does when a change hits a booking. */
export function replyWithAffectedBooking({ query }) {
  if (query.onAffected) return {};
  return createErrorReply(409, 'bookings_affected', {
    affectedBookings: [
      {
        id: 'booking-1',
        start: '2027-01-12T11:30:00.000Z',
        end: '2027-01-12T12:00:00.000Z',
        customerName: 'Burak Işık',
        resourceName: 'Emre',
      },
    ],
  });
}
