import { useCallback } from 'react';
import type { AttendanceStatus } from '../domain/attendance/mark';
import { useTaskRunner } from './useAction';
import { useAccount } from './useServices';

/** A `status` of null undoes the manual edit. */
export type SetStatus = (
  userId: string,
  status: AttendanceStatus | null,
) => void;

export function useStatusSetter(groupId: string, sessionId: string): SetStatus {
  const { sessions } = useAccount();
  const runTask = useTaskRunner();
  return useCallback(
    (userId, status) =>
      runTask(() => sessions.setStatus(groupId, sessionId, userId, status)),
    [groupId, runTask, sessionId, sessions],
  );
}
