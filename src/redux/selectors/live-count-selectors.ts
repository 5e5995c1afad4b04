import { isValidCheckIn } from '../../domain/attendance/check-in';
import { getMark } from '../../domain/attendance/sheet';
import { isAttendee } from '../../domain/membership';
import { flagNameCollisions, type Person } from '../../domain/people';
import { createUnknownMember } from '../overlay/outbox-overlay';
import type { RootState } from '../store';
import { createAppSelector } from './create-selector';
import { selectPeople } from './group-selectors';
import { selectLiveRound } from './round-selectors';
import { selectSession, selectSheet } from './session-selectors';

export interface Arrival {
  person: Person;
  /** `checkIn` counts toward the live count; `manual` was marked present by hand. */
  via: 'checkIn' | 'manual';
  isNewPhone: boolean;
  /** The phone checked in, but a manual Absent stands. */
  isMarkedAbsent: boolean;
  arrivedAt: number;
}

export interface LiveCount {
  /** Distinct attendees with a valid check-in for the session. */
  checkInCount: number;
  /** Attendees marked present by hand who have no check-in. */
  manualCount: number;
  attendeeCount: number;
  /** Latest first. */
  arrivals: Arrival[];
  /** By name. */
  missing: Person[];
  /** `missing` together with those marked present by hand, by name. */
  withoutCheckIn: Person[];
}

export const isEveryoneHere = ({ attendeeCount, missing }: LiveCount) =>
  attendeeCount > 0 && missing.length === 0;

type Sighting = Pick<Arrival, 'arrivedAt' | 'isNewPhone'>;

const EARLIER_ROUND: Sighting = { arrivedAt: 0, isNewPhone: false };

function selectLiveSession(state: RootState, groupId: string) {
  const round = selectLiveRound(state, groupId);
  return round && selectSession(state, groupId, round.sessionId);
}

function selectLiveSheet(state: RootState, groupId: string) {
  const round = selectLiveRound(state, groupId);
  return round && selectSheet(state, groupId, round.sessionId);
}

export const selectValidCloudCheckIns = createAppSelector(
  [selectLiveSession, state => state.status.cloudCheckIns],
  (session, cloudCheckIns) =>
    (session &&
      cloudCheckIns[session.id]?.filter(checkIn =>
        isValidCheckIn(checkIn, session),
      )) ??
    [],
);

/** This phone's check-ins united with the cloud's, by member number. */
const selectSightings = createAppSelector(
  [selectLiveRound, state => state.tables.checkIns, selectValidCloudCheckIns],
  (round, rows, cloudCheckIns) => {
    const sightings = new Map<number, Sighting>();
    for (const { memberNumber, receivedAt, isNewPhone } of cloudCheckIns) {
      sightings.set(memberNumber, { arrivedAt: receivedAt, isNewPhone });
    }
    for (const { roundId, checkIn, isNewPhone } of Object.values(rows)) {
      if (roundId === round?.roundId) {
        const arrivedAt = round.startedAt + checkIn.receivedOffsetMs;
        sightings.set(checkIn.memberNumber, { arrivedAt, isNewPhone });
      }
    }
    return sightings;
  },
);

/** Current attendees, and whoever checked in although this phone's roster lacks them. */
const selectExpectedPeople = createAppSelector(
  [selectPeople, selectSightings, (_state, groupId: string) => groupId],
  (people, sightings, groupId) => {
    const knownNumbers = new Set(people.map(person => person.memberNumber));
    const unknownMembers = [...sightings.keys()]
      .filter(memberNumber => !knownNumbers.has(memberNumber))
      .map(memberNumber => createUnknownMember(groupId, memberNumber, 0));
    return [
      ...people.filter(isAttendee),
      ...flagNameCollisions(unknownMembers),
    ];
  },
);

/** For the admin's live screen. */
export const selectLiveCount = createAppSelector(
  [selectExpectedPeople, selectSightings, selectLiveSheet],
  (people, sightings, sheet): LiveCount => {
    const arrivals: Arrival[] = [];
    const missing: Person[] = [];
    const withoutCheckIn: Person[] = [];
    for (const person of people) {
      const mark = getMark(sheet, person.memberNumber);
      const manualStatus = mark?.source === 'manual' ? mark.status : undefined;
      const wasCounted = mark?.source === 'auto' && mark.status === 'present';
      const sighting =
        sightings.get(person.memberNumber) ?? (wasCounted && EARLIER_ROUND);
      const isMarkedAbsent = manualStatus === 'absent';
      if (!sighting) {
        withoutCheckIn.push(person);
      }
      if (sighting) {
        arrivals.push({ ...sighting, person, via: 'checkIn', isMarkedAbsent });
      } else if (manualStatus === 'present') {
        const arrivedAt = sheet?.edits[person.memberNumber]?.editedAt ?? 0;
        arrivals.push({
          person,
          arrivedAt,
          isMarkedAbsent,
          via: 'manual',
          isNewPhone: false,
        });
      } else {
        missing.push(person);
      }
    }
    const manualCount = arrivals.filter(({ via }) => via === 'manual').length;
    return {
      checkInCount: arrivals.length - manualCount,
      manualCount,
      attendeeCount: people.length,
      arrivals: arrivals.sort((a, b) => b.arrivedAt - a.arrivedAt),
      missing,
      withoutCheckIn,
    };
  },
);

export const selectIsMarkedPresent = (
  state: RootState,
  sessionId: string,
  { groupId, memberNumber }: Person,
) =>
  getMark(selectSheet(state, groupId, sessionId), memberNumber)?.status ===
  'present';
