export const groups = {
  title: 'Groups',
  create: 'Create group',
  join: 'Join with code',
  emptyTitle: 'No groups yet',
  emptyMessage:
    'Create a group to take attendance, or join one with the code from its admin.',
  nextSession: 'Next: {{title}}',
  noNextSession: 'No session scheduled',
  result: '{{groupName}}: {{sessionTitle}}, {{time}}',
  dismissResults: 'Dismiss all {{count}} results',
} as const;

export const group = {
  sessionsTab: 'Sessions',
  membersTab: 'Members',
  statsTab: 'Stats',
  menu: 'Group options',
  name: 'Group name',
  namePlaceholder: 'A class, team or trip',
  description: 'Description (optional)',
  edit: 'Edit group',
  leave: 'Leave group',
  leaveTitle: 'Leave {{name}}?',
  leaveMessage:
    'Your past records stay. You will need the join code to come back.',
  lastAdminMessage:
    'You are this group’s only admin, and a group always needs one.',
  delete: 'Delete group',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage:
    'Its sessions and records are removed for everyone. This cannot be undone.',
  missingTitle: 'This group is gone',
  missingMessage: 'It was deleted, or you are no longer a member.',
} as const;

export const joinCode = {
  joinGroup: 'Join group',
  label: 'Join code',
  placeholder: '6 letters and digits',
  joinHint: 'Ask the group’s admin for its code.',
  spelled: 'Join code {{characters}}',
  copy: 'Copy code',
  copied: 'Code copied',
  regenerate: 'Regenerate code',
  regenerateTitle: 'Regenerate the code?',
  regenerateMessage:
    'The current code stops working. Everyone who has joined stays.',
} as const;

export const members = {
  you: 'You',
  creator: 'Creator',
  noPhone: 'No phone',
  former: 'Former member',
  add: 'Add member',
  added: 'Member added',
  count_one: '{{count}} member',
  count_other: '{{count}} members',
  addHint: 'For someone with no phone. You mark their attendance by hand.',
  name: 'Name',
  menu: 'Options for {{name}}',
  promote: 'Promote to admin',
  promoteTitle: 'Promote {{name}}?',
  promoteMessage:
    'Admins take and edit attendance and manage the group. They are not counted themselves.',
  demote: 'Demote to attendee',
  demoteTitle: 'Demote {{name}}?',
  demoteMessage: 'Attendees are counted, and see only their own record.',
  remove: 'Remove from group',
  removeTitle: 'Remove {{name}}?',
  removeMessage: 'Their past records stay, marked as a former member.',
} as const;

export const stats = {
  myStats: 'My stats',
  overall: 'Overall attendance',
  own: 'Your attendance',
  rate: '{{rate}}%',
  noRate: '–',
  closedSessions_one: '{{count}} closed session',
  closedSessions_other: '{{count}} closed sessions',
  attended_one: '{{presentCount}} of {{count}} session',
  attended_other: '{{presentCount}} of {{count}} sessions',
  noSessions: 'No closed session yet',
  sessionRate: 'Session rate: {{rate}}',
  bySession: 'By session',
  latestSessions: 'Latest {{count}} sessions',
  byAttendee: 'By attendee',
  allSessions: 'See all {{count}} sessions',
  noAttendeesTitle: 'No attendees yet',
  noAttendeesMessage: 'Share the join code from the Members tab.',
  emptyTitle: 'No results yet',
  emptyMessage:
    'Results appear here once attendance has been taken in a group that you attend.',
  exportAll: 'Export all',
} as const;
