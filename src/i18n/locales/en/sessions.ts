export const sessions = {
  upcoming: 'Upcoming',
  past: 'Past',
  create: 'New session',
  countNow: 'Count now',
  presentOfTotal: '{{presentCount}} of {{totalCount}} present',
  emptyTitle: 'No sessions yet',
  emptyAdminMessage: 'Schedule one, or count who is here right now.',
  emptyAttendeeMessage: 'Sessions appear here when an admin schedules them.',
} as const;

/** By SessionPhase. */
export const phase = {
  scheduled: 'Scheduled',
  capturing: 'Capturing',
  overdue: 'Waiting for results',
  closed: 'Closed',
} as const;

export const session = {
  menu: 'Session options',
  title: 'Title',
  titlePlaceholder: 'A lecture, meeting or stop',
  date: 'Date',
  time: 'Time',
  note: 'Note (optional)',
  edit: 'Edit session',
  export: 'Export session',
  delete: 'Delete session',
  deleteTitle: 'Delete {{title}}?',
  deleteMessage:
    'Its attendance records are removed for everyone. This cannot be undone.',
  missingTitle: 'This session is not here',
  missingMessage: 'It was deleted, or it has not synced to this phone yet.',
  start: 'Start attendance',
  unmarked: 'Not marked',
  manual: 'Manual',
  mark: { present: 'Mark {{name}} present', absent: 'Mark {{name}} absent' },
  presentCount: '{{count}} present',
  absentCount: '{{count}} absent',
  attendees: 'Attendees',
  noAbsenteesTitle: 'Nobody is marked absent',
  noAbsenteesMessage: 'Turn the filter off to see everyone.',
  overdueTitle: 'The results are on another phone',
  overdueMessage:
    'They arrive when the phone that took attendance, or one that was there, is online.',
  closeOverdue: 'Close session',
  closeOverdueTitle: 'Close without the results?',
  closeOverdueMessage:
    'Everyone who has not been counted becomes absent. Check-ins that sync later still count.',
} as const;

/** By OwnSessionState. */
export const ownSession = {
  scheduled: {
    title: 'Not taken yet',
    message: 'Have the app open, with Bluetooth on, when attendance is taken.',
  },
  capturing: {
    title: 'Attendance is being taken',
    message: 'Keep the app open, with Bluetooth on.',
  },
  waiting: {
    title: phase.overdue,
    message: 'You will get a notice as soon as your result reaches this phone.',
  },
  present: { title: 'Present', message: 'Your attendance is recorded.' },
  absent: {
    title: 'Absent',
    message: 'If you were there, ask an admin to change it.',
  },
  noRecord: {
    title: 'No record for you',
    message: 'You were not an attendee when this session closed.',
  },
} as const;
