import type { settings as source } from '../tr/settings';

export const settings: typeof source = {
  title: 'Settings',
  businessSection: 'Business',
  bookingSection: 'Booking rules',
  unlistedTitle: 'You are not in Discover',
  unlisted: {
    barber: 'You need at least one open day, one barber and one service.',
    pitch: 'You need at least one open day, one pitch and one service.',
  },
  contact: {
    title: 'Name and phone',
    name: 'Business name',
    phone: 'Business phone',
    phoneHint: 'Customers call you on this number.',
  },
  location: {
    title: 'Address and location',
    address: 'Address',
    district: 'District',
    label: 'Map location',
    placeholder: 'A link, or 40.98, 29.02',
    hint: 'Paste a Google Maps or Apple Maps link, or the coordinates.',
    parsed: 'Latitude {{latitude}} · Longitude {{longitude}}',
    useDevice: 'Use my location',
    preview: 'Check on the map',
    denied:
      'Location access is off. Turn it on in settings, or paste the location.',
    unavailable:
      'Could not get your location. Turn on location services and try again, or paste it.',
    errors: {
      empty: 'Use your location or paste a map link.',
      invalid: 'Enter coordinates such as 40.98, 29.02, latitude first.',
      outOfRange: 'Latitude goes up to 90 and longitude up to 180.',
      shortLink:
        'Short links carry no coordinates. Press and hold your business on the map, then copy the coordinates shown.',
      unreadableLink:
        'No location could be read from this link. Press and hold your business on the map, then copy the coordinates shown.',
    },
  },
  slotStep: {
    title: 'Slot interval',
    hint: 'The start times that customers see are this far apart.',
    option: 'Every {{minutes}} minutes',
  },
  cutoff: {
    title: 'Cancellation cutoff',
    hint: 'Customers can cancel or move a booking in the app until then. After that they call you.',
    untilStart: 'Until the booking starts',
    minutes: 'Until {{minutes}} minutes before',
    oneHour: 'Until 1 hour before',
    hours: 'Until {{hours}} hours before',
  },
  photo: {
    add: 'Add a photo',
    change: 'Change',
    changeLabel: 'Change photo',
    remove: 'Remove',
    removeLabel: 'Remove photo',
    removeTitle: 'Remove the photo?',
    removeMessage: 'Customers will see a drawn cover instead.',
    saved: 'Photo saved',
    removed: 'Photo removed',
    tooLarge: 'This photo is too large. Choose one of up to {{megabytes}} MB.',
  },
  close: {
    action: 'Close the business for good',
    hint: 'To pause for a few days, add a holiday under Hours.',
    title: 'Close this business?',
    message:
      '“{{name}}” leaves Discover, and you and your team lose its panel. This cannot be undone.',
    confirm: 'Close business',
    done: 'Business closed',
  },
};
