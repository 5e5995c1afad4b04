import { getSessionMemberId } from '../ids';
import type {
  AttendanceRecord,
  AttendanceSheet,
  ManualEdit,
  Membership,
} from '../models';
import type { Mark } from './mark';

/** A manual entry has no `edit` when it is known only from a result sent by radio. */
export interface SheetEntry extends Mark {
  edit: ManualEdit | null;
}

export type NumberedEntry = readonly [memberNumber: number, entry: SheetEntry];

const NO_RECORD = '-';
const MARKS_BY_CHARACTER: Record<string, Mark> = {
  p: { status: 'present', source: 'auto' },
  a: { status: 'absent', source: 'auto' },
  P: { status: 'present', source: 'manual' },
  A: { status: 'absent', source: 'manual' },
};

function encodeMark({ status, source }: Mark): string {
  const character = status === 'present' ? 'p' : 'a';
  return source === 'manual' ? character.toUpperCase() : character;
}

export function createSheet(
  groupId: string,
  sessionId: string,
): AttendanceSheet {
  return { id: sessionId, groupId, marks: '', edits: {}, updatedAt: 0 };
}

export function getMark(
  sheet: AttendanceSheet | undefined,
  memberNumber: number,
): Mark | undefined {
  return MARKS_BY_CHARACTER[sheet?.marks[memberNumber - 1] ?? NO_RECORD];
}

export function getEntry(
  sheet: AttendanceSheet | undefined,
  memberNumber: number,
): SheetEntry | undefined {
  const mark = getMark(sheet, memberNumber);
  return mark && { ...mark, edit: sheet?.edits[memberNumber] ?? null };
}

function isLaterEdit(edit: ManualEdit, other: ManualEdit): boolean {
  if (edit.editedAt !== other.editedAt) {
    return edit.editedAt > other.editedAt;
  }
  return edit.editedBy === other.editedBy
    ? edit.editId > other.editId
    : edit.editedBy > other.editedBy;
}

/** Entries rank: automatic absent, automatic present, manual by radio, then edits by time. */
function shouldReplace(existing: SheetEntry, incoming: SheetEntry): boolean {
  if (existing.source === 'auto') {
    return (
      incoming.source === 'manual' ||
      (existing.status === 'absent' && incoming.status === 'present')
    );
  }
  return (
    incoming.edit !== null &&
    (existing.edit === null || isLaterEdit(incoming.edit, existing.edit))
  );
}

/**
 * Keeps the higher-ranking entry for each member, so the order and repetition of merges
 * do not matter. Returns `sheet` itself when nothing changes.
 */
export function mergeEntries(
  sheet: AttendanceSheet,
  entries: readonly NumberedEntry[],
): AttendanceSheet {
  const winners = entries.filter(([memberNumber, incoming]) => {
    const existing = getEntry(sheet, memberNumber);
    return !existing || shouldReplace(existing, incoming);
  });
  return winners.length > 0 ? setEntries(sheet, winners) : sheet;
}

export function setEntries(
  sheet: AttendanceSheet,
  entries: readonly NumberedEntry[],
): AttendanceSheet {
  const highestNumber = Math.max(...entries.map(([number]) => number));
  const characters = sheet.marks.padEnd(highestNumber, NO_RECORD).split('');
  const edits = { ...sheet.edits };
  for (const [memberNumber, entry] of entries) {
    characters[memberNumber - 1] = encodeMark(entry);
    if (entry.edit) {
      edits[memberNumber] = entry.edit;
    } else {
      delete edits[memberNumber];
    }
  }
  return { ...sheet, marks: characters.join(''), edits };
}

export function getRecord(
  sheet: AttendanceSheet,
  { userId, memberNumber }: Membership,
): AttendanceRecord | undefined {
  const entry = getEntry(sheet, memberNumber);
  return (
    entry && {
      id: getSessionMemberId(sheet.id, userId),
      groupId: sheet.groupId,
      sessionId: sheet.id,
      userId,
      memberNumber,
      status: entry.status,
      source: entry.source,
      editedBy: entry.edit?.editedBy ?? null,
      editedAt: entry.edit?.editedAt ?? null,
      editId: entry.edit?.editId ?? null,
      updatedAt: sheet.updatedAt,
    }
  );
}

export function convertRecordToEntry(record: AttendanceRecord): NumberedEntry {
  const { status, source, editId, editedBy, editedAt } = record;
  const isEdited = editId !== null && editedBy !== null && editedAt !== null;
  const edit = isEdited ? { editId, editedBy, editedAt } : null;
  return [record.memberNumber, { status, source, edit }];
}
