import { StorageError } from '../../../src/services/errors';
import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);
let room;
let lead;
let attendee;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
  room = await openRoom({ attendeeCount: 1 });
  [lead, attendee] = room.phones;
  await room.setInternet('offline');
});

afterEach(() => jest.restoreAllMocks());

test('an attendee with full storage is counted and told', async () => {
  attendee.storage.isFull = true;

  await room.capture(lead, [attendee]);
  await room.runFor(30_000);

  expect(attendee.listNotificationTitles()).toEqual(['Present']);
});

test('a phone whose keychain rejects writes is counted with the keys in memory', async () => {
  const phone = await room.createPhone(await room.createMember());
  jest
    .spyOn(phone.keychain, 'write')
    .mockRejectedValue(new Error('Keychain is locked'));
  await phone.openApp();
  await phone.signIn();

  await room.capture(lead, [phone]);

  await room.expectValue(() => phone.listNotificationTitles(), ['Present']);
});

describe('a lead whose storage fills mid-round', () => {
  beforeEach(async () => {
    await lead.startCapture();
    await room.waitUntilConfirmed([attendee]);
    lead.storage.isFull = true;
  });

  test('is told so by "End now"', () => {
    expect(() => lead.endCapture()).toThrow(StorageError);
  });

  test('closes the round once there is space, also across a relaunch', async () => {
    await room.runFor(155_000);
    await lead.restartApp();

    lead.storage.isFull = false;

    await room.expectValue(() => lead.getRecords(), {
      [attendee.userId]: 'present/auto',
    });
  });
});
