import { wasAttendeeAt, wasAttendeeSince } from '../membership';
import type { Membership } from '../models';
import type { Mark } from './mark';
import type { NumberedMark } from './sheet';

/**
 * The marks that a round closed at `closedAt` contributes: one for each attendee at that
 * time. A present member who seems to have joined later is recorded too: they held a key
 * during the round, so the gap is clock error.
 */
export function getClosingMarks(
  memberships: readonly Membership[],
  closedAt: number,
  getRoundMark: (membership: Membership) => Mark,
): NumberedMark[] {
  return memberships.flatMap((membership): NumberedMark[] => {
    const mark = getRoundMark(membership);
    const isRecorded =
      mark.status === 'present'
        ? wasAttendeeSince(membership, closedAt)
        : wasAttendeeAt(membership, closedAt);
    return isRecorded ? [[membership.memberNumber, mark]] : [];
  });
}
