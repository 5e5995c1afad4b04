import { isValidCheckIn } from '../../domain/attendance/check-in';
import type { Mark } from '../../domain/attendance/mark';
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

export interface LiveTotals {
  /** Distinct attendees with a valid check-in for the session. */
  checkInCount: number;
  /** Attendees marked present by hand who have no check-in. */
  manualCount: number;
  missingCount: number;
  attendeeCount: number;
}

export interface LiveCount extends LiveTotals {
  /** Latest first. */
  arrivals: Arrival[];
  /** By name. */
  missing: Person[];
  /** `missing` together with those marked present by hand, by name. */
  withoutCheckIn: Person[];
}

export const isEveryoneHere = ({ attendeeCount, missingCount }: LiveTotals) =>
  attendeeCount > 0 && missingCount === 0;

interface Sighting extends Pick<Arrival, 'arrivedAt' | 'isNewPhone'> {
  /** Known only for a check-in that this phone heard. */
  generation?: number;
}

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

/** Returns null for someone who is missing. */
function getArrivalRoute(
  isSighted: boolean,
  mark: Mark | undefined,
): Arrival['via'] | null {
  if (isSighted) {
    return 'checkIn';
  }
  if (mark?.status !== 'present') {
    return null;
  }
  return mark.source === 'manual' ? 'manual' : 'checkIn';
}

/** Builds no list, so the live screen can read it on each check-in. */
export const selectLiveTotals = createAppSelector(
  [selectExpectedPeople, selectSightings, selectLiveSheet],
  (people, sightings, sheet): LiveTotals => {
    const counts = { checkIn: 0, manual: 0, missing: 0 };
    for (const { memberNumber } of people) {
      const mark = getMark(sheet, memberNumber);
      const via = getArrivalRoute(sightings.has(memberNumber), mark);
      counts[via ?? 'missing'] += 1;
    }
    return {
      checkInCount: counts.checkIn,
      manualCount: counts.manual,
      missingCount: counts.missing,
      attendeeCount: people.length,
    };
  },
);

/** The totals together with the lists of the admin's live screen. */
export const selectLiveCount = createAppSelector(
  [selectLiveTotals, selectExpectedPeople, selectSightings, selectLiveSheet],
  (totals, people, sightings, sheet): LiveCount => {
    const arrivals: Arrival[] = [];
    const missing: Person[] = [];
    const withoutCheckIn: Person[] = [];
    for (const person of people) {
      const mark = getMark(sheet, person.memberNumber);
      const sighting = sightings.get(person.memberNumber);
      const via = getArrivalRoute(sighting !== undefined, mark);
      const isMarkedAbsent =
        mark?.source === 'manual' && mark.status === 'absent';
      if (via === 'checkIn') {
        const { arrivedAt, isNewPhone } = sighting ?? EARLIER_ROUND;
        arrivals.push({ person, via, arrivedAt, isNewPhone, isMarkedAbsent });
        continue;
      }
      withoutCheckIn.push(person);
      if (via === 'manual') {
        const arrivedAt = sheet?.edits[person.memberNumber]?.editedAt ?? 0;
        arrivals.push({
          person,
          via,
          arrivedAt,
          isNewPhone: false,
          isMarkedAbsent,
        });
      } else {
        missing.push(person);
      }
    }
    arrivals.sort((a, b) => b.arrivedAt - a.arrivedAt);
    return { ...totals, arrivals, missing, withoutCheckIn };
  },
);

export const selectIsMarkedPresent = (
  state: RootState,
  sessionId: string,
  { groupId, memberNumber }: Person,
) =>
  getMark(selectSheet(state, groupId, sessionId), memberNumber)?.status ===
  'present';
