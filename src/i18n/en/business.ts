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
    'This business is not taking bookings in the app right now. Call to ask.',
  policies: {
    title: 'Good to know',
    cancelUntilStart: 'You can cancel until your booking starts.',
    cancelUntilMinutes:
      'You can cancel until {{minutes}} min before your booking.',
    cancelUntilHours: 'You can cancel until {{hours}} h before your booking.',
    alert:
      'If your time is taken, set an alert and we will tell you when it frees up.',
  },
  favorite: {
    label: 'Favorite: {{name}}',
    added: 'Added to your favorites',
    removed: 'Removed from your favorites',
  },
  shareMessage: 'Book {{name}} ({{district}}) on Sıra Sende: {{link}}',
  notFound: {
    title: 'Business not found',
    hint: 'It may have closed, or the link is wrong.',
    action: 'See other businesses',
  },
};
