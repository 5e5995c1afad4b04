import { indexByMemberNumber } from '../../domain/group-state';
import { isAttendee } from '../../domain/membership';
import { parseSealedResult } from '../../domain/mesh/sealed-result';
import { createAppSelector } from '../../redux/selectors/create-selector';
import { selectQueuedStates } from '../../redux/selectors/group-state-selectors';
import { pagedMembersChanged } from '../../redux/slices/status-slice';
import type { AccountContext } from '../context';
import { logError } from '../errors';
import type { Outbox } from '../sync/outbox';
import { saveCheckIn } from './check-in-store';
import type { Roster, RoundHost, RoundRef } from './engine/round-engine-types';
import { updateHeardRound } from './heard-rounds';
import type { LeadJournal } from './lead-journal';
import { claimAnswer } from './round-claims';

const selectMembersByNumber = createAppSelector(
  [(state, groupId: string) => selectQueuedStates(state)[groupId]?.memberships],
  (memberships = {}) => indexByMemberNumber(memberships),
);

const selectRoster = createAppSelector(
  [selectMembersByNumber],
  (members): Roster =>
    new Map(
      Array.from(members, ([memberNumber, member]) => [
        memberNumber,
        {
          isAttendee: isAttendee(member),
          generation: member.keyGeneration,
          // An unknown member may have a phone that cannot scan.
          canScan: member.kind !== 'unknown' && member.canScan,
        },
      ]),
    ),
);

/** Connects the round engine to the phone's storage, the outbox and the store. */
export function createRoundHost(
  context: AccountContext,
  outbox: Outbox,
  journal: LeadJournal,
): RoundHost {
  const { clock, device, store, tables } = context;

  function isClosedOrQueued({ groupId, roundId }: RoundRef): boolean {
    const sessions = selectQueuedStates(store.getState())[groupId]?.sessions;
    return Object.values(sessions ?? {}).some(
      ({ rounds }) => rounds[roundId]?.phase === 'closed',
    );
  }

  function carryResult(round: RoundRef, sealedResult: string): void {
    const result = parseSealedResult(sealedResult);
    if (result && !isClosedOrQueued(round)) {
      const { sessionId, roundId } = result;
      updateHeardRound(tables, roundId, { sessionId });
      outbox.enqueue(round.groupId, {
        type: 'submitResult',
        sessionId,
        roundId,
        sealedResult,
        timeZone: device.getTimeZone(),
      });
    }
  }

  return {
    getServerTime: clock.getServerTime,
    getRoster: groupId => selectRoster(store.getState(), groupId),
    isRoundClosed: round =>
      tables.get('heardRounds', round.roundId)?.hasEnded === true ||
      isClosedOrQueued(round),
    claimRound({ roundId }) {
      const isAllowed = claimAnswer(context, roundId);
      if (!isAllowed) {
        updateHeardRound(tables, roundId, { checkInState: 'blocked' });
      }
      return isAllowed;
    },
    storeCheckIn({ groupId, roundId }, checkIn) {
      const members = selectMembersByNumber(store.getState(), groupId);
      const member = members.get(checkIn.memberNumber);
      const isNewPhone =
        isAttendee(member) &&
        checkIn.generation > (member?.countedGeneration ?? 0);
      saveCheckIn(tables, roundId, checkIn, isNewPhone);
    },
    closeRound: ({ roundId }, durationMs) =>
      journal.closeRound(roundId, durationMs),
    onRoundHeard({ groupId, roundId, sessionHint, elapsedMs }) {
      // After a relaunch the engine hears the round again; the stored row knows more.
      if (!tables.get('heardRounds', roundId)) {
        tables.put('heardRounds', {
          id: roundId,
          groupId,
          sessionId: sessionHint,
          steadyStartedAt: Math.round(clock.getSteadyTime() - elapsedMs),
          hasEnded: false,
          checkInState: 'searching',
          mark: null,
          hasQueuedCheckIns: false,
        });
      }
    },
    onCheckInStateChange({ roundId }, checkInState) {
      if (tables.get('heardRounds', roundId)?.checkInState !== 'confirmed') {
        updateHeardRound(tables, roundId, { checkInState });
      }
    },
    onPagedMembers({ roundId }, memberNumbers) {
      store.dispatch(pagedMembersChanged({ roundId, memberNumbers }));
    },
    onRoundEnded: ({ roundId }) =>
      updateHeardRound(tables, roundId, { hasEnded: true }),
    onOwnMark: ({ roundId }, mark) =>
      updateHeardRound(tables, roundId, { mark, hasEnded: true }),
    onSealedResult(round, sealedResult) {
      try {
        carryResult(round, sealedResult);
      } catch (error) {
        // With full storage this phone cannot carry the result; the others still do.
        logError(error);
      }
    },
    onActiveChange: isActive => device.setKeepAwake(isActive),
  };
}
