export const common = {
  appName: 'Rollwave',
  back: 'Back',
  cancel: 'Cancel',
  continue: 'Continue',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  ok: 'OK',
  save: 'Save',
  tryAgain: 'Try again',
  failed: 'That did not work',
} as const;

export const search = {
  label: 'Search by name',
  shortLabel: 'Search',
  clear: 'Clear search',
  emptyTitle: 'Nobody by that name',
  emptyMessage: 'Check the spelling, or clear the search.',
} as const;

export const discard = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  confirm: 'Discard',
  cancel: 'Keep editing',
} as const;

export const status = { present: 'Present', absent: 'Absent' } as const;

export const role = { admin: 'Admin', attendee: 'Attendee' } as const;

export const sync = {
  offline: 'Offline',
  unsynced: 'Not yet synced',
  pending_one: '{{count}} change to send',
  pending_other: '{{count}} changes to send',
  notLoadedTitle: 'Not on this phone yet',
  notLoadedMessage:
    'Connect to the internet once. After that it works offline.',
  // The context is the type of the change.
  refusedChange: 'A change was not saved',
  refusedChange_updateGroup: 'The group’s details were not saved',
  refusedChange_addMember: 'The member was not added',
  refusedChange_createSession: 'The session was not created',
  refusedChange_updateSession: 'The session’s details were not saved',
  refusedChange_deleteSession: 'The session was not deleted',
  refusedChange_abandonRound: 'The session was not closed',
  refusedChange_setStatus: 'A status was not saved',
  refusedChange_updateProfile: 'Your name was not saved',
  refusedReason_one: '{{reason}}.',
  refusedReason_other: '{{reason}}. This affected {{count}} changes.',
  refusedResultTitle: 'Results could not be synced',
  refusedResultMessage:
    '{{groupName}}: {{sessionTitle}}. {{reason}}. The results stay on this phone until you discard them.',
  exportResult: 'Export results',
  discardResult: 'Discard',
  discardResultTitle: 'Discard these results?',
  discardResultMessage:
    'This phone has the only copy. Export it first if you need it.',
} as const;

export const startup = {
  crashTitle: 'Something went wrong',
  crashMessage:
    'Your attendance is safe on this phone. If this keeps happening, update the app.',
  unconfiguredTitle: 'This build has no Firebase settings',
  unconfiguredMessage:
    'Rollwave cannot sign anyone in without them. Put your Firebase project’s settings in .env and build the app again.',
} as const;
