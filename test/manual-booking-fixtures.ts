export const PANEL_PATH = '/panel/businesses/business-1';

// Monday 2027-01-11 in Istanbul.
export const START_AT_10 = '2027-01-11T07:00:00.000Z';
export const START_AT_11 = '2027-01-11T08:00:00.000Z';

export const HAIRCUT = {
  id: 'haircut',
  name: 'Haircut',
  durationMin: 30,
  priceKurus: 25000,
  resourceIds: ['emre', 'hakan'],
};
export const SHAVE = {
  id: 'shave',
  name: 'Shave',
  durationMin: 30,
  priceKurus: 15000,
  resourceIds: ['hakan'],
};

export const CATALOG = {
  businessType: 'barber',
  services: [HAIRCUT, SHAVE],
  resources: [
    { id: 'emre', name: 'Emre', active: true, serviceIds: ['haircut'] },
    {
      id: 'hakan',
      name: 'Hakan',
      active: true,
      serviceIds: ['haircut', 'shave'],
    },
    { id: 'yusuf', name: 'Yusuf', active: false, serviceIds: ['haircut'] },
  ],
};

export const BOOKING = {
  id: 'booking-1',
  resourceId: 'hakan',
  resourceName: 'Hakan',
  customerName: 'Burak Işık',
  customerPhone: null,
  serviceIds: ['haircut'],
  services: [HAIRCUT],
  start: START_AT_10,
  end: '2027-01-11T07:30:00.000Z',
  businessDate: '2027-01-11',
  totalKurus: 25000,
  status: 'confirmed',
};

export function createSlot(start, overrides = {}) {
  return {
    start,
    status: 'free',
    totalKurus: 25000,
    resourceId: 'emre',
    isPast: false,
    ...overrides,
  };
}

export function createQuote(overrides = {}) {
  return {
    end: BOOKING.end,
    services: [HAIRCUT],
    totalKurus: 25000,
    isTaken: false,
    warnings: [],
    ...overrides,
  };
}

/** The catalog, slots and quote that the booking forms read. */
export const FORM_REPLIES = {
  [`GET ${PANEL_PATH}/catalog`]: CATALOG,
  [`GET ${PANEL_PATH}/slots`]: ({ query }) => ({
    date: query.date,
    isClosed: false,
    slots: [createSlot(START_AT_10), createSlot(START_AT_11)],
  }),
  [`GET ${PANEL_PATH}/quote`]: createQuote(),
};

export function listBodies(requests, route) {
  return requests
    .filter((request) => request.route === route)
    .map(({ body }) => body);
}
