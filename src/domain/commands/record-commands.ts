import {
  createCheckIn,
  isValidCheckIn,
  mergeCheckIn,
} from '../attendance/check-in';
import { getClosingMarks } from '../attendance/closing';
import { AUTO_ABSENT, AUTO_PRESENT } from '../attendance/mark';
import { createSheet, mergeEdit, mergeMarks } from '../attendance/sheet';
import {
  indexByMemberNumber,
  setMemberships,
  type GroupState,
} from '../group-state';
import { wasAttendeeSince } from '../membership';
import type { HeardCheckIn } from '../mesh/heard-check-in';
import type { AttendanceSheet, Membership, Round } from '../models';
import { Refusal } from '../refusal';
import type { CommandOf } from './command';
import type { CommandContext } from './context';
import { requireSession } from './session-commands';

export function updateSheet(
  state: GroupState,
  sessionId: string,
  merge: (sheet: AttendanceSheet) => AttendanceSheet,
): GroupState {
  const sheet =
    state.sheets[sessionId] ?? createSheet(state.group.id, sessionId);
  const merged = merge(sheet);
  return merged === sheet
    ? state
    : { ...state, sheets: { ...state.sheets, [sessionId]: merged } };
}

/** Unites `heardCheckIns` with the session's check-ins: one per member. */
export function storeCheckIns(
  state: GroupState,
  sessionId: string,
  round: Pick<Round, 'id' | 'startedAt'>,
  heardCheckIns: readonly HeardCheckIn[],
): GroupState {
  const membershipsByNumber = indexByMemberNumber(state.memberships);
  const checkIns = { ...state.checkIns[sessionId] };
  const newPhoneMembers: Membership[] = [];
  for (const heard of heardCheckIns) {
    const membership = membershipsByNumber.get(heard.memberNumber);
    if (!membership) {
      continue;
    }
    const existing = checkIns[membership.userId];
    checkIns[membership.userId] = existing
      ? mergeCheckIn(existing, round.id, heard)
      : createCheckIn(sessionId, round, membership, heard);
    if (heard.generation > membership.countedGeneration) {
      newPhoneMembers.push({
        ...membership,
        countedGeneration: heard.generation,
      });
    }
  }
  return {
    ...setMemberships(state, newPhoneMembers),
    checkIns: { ...state.checkIns, [sessionId]: checkIns },
  };
}

/** Writes the automatic records for the roster at `closedAt`, from the valid check-ins. */
export function writeClosingRecords(
  state: GroupState,
  sessionId: string,
  closedAt: number,
): GroupState {
  const session = requireSession(state, sessionId);
  const marks = getClosingMarks(
    Object.values(state.memberships),
    closedAt,
    ({ userId }) => {
      const checkIn = state.checkIns[sessionId]?.[userId];
      const isCounted = checkIn && isValidCheckIn(checkIn, session);
      return isCounted ? AUTO_PRESENT : AUTO_ABSENT;
    },
  );
  return updateSheet(state, sessionId, sheet => mergeMarks(sheet, marks));
}

export function applySetStatus(
  state: GroupState,
  { sessionId, userId, status, seenEditId }: CommandOf<'setStatus'>,
  context: CommandContext,
): GroupState {
  const session = requireSession(state, sessionId);
  const membership = state.memberships[userId];
  if (!membership) {
    throw new Refusal('memberNotFound', `user ${userId} was never a member`);
  }
  if (!wasAttendeeSince(membership, 0)) {
    throw new Refusal('memberNotAttendee', `user ${userId} never attended`);
  }
  const { memberNumber } = membership;
  const currentEdit = state.sheets[sessionId]?.edits[memberNumber];
  if (currentEdit?.editId === context.commandId) {
    return state;
  }
  // An edit made after seeing another is later, whatever the two clocks say.
  const earliestTime =
    currentEdit?.editId === seenEditId ? (currentEdit.editedAt ?? 0) + 1 : 0;
  const edit = {
    status,
    editId: context.commandId,
    editedBy: context.actorId,
    editedAt: Math.max(context.issuedAt, earliestTime),
  };
  // Listeners cannot see a record vanish, so an undo after the close leaves an absence.
  const isUndoAfterClose = status === null && session.closedAt !== null;
  return updateSheet(state, sessionId, sheet =>
    mergeMarks(
      mergeEdit(sheet, memberNumber, edit),
      isUndoAfterClose ? [[memberNumber, AUTO_ABSENT]] : [],
    ),
  );
}
