import type { agenda as source } from '../tr/agenda';

export const agenda: typeof source = {
  bookingCount_one: '{{count}} booking',
  bookingCount_other: '{{count, number}} bookings',
  bookingCount_zero: 'No bookings',
  pickDate: 'Pick a date',
  addBooking: 'Add booking',
  now: 'Now: {{time}}',
  closedRange: {
    closure: 'Closed',
    break: 'Break',
    off_shift: 'Off duty',
  },
  closedDay: {
    title: 'Closed on this day',
    hint: 'Pick another day or swipe sideways.',
  },
  noResourcesHint: 'Each one added to the catalog gets a column here.',
  source: {
    app: 'Booked in the app',
    manual: 'Added by staff',
  },
  sheet: {
    title: 'Booking',
    firstVisit: 'First visit',
    openCustomer: 'Opens the customer’s history',
    customPrice: 'Custom price',
    blocked: 'Blocked in the app',
    markCompleted: 'Mark completed',
    markNoShow: 'No-show',
    clearMark: 'Clear mark',
    move: 'Move',
    cancel: 'Cancel',
    skipWeek: 'Skip this week',
  },
  statusChanged: {
    confirmed: 'Mark cleared',
    completed: 'Marked as completed',
    noshow: 'Marked as a no-show',
    cancelled: 'Booking cancelled',
  },
  cancelDialog: {
    title: 'Cancel this booking?',
    message:
      '{{name}}\n{{time}}\n\nThe time becomes free. We tell the customer if they use the app.',
    confirm: 'Cancel booking',
  },
  moveDialog: {
    title: 'Move this booking?',
    message: '{{name}}\nFrom: {{previous}}\nTo: {{next}}',
  },
  keepBooking: 'Keep booking',
  calendar: {
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    thisWeek: 'This week',
    allResources: {
      barber: 'Everyone',
      pitch: 'All pitches',
    },
  },
};
