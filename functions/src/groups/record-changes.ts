import { isEqual } from 'es-toolkit';
import { getRecord } from '../../../src/domain/attendance/sheet';
import type { GroupState } from '../../../src/domain/group-state';
import type { AttendanceRecord, Membership } from '../../../src/domain/models';

export interface RecordChange {
  previous: AttendanceRecord | undefined;
  record: AttendanceRecord;
}

/**
 * Records exist only from a session's first close. Undoing an earlier edit would delete a
 * record, and a listener with an `updatedAt` cursor does not see deletions.
 */
function projectRecord(
  state: GroupState,
  sessionId: string,
  membership: Membership,
): AttendanceRecord | undefined {
  const sheet = state.sheets[sessionId];
  const closedAt = state.sessions[sessionId]?.closedAt ?? null;
  return sheet && closedAt !== null ? getRecord(sheet, membership) : undefined;
}

/** Compares the per-member projections of the sheets in two states. */
export function getRecordChanges(
  before: GroupState,
  after: GroupState,
): RecordChange[] {
  const changes: RecordChange[] = [];
  for (const sessionId of Object.keys(after.sheets)) {
    for (const membership of Object.values(after.memberships)) {
      const previous = projectRecord(before, sessionId, membership);
      const record = projectRecord(after, sessionId, membership);
      if (
        record &&
        !isEqual(record, { ...previous, updatedAt: record.updatedAt })
      ) {
        changes.push({ previous, record });
      }
    }
  }
  return changes;
}
