export const ATTENDANCE_STATUSES = ['present', 'absent'] as const;

export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export type AttendanceSource = 'auto' | 'manual';

/** One member's status in one session, and how it was set. */
export interface Mark {
  status: AttendanceStatus;
  source: AttendanceSource;
}

export const AUTO_PRESENT: Mark = { status: 'present', source: 'auto' };
export const AUTO_ABSENT: Mark = { status: 'absent', source: 'auto' };
