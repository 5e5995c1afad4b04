import { createPeople } from '../seed/people';
import type { SeededAccount } from '../seed/seed-accounts';
import { getSeatPosition } from './floor-layout';
import type { PhoneSetup, Room } from './room';
import type { PhoneLabel } from './room-phone';

const ADMIN_COUNT = 2;

/** The admins come first. */
const SAMPLE_PHONES: (PhoneSetup & PhoneLabel)[] = [
  { name: 'Priya Nair', description: 'Admin', model: 'ios', position: [6, 14] },
  { name: 'Marcus Bell', description: 'Co-admin', position: [8, 27] },
  {
    name: 'Ana Silva',
    description: 'Attendee, in the front row',
    model: 'ios',
    position: [18, 10],
    internet: 'offline',
  },
  {
    name: 'Tom Weber',
    description: 'Attendee, by the door',
    position: [33, 21],
    internet: 'offline',
  },
  {
    name: 'Lena Park',
    description: 'Attendee, needs a relay',
    model: 'ios',
    position: [58, 18],
    internet: 'offline',
  },
  {
    name: 'Omar Diallo',
    description: 'Attendee, online at home',
    position: [103, 18],
  },
];

export interface SampleClass {
  groupId: string;
  joinCode: string;
  accounts: SeededAccount[];
}

/** Seeds a new group and adds its members' phones, so each page load starts afresh. */
export async function addSampleClass(room: Room): Promise<SampleClass> {
  const accounts = await room.callServer(
    'seedAccounts',
    SAMPLE_PHONES.map(({ name }) => name),
  );
  const { group } = await room.callServer('seedGroup', {
    name: 'Bio 101',
    description: 'Introduction to biology, in the main lecture hall.',
    admins: accounts.slice(0, ADMIN_COUNT),
    attendees: accounts.slice(ADMIN_COUNT),
    sessions: { closedCount: 4, scheduledCount: 1 },
  });
  await room.addPhones(
    SAMPLE_PHONES.map((setup, index) => ({
      ...setup,
      userId: accounts[index]?.userId,
    })),
  );
  return { groupId: group.id, joinCode: group.joinCode, accounts };
}

/** Enrols `count` more attendees and seats them in the hall with no internet. */
export async function addCrowd(
  room: Room,
  groupId: string,
  count: number,
): Promise<void> {
  const firstIndex = room.crowd.get().length;
  const people = createPeople(firstIndex + count).slice(firstIndex);
  const accounts = await room.callServer(
    'seedAccounts',
    people.map(({ displayName }) => displayName),
  );
  await room.callServer('seedAttendees', groupId, accounts);
  await Promise.all(
    accounts.map(({ userId }, index) =>
      room.addCrowdPhone({
        userId,
        model: index % 2 === 0 ? 'ios' : 'android',
        position: getSeatPosition(firstIndex + index),
        internet: 'offline',
      }),
    ),
  );
}

export function addFreshPhone(room: Room): Promise<void> {
  const phoneNumber = room.phones.get().length + 1;
  return room.addPhones([
    {
      name: `Phone ${phoneNumber}`,
      description: 'Fresh install',
      permission: 'undetermined',
      position: getSeatPosition(phoneNumber),
    },
  ]);
}
