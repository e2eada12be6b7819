import type { profile as source } from '../tr/profile';

export const profile: typeof source = {
  editName: 'Edit your name',
  businesses: 'Your businesses',
  createBusiness: 'Create business',
  createBusinessHint: 'Take bookings for your barbershop or pitch',
  preferences: 'Preferences',
  language: 'Language',
  notifications: 'Push notifications',
  notificationsHint: 'Confirmations, reminders and freed slots',
  broadcasts: 'Business announcements',
  broadcastsHint: 'From places you have booked',
  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your bookings are kept. This phone gets no notifications until you sign in again.',
  version: 'Sıra Sende · Version {{version}}',
  deletion: {
    title: 'Delete account',
    bookings: 'Your upcoming bookings and alerts are cancelled.',
    personalData: 'Your name, number and notifications are erased.',
    totals: 'Past bookings stay in business reports, without your name.',
    acknowledge: 'I understand that this cannot be undone',
    confirm: 'Delete my account',
    done: 'Your account was deleted',
    ownerTitle: 'Transfer or close your business first',
    ownerMessage: 'You cannot delete your account while you own a business.',
    transfer: 'Transfer',
    close: 'Close business',
  },
  privacy: {
    title: 'Privacy notice',
    intro:
      'We use your data only for the purposes below. We do not sell it or track you for advertising. This notice is given under Turkey’s Personal Data Protection Law No. 6698 (KVKK).',
    controller: 'Data controller',
    sections: {
      collected: {
        title: 'What we store',
        items: [
          'The phone number and name you enter in the app, and your language and notification choices.',
          'Your bookings, slot alerts, favorites, notifications and business memberships.',
          'What a business enters about you: name, number, a note, no-shows and a booking block.',
          'Your phone’s push token, if you turn on notifications.',
          'If you create a business: its name, phone, address, location and photo. All users can see these.',
        ],
      },
      purposes: {
        title: 'Why we use it',
        items: [
          'To sign you in, make your bookings and keep you informed. Legal basis: performing our contract with you.',
          'To prevent abuse, we count sign-in attempts by number and IP address. Legal basis: legitimate interest.',
          'Business announcements are pushed only with your consent. You can withdraw it in Profile.',
          'When you sort by distance, your location is sent to the server but not stored there.',
        ],
      },
      recipients: {
        title: 'Who sees it',
        items: [
          'A business you book with sees your name, number and bookings there. Other customers do not.',
          'The SMS provider receives your number to deliver the sign-in code.',
          'Notifications travel through Apple or Google. Mapbox sees your IP address when a map loads. Their servers may be outside Turkey.',
        ],
      },
      retention: {
        title: 'How long we keep it',
        items: [
          'For as long as you have an account. You can delete it in Profile.',
          'Deletion removes your name, your number and notes about you. Past bookings stay in business reports, without your name.',
          'Lists kept on your phone for offline use are erased when you sign out.',
        ],
      },
      rights: {
        title: 'Your rights',
        items: [
          'You can ask how your data is used and who receives it, and have it corrected or erased.',
          'You can object to an adverse result of automated processing, and claim compensation for damage.',
          'To use these rights under Article 11 of the law, apply to the data controller. If that fails, you can complain to the Personal Data Protection Board.',
        ],
      },
    },
  },
};
