import type { business as source } from '../tr/business';

export const business: typeof source = {
  book: 'Book now',
  bookService: 'Select: {{name}}',
  open: 'Open',
  closesAt: 'Closes: {{time}}',
  opensAt: 'Opens: {{time}}',
  openAllDay: '24 hours',
  hours: 'Opening hours',
  showHours: 'Shows the opening hours',
  services: { barber: 'Services', pitch: 'Match lengths' },
  resources: { barber: 'Barbers', pitch: 'Pitches' },
  notBookable:
    'This business isn’t taking bookings in the app right now. Call to ask.',
  policies: {
    title: 'Good to know',
    payment: 'You pay at the venue.',
    cancelUntilStart: 'You can cancel until your booking starts.',
    cancelUntilMinutes:
      'You can cancel until {{minutes}} min before your booking.',
    cancelUntilHours: 'You can cancel until {{hours}} hr before your booking.',
    alert:
      'If your time is taken, set an alert and we’ll tell you when it frees up.',
  },
  favorite: {
    label: 'Favorite: {{name}}',
    added: 'Added to your favorites',
    removed: 'Removed from your favorites',
  },
  shareMessage: 'Book {{name}} ({{district}}) on Sıra Sende: {{link}}',
  shareFailed: 'Couldn’t open sharing.',
  notFound: {
    title: 'Business not found',
    hint: 'It may have closed, or the link is wrong.',
    action: 'See other businesses',
  },
};
