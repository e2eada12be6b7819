import type { manualBooking as source } from '../tr/manual-booking';

export const manualBooking: typeof source = {
  title: 'New booking',
  created: 'Booking added',
  customer: {
    name: 'Customer name',
    namePlaceholder: 'Search or type',
    phone: 'Phone',
    optional: 'Optional',
    phoneInName: 'Enter the number in the phone field.',
    suggestions: 'Known customers',
    change: 'Change customer',
  },
  barber: {
    services: 'Services',
    resource: 'Barber',
    anyResource: 'First free barber',
    chooseResource: 'Choose a barber for this time.',
    emptyCatalog: 'A booking needs at least one barber and one service.',
  },
  pitch: {
    services: 'Duration',
    resource: 'Pitch',
    anyResource: 'First free pitch',
    chooseResource: 'Choose a pitch for this time.',
    emptyCatalog: 'A booking needs at least one pitch and one duration.',
  },
  emptyCatalogTitle: 'The catalog is not ready',
  openCatalog: 'Open catalog',
  noService: 'Choose at least one service.',
  noResource: 'Nobody performs all of these services. Remove one.',
  time: {
    otherDate: 'Other date',
    otherTime: 'Other time',
    now: 'Now',
    choose: 'Choose a time',
    closed: 'Closed on this day. You can still book with “Other time”.',
    noneFree: 'No free time is left on this day. Choose another day.',
    taken: 'This time is taken. Choose another.',
    past: 'This time has already passed.',
  },
  warnings: {
    title: 'Save anyway?',
    confirm: 'Save anyway',
    outside_hours: 'The booking falls outside working hours or in a break.',
    in_closure: 'The booking falls in a holiday or a closed block.',
    over_customer_limit:
      'This customer already has 3 or more upcoming bookings.',
  },
  priceChange: {
    title: 'The price changes',
    message: 'The total was {{previous}} and becomes {{next}}.',
    confirm: 'Save at the new price',
  },
  move: {
    title: 'Move booking',
    submit: 'Move',
    done: 'Booking moved',
  },
  edit: {
    title: 'Edit services and price',
    price: 'Final price (₺)',
    priceHint: 'Services add up to {{price}}',
    taken: 'This duration overlaps the next booking.',
    done: 'Booking updated',
  },
};
