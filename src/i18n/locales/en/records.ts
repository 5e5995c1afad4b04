export const person = {
  deletedAccount: 'Deleted user',
  unknown: 'New member',
  numbered: '{{name}} #{{memberNumber}}',
} as const;

export const notification = {
  present: 'Present',
  absent: 'Absent',
  body: '{{groupName}}: {{sessionTitle}}',
} as const;

export const csv = {
  name: 'Name',
  status: 'Status',
  source: 'Source',
  editedAt: 'EditedAt',
  percentage: 'Percentage',
  formerMember: '{{name}} (former member)',
  allSessions: 'All sessions',
} as const;
