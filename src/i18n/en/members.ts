import type { members as source } from '../tr/members';

export const members: typeof source = {
  invite: 'Invite a member',
  sendInvitation: 'Invite',
  inviteHint:
    'They find your business in their profile after signing in with this number.',
  invited: 'Member invited',
  pendingTitle: 'Pending invitations',
  pendingHint:
    'This number has not signed in yet. They join the team at their first sign-in.',
  shareInvitation: 'Share invitation',
  invitationText:
    '{{businessName}} invited you to its team. Sign in to the Sıra Sende app with this number: {{phone}}',
  emptyTitle: 'Add your team',
  emptyHint: 'Invite your staff and choose which screens each of them sees.',
  name: 'Name (optional)',
  permissionsTitle: 'Permissions',
  allPermissions: 'All permissions',
  permissionRequired: 'Choose at least one permission.',
  permissions: {
    agenda: 'Agenda',
    bookings: 'Bookings',
    catalog: 'Catalog',
    hours: 'Hours',
    customers: 'Customers',
    reports: 'Reports',
    notify: 'Announcements',
  },
  permissionHints: {
    agenda: 'Sees the agenda and calendar, without changing them.',
    bookings:
      'Sees the agenda; adds, moves and cancels bookings, weekly ones too.',
    catalog: 'Edits services, prices, and barbers or pitches.',
    hours: 'Edits weekly hours, breaks and holidays.',
    customers: 'Sees and exports the list, writes notes and blocks.',
    reports: 'Sees revenue and occupancy.',
    notify: 'Sends announcements to all customers.',
  },
  remove: 'Remove from team',
  removeTitle: 'Remove this member?',
  removeMessage:
    '{{name}} will lose access to the panel. The bookings they added stay.',
  removeConfirm: 'Remove',
  removed: 'Member removed',
  withdraw: 'Withdraw invitation',
  withdrawTitle: 'Withdraw this invitation?',
  withdrawMessage: '{{name}} will not join the team on signing in.',
  withdrawConfirm: 'Withdraw',
  withdrawn: 'Invitation withdrawn',
  transfer: 'Transfer ownership',
  transferTitle: 'Transfer the business?',
  transferMessage:
    'New owner: {{name}}. You stay on the team but can no longer manage members or settings. Only the new owner can undo this.',
  transferConfirm: 'Transfer',
  transferred: 'Ownership transferred',
};
