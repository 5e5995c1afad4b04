import type { AttendanceStatus } from '../../src/domain/attendance/mark';

export interface ResultPush {
  pushToken: string;
  groupId: string;
  sessionId: string;
  status: AttendanceStatus;
}

/** The server's counterpart of the phone's ResultNotifier. No implementation ships. */
export interface PushSender {
  sendResults(pushes: ResultPush[]): Promise<void>;
}
