import type { notices as source } from '../tr/notices';

export const notices: typeof source = {
  emptyTitle: 'No notifications yet',
  emptyHint: 'Confirmations, reminders and freed slots will appear here.',
  findBusiness: 'Find a barber or pitch',
  markAllRead: 'Mark all as read',
  allMarkedRead: 'All marked as read',
  unread: 'Unread',
  tabWithUnread: 'Notifications, {{unreadCount}} unread',
  viewSlot: 'View slot',
  push: {
    channelName: 'Bookings and announcements',
    promptTitle: 'Know when it’s your turn',
    staffPromptTitle: 'Never miss a booking',
    freedBenefit: 'Hear at once when a slot you want frees up.',
    reminderBenefit: 'Get a reminder 2 hours before a booking.',
    staffBenefit: 'See new bookings and cancellations as they happen.',
    broadcastChoice: 'Also send business announcements',
    enable: 'Turn on notifications',
    postpone: 'Not now',
    hintTitle: 'This phone gets no notifications',
    hintMessage: 'Freed slots and reminders will only appear in your inbox.',
  },
};
