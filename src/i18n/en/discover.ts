import type { discover as source } from '../tr/discover';

export const discover: typeof source = {
  searchPlaceholder: 'Search by name or district',
  allTypes: 'All',
  nearMe: 'Near me',
  favorites: 'Your favorites',
  otherBusinesses: 'Other businesses',
  priceFrom: '{{price}}+',
  priceFromLabel: 'From {{price}}',
  nextFreeSlotLabel: 'Next free slot: {{time}}',
  noFreeSlot: 'No free slots',
  empty: {
    title: 'No businesses yet',
    hint: 'Do you run a barbershop or a pitch? Be the first to add one.',
    action: 'Add your business',
  },
  emptyType: {
    barber: 'No barbers yet',
    pitch: 'No pitches yet',
    hint: 'New businesses appear here as they join.',
    action: 'Show all',
  },
  location: {
    locating: 'Finding your location…',
    deniedTitle: 'Location access is off',
    deniedHint:
      'Businesses are sorted by name. Allow location access to see the nearest first.',
    unavailableTitle: 'Could not find your location',
    unavailableHint:
      'Businesses are sorted by name. Check that location is turned on for your phone.',
  },
};
