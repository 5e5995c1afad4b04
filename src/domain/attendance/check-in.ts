import { getSessionMemberId } from '../ids';
import type { HeardCheckIn } from '../mesh/heard-check-in';
import type { CheckIn, Membership, Round, Session } from '../models';

/** A confirmed check-in always counts; a co-admin's counts up to the end of its round. */
export function isValidCheckIn(checkIn: CheckIn, session: Session): boolean {
  return (
    checkIn.isConfirmed ||
    Object.entries(checkIn.receivedOffsets).some(([roundId, offsetMs]) => {
      const round = session.rounds[roundId];
      return round !== undefined && offsetMs <= round.durationMs;
    })
  );
}

export function createCheckIn(
  sessionId: string,
  round: Pick<Round, 'id' | 'startedAt'>,
  membership: Membership,
  heard: HeardCheckIn,
): CheckIn {
  return {
    id: getSessionMemberId(sessionId, membership.userId),
    groupId: membership.groupId,
    sessionId,
    userId: membership.userId,
    memberNumber: membership.memberNumber,
    deviceTs: round.startedAt + heard.sentOffsetMs,
    hopCount: heard.hopCount,
    receivedAt: round.startedAt + heard.receivedOffsetMs,
    isNewPhone: heard.generation > membership.countedGeneration,
    isConfirmed: heard.isConfirmed,
    receivedOffsets: { [round.id]: heard.receivedOffsetMs },
    updatedAt: 0,
  };
}

/** Returns `checkIn` itself when `heard` cannot affect its validity. */
export function mergeCheckIn(
  checkIn: CheckIn,
  roundId: string,
  heard: HeardCheckIn,
): CheckIn {
  const knownOffsetMs = checkIn.receivedOffsets[roundId] ?? Infinity;
  const offsetMs = Math.min(knownOffsetMs, heard.receivedOffsetMs);
  const addsEvidence = heard.isConfirmed || offsetMs < knownOffsetMs;
  if (checkIn.isConfirmed || !addsEvidence) {
    return checkIn;
  }
  return {
    ...checkIn,
    isConfirmed: heard.isConfirmed,
    receivedOffsets: { ...checkIn.receivedOffsets, [roundId]: offsetMs },
  };
}
