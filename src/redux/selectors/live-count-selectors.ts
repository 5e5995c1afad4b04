import { isValidCheckIn } from '../../domain/attendance/check-in';
import { getMark } from '../../domain/attendance/sheet';
import { isAttendee } from '../../domain/membership';
import type { AttendanceSheet } from '../../domain/models';
import { flagNameCollisions, type Person } from '../../domain/people';
import { createUnknownMember } from '../overlay/outbox-overlay';
import type { RootState } from '../store';
import { createAppSelector } from './create-selector';
import { selectPeople } from './group-selectors';
import { selectLiveRound } from './round-selectors';
import { selectSession, selectSheet } from './session-selectors';

export interface Arrival {
  person: Person;
  isNewPhone: boolean;
  /** The phone checked in, but a manual Absent stands. */
  isMarkedAbsent: boolean;
  arrivedAt: number;
}

export interface LiveTotals {
  /** Distinct attendees with a valid check-in for the session. */
  checkInCount: number;
  /** Attendees marked present by hand who have no check-in. */
  manualCount: number;
  missingCount: number;
  attendeeCount: number;
}

export interface LiveCount extends LiveTotals {
  /** Those with a check-in, latest first. */
  arrivals: Arrival[];
  /** Those who are missing or marked present by hand, by name. */
  withoutCheckIn: Person[];
}

export const isEveryoneHere = ({ attendeeCount, missingCount }: LiveTotals) =>
  attendeeCount > 0 && missingCount === 0;

interface Sighting extends Pick<Arrival, 'arrivedAt' | 'isNewPhone'> {
  /** Known only for a check-in that this phone heard. */
  generation?: number;
}

const UNDATED_SIGHTING: Sighting = { arrivedAt: 0, isNewPhone: false };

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
  [
    selectLiveRound,
    state => state.tables.checkIns,
    selectValidCloudCheckIns,
    state => state.status.pagedMembers,
  ],
  (round, rows, cloudCheckIns, pagedMembers) => {
    const sightings = new Map<number, Sighting>();
    // A member goes quiet once the lead confirms them, so a co-admin may never hear them.
    for (const memberNumber of (round && pagedMembers[round.roundId]) ?? []) {
      sightings.set(memberNumber, UNDATED_SIGHTING);
    }
    for (const { memberNumber, receivedAt, isNewPhone } of cloudCheckIns) {
      sightings.set(memberNumber, { arrivedAt: receivedAt, isNewPhone });
    }
    for (const { roundId, checkIn, isNewPhone } of Object.values(rows)) {
      if (roundId === round?.roundId) {
        const arrivedAt = round.startedAt + checkIn.receivedOffsetMs;
        const { memberNumber, generation } = checkIn;
        sightings.set(memberNumber, { arrivedAt, isNewPhone, generation });
      }
    }
    return sightings;
  },
);

const selectKnownNumbers = createAppSelector(
  [selectPeople],
  people => new Set(people.map(person => person.memberNumber)),
);

/** Current attendees, and whoever checked in although this phone's roster lacks them. */
const selectExpectedPeople = createAppSelector(
  [
    selectPeople,
    selectKnownNumbers,
    selectSightings,
    (_state, groupId: string) => groupId,
  ],
  (people, knownNumbers, sightings, groupId) => {
    const unknownMembers = [...sightings.keys()]
      .filter(memberNumber => !knownNumbers.has(memberNumber))
      .map(memberNumber => createUnknownMember(groupId, memberNumber, 0));
    const hasNewerKey = ({ memberNumber, keyGeneration }: Person) =>
      (sightings.get(memberNumber)?.generation ?? 0) > keyGeneration;
    return [
      ...people.filter(person => isAttendee(person) || hasNewerKey(person)),
      ...flagNameCollisions(unknownMembers),
    ];
  },
);

/** An automatic Present stands for a check-in of an earlier round. */
function findSighting(
  sightings: Map<number, Sighting>,
  sheet: AttendanceSheet | undefined,
  memberNumber: number,
): Sighting | undefined {
  const mark = getMark(sheet, memberNumber);
  const wasCounted = mark?.source === 'auto' && mark.status === 'present';
  return (
    sightings.get(memberNumber) ?? (wasCounted ? UNDATED_SIGHTING : undefined)
  );
}

/** Builds no list, so the live screen can read it on each check-in. */
export const selectLiveTotals = createAppSelector(
  [selectExpectedPeople, selectSightings, selectLiveSheet],
  (people, sightings, sheet): LiveTotals => {
    let checkInCount = 0;
    let manualCount = 0;
    for (const { memberNumber } of people) {
      if (findSighting(sightings, sheet, memberNumber)) {
        checkInCount += 1;
      } else if (getMark(sheet, memberNumber)?.status === 'present') {
        manualCount += 1;
      }
    }
    const attendeeCount = people.length;
    const missingCount = attendeeCount - checkInCount - manualCount;
    return { checkInCount, manualCount, missingCount, attendeeCount };
  },
);

/** The totals together with the lists of the admin's live screen. */
export const selectLiveCount = createAppSelector(
  [selectLiveTotals, selectExpectedPeople, selectSightings, selectLiveSheet],
  (totals, people, sightings, sheet): LiveCount => {
    const arrivals: Arrival[] = [];
    const withoutCheckIn: Person[] = [];
    for (const person of people) {
      const sighting = findSighting(sightings, sheet, person.memberNumber);
      if (sighting) {
        const { arrivedAt, isNewPhone } = sighting;
        const isMarkedAbsent =
          sheet?.edits[person.memberNumber]?.status === 'absent';
        arrivals.push({ person, arrivedAt, isNewPhone, isMarkedAbsent });
      } else {
        withoutCheckIn.push(person);
      }
    }
    arrivals.sort((a, b) => b.arrivedAt - a.arrivedAt);
    return { ...totals, arrivals, withoutCheckIn };
  },
);

export const selectIsMarkedPresent = (
  state: RootState,
  sessionId: string,
  { groupId, memberNumber }: Person,
) =>
  getMark(selectSheet(state, groupId, sessionId), memberNumber)?.status ===
  'present';
