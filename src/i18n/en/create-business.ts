import type { createBusiness as source } from '../tr/create-business';

export const createBusiness: typeof source = {
  title: 'Create business',
  submit: 'Publish business',
  suggestions: 'Add with one tap',
  steps: {
    type: {
      title: 'What do you run?',
      hint: 'We will prepare hours and services to match. You can take bookings in a few minutes.',
    },
    details: {
      title: 'How do customers find you?',
      hint: 'These details appear on your business page.',
    },
    hours: {
      title: 'When are you open?',
      hint: 'You can add holidays and breaks in the panel later.',
    },
    services: {
      title: 'Services and prices',
      hint: 'These are sample prices. Tap a service to set your own duration and price.',
    },
  },
  barber: {
    description: 'Customers choose services and a barber.',
    resources: {
      title: 'Who works the chairs?',
      hint: 'Each barber gets a column in the agenda.',
    },
  },
  pitch: {
    description: 'Teams choose a pitch and a match length.',
    resources: {
      title: 'How many pitches do you have?',
      hint: 'Each pitch gets a column in the agenda.',
    },
  },
  presets: {
    pitch: 'Pitch {{number}}',
    match: '{{minutes}} minutes',
    haircut: 'Haircut',
    beard: 'Beard trim',
    haircutAndBeard: 'Haircut + beard',
    kids: 'Kids’ haircut',
    skinCare: 'Skin care',
  },
  openDayRequired: 'Open at least one day.',
  limitReached: 'This account cannot own more businesses. Close one first.',
  created: {
    title: 'You are live!',
    hint: 'Customers can now find you in Discover and book.',
    next: 'In the panel you can add a photo, invite your team and enter bookings made by phone.',
    openPanel: 'Open the panel',
    openDiscover: 'See it in Discover',
  },
};
