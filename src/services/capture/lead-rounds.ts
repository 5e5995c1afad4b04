import { getMark } from '../../domain/attendance/sheet';
import { CAPTURE_WINDOW_MS } from '../../domain/limits';
import { ROUND_SECRET_BYTES, getRoundId } from '../../domain/mesh/round-secret';
import type { CheckIn } from '../../domain/models';
import type { Refusal } from '../../domain/refusal';
import { selectQueuedStates } from '../../redux/selectors/group-state-selectors';
import { selectValidCloudCheckIns } from '../../redux/selectors/live-count-selectors';
import { selectSheet } from '../../redux/selectors/session-selectors';
import { selectIsOffline } from '../../redux/selectors/sync-selectors';
import type { LeadRoundRow } from '../../redux/slices/table-rows';
import { createRandomId, type AccountContext } from '../context';
import type { KeyService } from '../keys/key-service';
import type { Outbox } from '../sync/outbox';
import { applyTimeout } from '../time/timeout';
import { listCheckIns, saveCheckIn } from './check-in-store';
import { findCloudRound } from './cloud-round';
import type { RoundEngine } from './engine/round-engine-types';
import type { LeadJournal } from './lead-journal';

/** Leaves time to be on the air within 2 s of the tap when the server does not answer. */
const START_TIMEOUT_MS = 1_800;

/** Puts this phone's rounds on the air, resumes them after a relaunch, and ends them. */
export interface LeadRounds {
  startRound(groupId: string, sessionId: string): Promise<void>;
  endRound(row: LeadRoundRow): void;
}

interface LeadRoundDependencies {
  engine: RoundEngine;
  journal: LeadJournal;
  keys: KeyService;
  outbox: Outbox;
}

export function createLeadRounds(
  context: AccountContext,
  { engine, journal, keys, outbox }: LeadRoundDependencies,
): LeadRounds {
  const { clock, device, scope, store, tables } = context;
  const airedRoundIds = new Set<string>();

  const listAiredRounds = () =>
    tables.list('leadRounds').filter(({ id }) => airedRoundIds.has(id));

  const getElapsedMs = (row: LeadRoundRow) =>
    Math.max(0, clock.getSteadyTime() - row.steadyStartedAt);

  function airRound(row: LeadRoundRow): void {
    airedRoundIds.add(row.id);
    engine.leadRound({
      groupId: row.groupId,
      sessionId: row.sessionId,
      roundSecret: row.roundSecret,
      elapsedMs: getElapsedMs(row),
      storedMemberNumbers: listCheckIns(tables, row.id).map(
        ({ memberNumber }) => memberNumber,
      ),
    });
  }

  function endRound(row: LeadRoundRow): void {
    if (airedRoundIds.delete(row.id)) {
      engine.endRound({ groupId: row.groupId, roundId: row.id });
    }
    // The engine cannot close a round that it never had, or whose keys it has lost.
    if (tables.get('leadRounds', row.id)) {
      journal.closeRound(
        row.id,
        Math.min(getElapsedMs(row), CAPTURE_WINDOW_MS),
      );
    }
  }

  function resumeRound(row: LeadRoundRow): void {
    const state = selectQueuedStates(store.getState())[row.groupId];
    if (state?.sessions[row.sessionId]?.rounds[row.id]?.phase === 'closed') {
      journal.discardRound(row.id);
    } else if (keys.hasAdminKeys(row.groupId)) {
      airRound(row);
    } else {
      endRound(row);
    }
  }

  /** Resolves to null if the server accepts the entry or does not answer in time. */
  async function waitForRefusal(entryId: string): Promise<Refusal | null> {
    const answer = new Promise<Refusal | null>(resolve => {
      const unsubscribe = outbox.onSettled(({ id }, refusal) => {
        if (id === entryId) {
          unsubscribe();
          resolve(refusal);
        }
      });
    });
    return applyTimeout(answer, START_TIMEOUT_MS, device.clock).catch(
      () => null,
    );
  }

  async function startRound(groupId: string, sessionId: string): Promise<void> {
    const roundSecret = createRandomId(context, ROUND_SECRET_BYTES);
    const roundId = getRoundId(roundSecret);
    const steadyStartedAt = clock.getSteadyTime();
    const row = {
      id: roundId,
      groupId,
      sessionId,
      roundSecret,
      steadyStartedAt,
    };
    const entry = outbox.submit(groupId, {
      type: 'startRound',
      sessionId,
      roundId,
      startedAt: steadyStartedAt + clock.getOffset(),
    });
    tables.put('leadRounds', row);
    const refusal = selectIsOffline(store.getState())
      ? null
      : await waitForRefusal(entry.id);
    if (refusal) {
      journal.discardRound(roundId);
      throw refusal;
    }
    if (!scope.isDisposed() && tables.get('leadRounds', roundId)) {
      airRound(row);
    }
  }

  function endRoundsStoppedInCloud(): void {
    for (const row of listAiredRounds()) {
      const phase = findCloudRound(store.getState(), row)?.phase ?? 'open';
      if (phase !== 'open' || !journal.canContinue(row)) {
        endRound(row);
      }
    }
  }

  function adoptCheckIn(roundId: string, checkIn: CheckIn): boolean {
    const offsetMs = checkIn.receivedOffsets[roundId] ?? 0;
    const heard = {
      memberNumber: checkIn.memberNumber,
      // The uploader has already reported the real generation.
      generation: 0,
      hopCount: checkIn.hopCount,
      sentOffsetMs: offsetMs,
      receivedOffsetMs: offsetMs,
      isConfirmed: true,
    };
    return saveCheckIn(tables, roundId, heard, checkIn.isNewPhone);
  }

  /** What other admins have uploaded belongs in this phone's result too. */
  function adoptCloudCheckIns(): void {
    for (const { id: roundId, groupId, sessionId } of listAiredRounds()) {
      const sheet = selectSheet(store.getState(), groupId, sessionId);
      const adoptedNumbers: number[] = [];
      for (const checkIn of selectValidCloudCheckIns(
        store.getState(),
        groupId,
      )) {
        const mark = getMark(sheet, checkIn.memberNumber);
        if (mark?.status !== 'present' && adoptCheckIn(roundId, checkIn)) {
          adoptedNumbers.push(checkIn.memberNumber);
        }
      }
      engine.confirmMembers({ groupId, roundId }, adoptedNumbers);
    }
  }

  tables.list('leadRounds').forEach(resumeRound);
  scope.watch(state => state.cache.groups, endRoundsStoppedInCloud);
  scope.watch(state => state.status.cloudCheckIns, adoptCloudCheckIns);
  return { startRound, endRound };
}
