import { isAttendee } from '../membership';
import type { AttendanceSheet, Membership, Session } from '../models';
import type { AttendanceSource, AttendanceStatus } from './mark';
import { getMark } from './sheet';
import { createStatusReader } from './statistics';

/** `status` and `source` are undefined while the person has no record. */
export interface SessionRow<Member> {
  person: Member;
  status: AttendanceStatus | undefined;
  source: AttendanceSource | undefined;
}

/** One row for each current attendee and for everyone else who has a record. */
export function listSessionRows<Member extends Membership>(
  members: readonly Member[],
  session: Session,
  sheet: AttendanceSheet | undefined,
): SessionRow<Member>[] {
  const readStatus = createStatusReader(session, sheet);
  return members
    .map(person => {
      const status = readStatus(person);
      const source = status && getMark(sheet, person.memberNumber)?.source;
      return { person, status, source };
    })
    .filter(({ person, status }) => status || isAttendee(person));
}
