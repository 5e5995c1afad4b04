import { isEqual } from 'es-toolkit';
import { AUTO_ABSENT } from '../../../src/domain/attendance/closing';
import { getRecord } from '../../../src/domain/attendance/sheet';
import type { GroupState } from '../../../src/domain/group-state';
import type { AttendanceRecord, Membership } from '../../../src/domain/models';

export interface RecordChange {
  previous: AttendanceRecord | undefined;
  record: AttendanceRecord;
}

/** Records exist only from a session's first close, because earlier edits can be undone. */
function projectRecord(
  state: GroupState,
  sessionId: string,
  membership: Membership,
): AttendanceRecord | undefined {
  const sheet = state.sheets[sessionId];
  const closedAt = state.sessions[sessionId]?.closedAt ?? null;
  return sheet && closedAt !== null ? getRecord(sheet, membership) : undefined;
}

/** Used in place of a deletion, which a listener with an `updatedAt` cursor would miss. */
function resetRecord(record: AttendanceRecord): AttendanceRecord {
  return { ...record, ...AUTO_ABSENT, editedBy: null, editedAt: null };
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
      const record =
        projectRecord(after, sessionId, membership) ??
        (previous && resetRecord(previous));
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
