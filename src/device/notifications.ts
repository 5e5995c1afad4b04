import type { AttendanceStatus } from '../domain/attendance/mark';
import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** A later notification with the same id replaces the earlier one. */
  id: string;
  title: string;
  body: string;
}

export interface LocalNotifications {
  requestPermission(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
}

export interface PushedResult {
  groupId: string;
  sessionId: string;
  status: AttendanceStatus;
}

/** The seam for a push vendor. None ships. */
export interface ResultNotifier {
  /** Resolves to the push token, or null when there is none. */
  register(): Promise<string | null>;
  onResult(handler: (result: PushedResult) => void): Unsubscribe;
}
