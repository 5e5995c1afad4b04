export const signIn = {
  tagline: 'Attendance in one tap, with no internet and no location.',
  email: 'Email',
  emailPlaceholder: 'Your email',
  sendCode: 'Send code',
  passkey: 'Sign in with a passkey',
  codeTitle: 'Check your email',
  codeMessage: 'Enter the code that we sent to {{email}}',
  code: 'Sign-in code',
  submit: 'Sign in',
  resend: 'Send a new code',
  resent: 'New code sent',
  changeEmail: 'Change email',
} as const;

export const displayName = {
  title: 'What’s your name?',
  message: 'This is how you appear on your groups’ attendance lists.',
  label: 'Display name',
  placeholder: 'First and last name',
} as const;

export const permissions = {
  title: 'Let nearby phones count you',
  message: 'Rollwave never uses GPS or your location.',
  bluetoothTitle: 'Bluetooth',
  bluetoothMessage:
    'Phones in the room find each other with it, even with no internet.',
  networkTitle: 'Local network',
  networkMessage: 'Where there is WiFi, your check-in can travel over it too.',
  notificationsTitle: 'Notifications',
  notificationsMessage:
    'When attendance ends, you hear whether you were counted.',
  refusedTitle: 'Bluetooth permission is off',
  refusedMessage:
    'Automatic capture will not work until you allow it in Settings.',
  openSettings: 'Open Settings',
} as const;

export const countedPhone = {
  title: 'Count this phone instead?',
  message:
    'You are counted with another phone. Only one phone can check in for you.',
  confirm: 'Count this phone',
} as const;

export const profile = {
  title: 'Profile',
  nameSaved: 'Name saved',
  addPasskey: 'Add a passkey',
  passkeyAdded: 'Passkey added',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need an internet connection to sign in again.',
  signOutUnsentTitle: 'Sign out with unsent work?',
  signOutUnsentMessage:
    'This phone holds changes or attendance that are not yet synced. They will not be sent until you sign in here again.',
  signOutUnsent: 'Sign out anyway',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'You leave all your groups, and your past records stay as “Deleted user”. This cannot be undone.',
  deleteBlockedMessage:
    'First hand over or delete the groups where you are the only admin: {{groupNames}}.',
} as const;
