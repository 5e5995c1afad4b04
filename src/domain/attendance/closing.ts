import { wasAttendeeAt, wasAttendeeSince } from '../membership';
import type { Membership } from '../models';
import type { Mark } from './mark';
import type { NumberedEntry } from './sheet';

export const AUTO_PRESENT: Mark = { status: 'present', source: 'auto' };
export const AUTO_ABSENT: Mark = { status: 'absent', source: 'auto' };

/**
 * The entries that a round closed at `closedAt` contributes: one for each attendee at that
 * time. A present member who seems to have joined later is recorded too: they held a key
 * during the round, so the gap is clock error.
 */
export function getClosingEntries(
  memberships: readonly Membership[],
  closedAt: number,
  getRoundMark: (membership: Membership) => Mark,
): NumberedEntry[] {
  return memberships.flatMap((membership): NumberedEntry[] => {
    const mark = getRoundMark(membership);
    const isRecorded =
      mark.status === 'present'
        ? wasAttendeeSince(membership, closedAt)
        : wasAttendeeAt(membership, closedAt);
    return isRecorded
      ? [[membership.memberNumber, { ...mark, edit: null }]]
      : [];
  });
}
