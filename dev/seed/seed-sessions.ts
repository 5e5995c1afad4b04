import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { chunk } from 'es-toolkit';
import {
  includeMemberships,
  loadGroup,
  loadRoster,
} from '../../functions/src/groups/load-group';
import { saveGroup } from '../../functions/src/groups/save-group';
import { createRandomHex } from '../../functions/src/random';
import type { Server } from '../../functions/src/server';
import { runTransaction } from '../../functions/src/store/transaction';
import { getClosingMarks } from '../../src/domain/attendance/closing';
import { AUTO_ABSENT, AUTO_PRESENT } from '../../src/domain/attendance/mark';
import { mergeMarks } from '../../src/domain/attendance/sheet';
import { updateSheet } from '../../src/domain/commands/record-commands';
import {
  createRound,
  finishRound,
} from '../../src/domain/commands/round-commands';
import { addSession } from '../../src/domain/commands/session-commands';
import type { GroupState } from '../../src/domain/group-state';
import { ROUND_ID_BYTES, SESSION_ID_BYTES } from '../../src/domain/ids';
import type { Membership, Session } from '../../src/domain/models';
import { compareBySchedule, createSession } from '../../src/domain/session';
import { createSeededFraction } from '../radio/seeded-random';

const SESSIONS_PER_TRANSACTION = 10;
const ATTENDANCE_RATE = 0.85;

export interface SessionPlan {
  title: string;
  scheduledAt: number;
  note?: string;
  /** Defaults to this machine's. */
  timeZone?: string;
  /** Makes the session closed, with a record for each attendee. */
  isPresent?(membership: Membership): boolean;
}

/** One session a day: `closedCount` ending yesterday, then `scheduledCount` from the next hour. */
export function planSessions(
  closedCount: number,
  scheduledCount: number,
): SessionPlan[] {
  const nextHour =
    Math.ceil(Date.now() / millisecondsInHour) * millisecondsInHour;
  return Array.from({ length: closedCount + scheduledCount }, (_, index) => {
    const getFraction = createSeededFraction(index + 1);
    return {
      title: `Lecture ${index + 1}`,
      scheduledAt: nextHour + (index - closedCount) * millisecondsInDay,
      isPresent:
        index < closedCount ? () => getFraction() < ATTENDANCE_RATE : undefined,
    };
  });
}

function applyPlan(state: GroupState, plan: SessionPlan): GroupState {
  const { title, scheduledAt, note = '', isPresent } = plan;
  const timeZone =
    plan.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const sessionId = createRandomHex(SESSION_ID_BYTES);
  const scheduled = addSession(
    state,
    createSession(state.group.id, sessionId, {
      title,
      note,
      scheduledAt,
      timeZone,
    }),
  );
  if (!isPresent) {
    return scheduled;
  }
  const round = createRound(
    createRandomHex(ROUND_ID_BYTES),
    scheduledAt,
    state.group.creatorId,
  );
  const closedAt = round.startedAt + round.durationMs;
  const marks = getClosingMarks(
    Object.values(state.memberships).sort(
      (a, b) => a.memberNumber - b.memberNumber,
    ),
    closedAt,
    membership => (isPresent(membership) ? AUTO_PRESENT : AUTO_ABSENT),
  );
  const recorded = updateSheet(scheduled, sessionId, sheet =>
    mergeMarks(sheet, marks),
  );
  return finishRound(
    recorded,
    sessionId,
    { ...round, phase: 'closed' },
    closedAt,
  );
}

/** Writes sessions, sheets and records, but no check-ins. Resolves in schedule order. */
export async function seedSessions(
  server: Server,
  groupId: string,
  plans: SessionPlan[],
): Promise<Session[]> {
  const sessions: Session[] = [];
  for (const batch of chunk(plans, SESSIONS_PER_TRANSACTION)) {
    const saved = await runTransaction(server, async transaction => {
      const stored = includeMemberships(
        await loadGroup(transaction, groupId, []),
        await loadRoster(transaction, groupId),
      );
      return saveGroup(
        transaction,
        stored,
        batch.reduce<GroupState>(applyPlan, stored),
      );
    });
    sessions.push(...Object.values(saved.sessions));
  }
  return sessions.sort(compareBySchedule);
}
