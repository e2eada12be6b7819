import type { notify as source } from '../tr/notify';

export const notify: typeof source = {
  titleLabel: 'Title',
  bodyLabel: 'Message',
  titleExample: {
    barber: 'Open over the holiday',
    pitch: 'A pitch is free tonight',
  },
  bodyExample: {
    barber: 'We are open late the day before the holiday. Book your chair now.',
    pitch: 'Get your team together and book your hour in the app.',
  },
  preview: 'Preview',
  now: 'now',
  recipientCount_one: 'Goes to {{count}} customer',
  recipientCount_other: 'Goes to {{count}} customers',
  recipientHint:
    'Those who have booked with you and allow announcements. You can send one a day.',
  noRecipientsTitle: 'No recipients yet',
  noRecipientsHint:
    'Announcements go to customers who have booked with you and allow announcements in the app.',
  send: 'Send announcement',
  confirmTitle: 'Send this announcement?',
  confirmMessage_one:
    'It goes to {{count}} customer at once and cannot be recalled. You cannot send another today.',
  confirmMessage_other:
    'It goes to {{count}} customers at once and cannot be recalled. You cannot send another today.',
  confirm: 'Send',
  sentCount_one: 'Sent to {{count}} customer',
  sentCount_other: 'Sent to {{count}} customers',
  limitTitle: 'Today’s announcement is out',
  nextAllowed: 'Next one possible: {{date}} {{time}}',
  lastBroadcast: 'Last announcement',
};
