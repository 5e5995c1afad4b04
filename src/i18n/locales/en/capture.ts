import { ownSession } from './sessions';

export const capture = {
  title: 'Attendance',
  runningTitle: 'Attendance is running',
  join: 'Join live count',
  join_lead: 'Open live count',
  joinMessage:
    'Only one session can capture at a time. You can follow the count, or end it.',
  ofTotal: 'of {{attendeeCount}}',
  countSummary: '{{checkInCount}} of {{attendeeCount}} counted',
  seconds: '{{count}} s',
  secondsLeft_one: '{{count}} second left',
  secondsLeft_other: '{{count}} seconds left',
  keepOpen: 'Keep the app open',
  manualCountShort: '+{{count}}',
  manualCount: '+{{count}} marked by hand',
  found: 'Found',
  flagged: 'Names to check',
  foundEmpty: 'Names appear here as phones are found',
  newPhone: 'new phone',
  markedAbsent: 'marked absent',
  missing: 'Still missing',
  missingHint: 'Tap a name to mark them present',
  cannotMarkHint: 'Mark by hand on the phone that started it',
  markedPresent: 'Marked present',
  markedAnnouncement: '{{name}} marked present',
  undo: 'Undo',
  undoFor: 'Undo marking {{name}} present',
  everyoneHere: 'Everyone is here',
  everyoneHereHint: 'No need to wait for the countdown',
  end: 'End now',
  ending: 'Asking the admin’s phone that started it to stop',
} as const;

/** By RadioProblem. */
export const radioWarning = {
  off: {
    title: 'Bluetooth is off',
    message: 'Turn it on to count phones. Capture is still running.',
  },
  unauthorized: {
    title: 'Bluetooth permission is off',
    message: 'Allow it in Settings to count phones. Capture is still running.',
  },
  unsupported: {
    title: 'This phone has no Bluetooth',
    message: 'Mark people by hand, or start attendance on a co-admin’s phone.',
  },
  cannotScan: {
    title: 'This phone cannot scan for others',
    message:
      'On Android 11 and older that needs location, which Rollwave never uses. Mark people by hand, or let a co-admin’s phone count.',
  },
  cannotAdvertise: {
    title: 'Other phones cannot hear this one',
    message: 'Mark people by hand, or start attendance on a co-admin’s phone.',
  },
} as const;

export const prompt = {
  open: 'Attendance open — keep the app open',
  ended: 'Attendance ended',
  hide: 'Hide',
  imHere: "I'm here",
  beaconActive: 'Checking you in — keep the app open',
} as const;

/** By PromptState. */
export const promptState = {
  searching: {
    title: 'Searching',
    message: 'Looking for the admin’s phone and others nearby.',
  },
  relayed: {
    title: 'Relayed',
    message: 'A nearby phone is passing your check-in on.',
  },
  confirmed: {
    title: 'Confirmed',
    message:
      'You are counted. While the app stays open, your phone helps count others.',
  },
  blocked: {
    title: 'This phone is taken',
    message:
      'Another account has already checked in on it. Ask an admin to mark you by hand.',
  },
  otherPhone: {
    title: 'Count this phone instead?',
    message: 'You are counted with another phone. Use that one, or switch.',
  },
  off: {
    title: 'Turn on Bluetooth to be counted',
    message: 'It works in airplane mode too.',
  },
  unauthorized: {
    title: 'Turn on Bluetooth to be counted',
    message: 'Allow Bluetooth for Rollwave in Settings.',
  },
  unsupported: {
    title: 'This phone has no Bluetooth',
    message: 'Ask an admin to mark you by hand.',
  },
  cannotScan: {
    title: 'Searching',
    message:
      'This phone can send a check-in but not hear the answer. Your result arrives online.',
  },
  cannotAdvertise: {
    title: 'Searching',
    message:
      'This phone cannot send by Bluetooth. Join the same WiFi as the others, or ask an admin to mark you.',
  },
  waiting: ownSession.waiting,
  present: ownSession.present,
  absent: ownSession.absent,
} as const;
