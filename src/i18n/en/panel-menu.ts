import type { panelMenu as source } from '../tr/panel-menu';

export const panelMenu: typeof source = {
  switcherLabel: 'Switch business: {{businessName}}',
  switcherTitle: 'Your businesses',
  owner: 'Owner',
  member: 'Member',
  catalogHint: {
    barber: 'Barbers, services and prices',
    pitch: 'Pitches, durations and prices',
  },
  hoursHint: 'Weekly hours and holidays',
  seriesHint: 'Regulars who come every week',
  notify: 'Notify customers',
  notifyHint: 'Send an announcement',
  members: 'Members',
  membersHint: 'Invitations and permissions',
  settingsHint: 'Details, photo and cancellation',
  export: 'Export bookings',
  exportHint: 'The dates you choose, as CSV',
  limitedAccess:
    'You see only the screens you have permission for. Ask the owner if you need more.',
  customerSide: 'Switch to customer side',
  leave: 'Leave business',
  leaveTitle: 'Leave this business?',
  leaveMessage:
    'You will lose access to the {{businessName}} panel. Coming back takes a new invitation.',
  leaveConfirm: 'Leave',
  left: 'You left the business',
};
