import { getSessionMemberId } from '../ids';
import type {
  AttendanceRecord,
  AttendanceSheet,
  ManualEdit,
  Membership,
} from '../models';
import type { Mark } from './mark';

// A sheet has two layers: the marks that rounds gave, and manual edits, which override them.
// Each layer merges by keeping a maximum, so the order and repetition of uploads do not matter.

export type NumberedMark = readonly [memberNumber: number, mark: Mark];

const NO_MARK = '-';
// A round gives a manual mark only through a result sent by radio, which omits the edit.
const MARKS_BY_CHARACTER: Record<string, Mark> = {
  a: { status: 'absent', source: 'auto' },
  p: { status: 'present', source: 'auto' },
  A: { status: 'absent', source: 'manual' },
  P: { status: 'present', source: 'manual' },
};

function encodeMark({ status, source }: Mark): string {
  const character = status === 'present' ? 'p' : 'a';
  return source === 'manual' ? character.toUpperCase() : character;
}

function getRank(mark: Mark | undefined): number {
  if (!mark) {
    return 0;
  }
  if (mark.source === 'manual') {
    return 3;
  }
  return mark.status === 'present' ? 2 : 1;
}

function getRoundMark(
  sheet: AttendanceSheet | undefined,
  memberNumber: number,
): Mark | undefined {
  return MARKS_BY_CHARACTER[sheet?.marks[memberNumber - 1] ?? NO_MARK];
}

function isLaterEdit(edit: ManualEdit, other: ManualEdit): boolean {
  if (edit.editedAt !== other.editedAt) {
    return edit.editedAt > other.editedAt;
  }
  return edit.editedBy === other.editedBy
    ? edit.editId > other.editId
    : edit.editedBy > other.editedBy;
}

function writeMarks(text: string, marks: readonly NumberedMark[]): string {
  const highestNumber = Math.max(...marks.map(([number]) => number));
  const characters = text.padEnd(highestNumber, NO_MARK).split('');
  for (const [memberNumber, mark] of marks) {
    characters[memberNumber - 1] = encodeMark(mark);
  }
  return characters.join('');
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
  const status = sheet?.edits[memberNumber]?.status;
  return status
    ? { status, source: 'manual' }
    : getRoundMark(sheet, memberNumber);
}

/** Returns `sheet` itself when nothing changes. */
export function mergeMarks(
  sheet: AttendanceSheet,
  marks: readonly NumberedMark[],
): AttendanceSheet {
  const higherMarks = marks.filter(
    ([memberNumber, mark]) =>
      getRank(mark) > getRank(getRoundMark(sheet, memberNumber)),
  );
  return higherMarks.length === 0
    ? sheet
    : { ...sheet, marks: writeMarks(sheet.marks, higherMarks) };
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
export function createOwnSheet(
  record: Omit<AttendanceRecord, 'id' | 'userId' | 'updatedAt'>,
): AttendanceSheet {
  const { memberNumber, status, editedBy, editedAt } = record;
  const isEdited = editedBy !== null && editedAt !== null;
  return {
    ...createSheet(record.groupId, record.sessionId),
    marks: writeMarks('', [[memberNumber, record]]),
    edits: isEdited
      ? { [memberNumber]: { status, editedBy, editedAt, editId: '' } }
      : {},
  };
}
