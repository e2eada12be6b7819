import type { myBookings as source } from '../tr/my-bookings';

export const myBookings: typeof source = {
  upcoming: {
    tab: 'Upcoming',
    emptyTitle: 'No upcoming bookings',
    emptyHint: 'Pick a barber or a pitch and book in a few taps.',
  },
  past: {
    tab: 'Past',
    emptyTitle: 'No past bookings',
    emptyHint: 'Finished and cancelled bookings appear here.',
  },
  missed: 'Missed',
  discover: 'Discover businesses',
  started: 'Started',
  inMinutes: 'In {{minutes}} min',
  inHours: 'In {{hours}} h',
  inHoursAndMinutes: 'In {{hours}} h {{minutes}} min',
  callToCancel: 'Call the business to cancel',
  openDetails: 'Opens the booking’s details',
  detailsTitle: 'Your booking',
  reschedule: 'Reschedule',
  bookAgain: 'Book again',
  viewBusiness: 'View business',
  addToCalendar: 'Add to calendar',
  calendarFailed:
    'Could not open your calendar. Check its permission in Settings.',
  cancel: 'Cancel',
  cancelTitle: 'Cancel this booking?',
  cancelMessage: '{{business}}\n{{time}}\n\nThe slot opens to others at once.',
  cancelSeriesMessage:
    '{{business}}\n{{time}}\n\nOnly this week is cancelled. Your weekly booking continues.',
  cancelConfirm: 'Cancel booking',
  keep: 'Keep booking',
  cancelledToast: 'Your booking was cancelled',
};
