import sharp from 'sharp';
import { MONDAY, THURSDAY, toInstant, WEDNESDAY } from './time.ts';

const PERIOD = { from: MONDAY, to: WEDNESDAY };
const START = toInstant(WEDNESDAY, '10:00');
const SELECTION = { serviceIds: [':serviceId'], resourceId: ':resourceId' };
const SELECTION_QUERY = {
  serviceIds: ':serviceId',
  resourceId: ':resourceId',
  bookingId: ':bookingId',
};
const SERIES = {
  ...SELECTION,
  weekday: 3,
  startTime: '15:00',
  endDate: THURSDAY,
};
const SERVICE = {
  name: 'Fön',
  durationMin: 15,
  priceKurus: 10000,
  resourceIds: [':resourceId'],
};
const RESOURCE = { name: 'Hakan', serviceIds: [':serviceId'] };
const PRICE_RULE = {
  weekdays: [2],
  startTime: '17:00',
  endTime: '19:00',
  priceKurus: 30000,
};
const CANCEL = { onAffected: 'cancel' };
const IMAGE = await sharp({
  create: { width: 1, height: 1, channels: 3, background: 'white' },
})
  .png()
  .toBuffer();

/**
 * For each panel route: who may call it, and a request that succeeds. A string
 * such as ":serviceId" stands for the id of that record, as in the route's path.
 */
export const PANEL_REQUESTS = {
  getAgenda: { access: ['agenda', 'bookings'], query: PERIOD },
  getPanelBooking: { access: ['agenda', 'bookings'] },

  getPanelSlots: {
    access: ['bookings'],
    query: { ...SELECTION_QUERY, date: WEDNESDAY },
  },
  getPanelQuote: {
    access: ['bookings'],
    query: { ...SELECTION_QUERY, start: START, customerId: ':customerId' },
  },
  createPanelBooking: {
    access: ['bookings'],
    body: { ...SELECTION, start: START, customerId: ':customerId' },
  },
  updatePanelBooking: { access: ['bookings'], body: SELECTION },
  listCustomerSuggestions: { access: ['bookings'], query: { search: 'burak' } },
  previewSeries: { access: ['bookings'], body: SERIES },
  createSeries: {
    access: ['bookings'],
    body: { ...SERIES, customerId: ':customerId' },
  },
  listSeries: { access: ['bookings'] },
  getSeries: { access: ['bookings'] },
  endSeries: { access: ['bookings'] },
  exportBookings: { access: ['bookings'], query: PERIOD },

  getCatalog: { access: ['catalog', 'hours', 'bookings'] },
  createResource: { access: ['catalog'], body: RESOURCE },
  updateResource: { access: ['catalog'], body: RESOURCE },
  deleteResource: { access: ['catalog'], query: CANCEL },
  reorderResources: { access: ['catalog'], body: { ids: [':resourceId'] } },
  createService: { access: ['catalog'], body: SERVICE },
  updateService: { access: ['catalog'], body: SERVICE },
  deleteService: { access: ['catalog'], query: CANCEL },
  reorderServices: { access: ['catalog'], body: { ids: [':serviceId'] } },
  createPriceRule: {
    access: ['catalog'],
    body: { ...PRICE_RULE, weekdays: [3], serviceId: ':serviceId' },
  },
  updatePriceRule: { access: ['catalog'], body: PRICE_RULE },
  deletePriceRule: { access: ['catalog'] },

  setBusinessHours: {
    access: ['hours'],
    query: CANCEL,
    body: { weeklyHours: [] },
  },
  setResourceHours: {
    access: ['hours'],
    body: { weeklyHours: null, breaks: [] },
  },
  listClosures: { access: ['hours'] },
  createClosure: {
    access: ['hours'],
    body: {
      startDate: WEDNESDAY,
      endDate: WEDNESDAY,
      resourceId: ':resourceId',
    },
  },
  deleteClosure: { access: ['hours'] },

  listCustomers: { access: ['customers'] },
  getCustomer: { access: ['customers'] },
  updateCustomer: { access: ['customers'], body: { isBlocked: true } },
  listCustomerBookings: { access: ['customers'] },
  exportCustomers: { access: ['customers'] },

  getReport: { access: ['reports'], query: PERIOD },

  getBroadcastStatus: { access: ['notify'] },
  sendBroadcast: {
    access: ['notify'],
    body: { title: 'Duyuru', body: 'Pazar günü açığız.' },
  },

  updateBusiness: { access: 'owner', body: { name: 'Yeni Makas' } },
  closeBusiness: { access: 'owner', query: CANCEL },
  setBusinessPhoto: {
    access: 'owner',
    body: { imageBase64: IMAGE.toString('base64') },
  },
  deleteBusinessPhoto: { access: 'owner' },
  listMembers: { access: 'owner' },
  inviteMember: {
    access: 'owner',
    body: { phone: '5320000000', permissions: ['agenda'] },
  },
  updateMember: { access: 'owner', body: { permissions: ['agenda'] } },
  removeMember: { access: 'owner' },
  transferOwnership: { access: 'owner', body: { memberId: ':memberId' } },

  leaveBusiness: { access: 'member' },
};
