import type { series as source } from '../tr/series';

export const series: typeof source = {
  title: 'Weekly bookings',
  new: 'New weekly booking',
  search: 'Search customers',
  emptyTitle: 'No weekly bookings yet',
  emptyHint:
    'Reserve a regular’s time once, and the agenda keeps it every week.',
  pattern: 'Every {{weekday}} {{time}}',
  next: 'Next: {{date}}',
  weeklyPrice: '{{price}} a week',
  catalogPrice: 'List price',
  openEnded: 'Open-ended',
  endsOn: 'Ends {{date}}',
  form: {
    weekday: 'Day',
    time: 'Time',
    startDate: 'Starts',
    endDate: 'Ends',
    hasEndDate: 'Until a set date',
    price: 'Agreed weekly price (₺)',
    priceHint: 'Leave it empty to charge each week’s list price.',
    created: 'Weekly booking created',
  },
  preview: {
    title: 'Weeks',
    freeWeeks: '{{freeCount}}/{{weekCount}} weeks free',
    firstBooking: 'First booking: {{date}}',
    extended: 'Later weeks are added as they come near.',
    noWeeks: 'No week falls between these dates. Change the dates.',
    noneFree: 'No week is free. Choose another day or time.',
    conflictsTitle: 'Skip the weeks that are not free?',
    conflictsConfirm: 'Skip and save',
  },
  conflicts: {
    slot_taken: 'Taken',
    outside_hours: 'Outside hours',
    in_closure: 'Closed',
  },
  weeks: 'Coming weeks',
  noUpcomingWeeks: 'There are no coming weeks.',
  skip: {
    action: 'Skip',
    label: 'Skip {{date}}',
    title: 'Skip this week?',
    message:
      'The booking on {{date}} is cancelled and its time opens to others. The other weeks stay.',
    confirm: 'Skip week',
    badge: 'Skipped',
    done: 'Week skipped',
  },
  end: {
    action: 'End weekly booking',
    title: 'End this weekly booking?',
    message: 'All coming weeks are cancelled. Past bookings stay.',
    done: 'Weekly booking ended',
  },
};
