import { getSessionMemberId } from '../ids';
import type {
  AttendanceRecord,
  AttendanceSheet,
  ManualEdit,
  Membership,
} from '../models';
import { AUTO_ABSENT, AUTO_PRESENT, type Mark } from './mark';

// A sheet has two layers: automatic marks, and manual edits, which override them. Each layer
// merges by keeping a maximum, so the order and repetition of uploads do not matter.

export type NumberedMark = readonly [memberNumber: number, mark: Mark];

const NO_MARK = '-';
const ABSENT = 'a';
const PRESENT = 'p';

function isLaterEdit(edit: ManualEdit, other: ManualEdit): boolean {
  if (edit.editedAt !== other.editedAt) {
    return (edit.editedAt ?? 0) > (other.editedAt ?? 0);
  }
  return (
    `${edit.editedBy}/${edit.editId}` > `${other.editedBy}/${other.editId}`
  );
}

export function createSheet(
  groupId: string,
  sessionId: string,
): AttendanceSheet {
  return { id: sessionId, groupId, marks: '', edits: {}, updatedAt: 0 };
}

/** The member's mark with both layers applied; undefined if they have no record. */
export function getMark(
  sheet: AttendanceSheet | undefined,
  memberNumber: number,
): Mark | undefined {
  const editedStatus = sheet?.edits[memberNumber]?.status;
  if (editedStatus) {
    return { status: editedStatus, source: 'manual' };
  }
  const character = sheet?.marks[memberNumber - 1] ?? NO_MARK;
  if (character === NO_MARK) {
    return undefined;
  }
  return character === PRESENT ? AUTO_PRESENT : AUTO_ABSENT;
}

function mergeAutomaticMarks(
  sheet: AttendanceSheet,
  marks: readonly NumberedMark[],
): AttendanceSheet {
  const highestNumber = Math.max(0, ...marks.map(([number]) => number));
  const characters = sheet.marks.padEnd(highestNumber, NO_MARK).split('');
  for (const [memberNumber, { status, source }] of marks) {
    const isPresent =
      characters[memberNumber - 1] === PRESENT ||
      (status === 'present' && source === 'auto');
    characters[memberNumber - 1] = isPresent ? PRESENT : ABSENT;
  }
  const merged = characters.join('');
  return merged === sheet.marks ? sheet : { ...sheet, marks: merged };
}

/**
 * Merges the marks of a round. A manual one comes from a result sent by radio, which omits
 * its editor and time, so it yields to every real edit. Returns `sheet` if nothing changes.
 */
export function mergeMarks(
  sheet: AttendanceSheet,
  marks: readonly NumberedMark[],
): AttendanceSheet {
  let merged = mergeAutomaticMarks(sheet, marks);
  for (const [memberNumber, { status, source }] of marks) {
    if (source === 'manual') {
      const edit = { status, editId: null, editedBy: null, editedAt: null };
      merged = mergeEdit(merged, memberNumber, edit);
    }
  }
  return merged;
}

/** The later edit wins, and of two at the same time the higher editor id. */
export function mergeEdit(
  sheet: AttendanceSheet,
  memberNumber: number,
  edit: ManualEdit,
): AttendanceSheet {
  const existing = sheet.edits[memberNumber];
  return existing && !isLaterEdit(edit, existing)
    ? sheet
    : { ...sheet, edits: { ...sheet.edits, [memberNumber]: edit } };
}

export function getRecord(
  sheet: AttendanceSheet,
  { userId, memberNumber }: Membership,
): AttendanceRecord | undefined {
  const mark = getMark(sheet, memberNumber);
  const edit = sheet.edits[memberNumber];
  return (
    mark && {
      ...mark,
      id: getSessionMemberId(sheet.id, userId),
      groupId: sheet.groupId,
      sessionId: sheet.id,
      userId,
      memberNumber,
      editedBy: edit?.status ? edit.editedBy : null,
      editedAt: edit?.status ? edit.editedAt : null,
      updatedAt: sheet.updatedAt,
    }
  );
}

/** An attendee's view of a session: a sheet that holds their mark alone. */
export function createOwnSheet(record: AttendanceRecord): AttendanceSheet {
  const { memberNumber, status, source, editedBy, editedAt } = record;
  const sheet = mergeMarks(createSheet(record.groupId, record.sessionId), [
    [memberNumber, record],
  ]);
  const edit = { status, editId: null, editedBy, editedAt };
  return source === 'manual' ? mergeEdit(sheet, memberNumber, edit) : sheet;
}
