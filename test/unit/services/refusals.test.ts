import { selectGroup } from '../../../src/redux/selectors/group-selectors';
import { selectSheet } from '../../../src/redux/selectors/session-selectors';
import {
  selectRefusedChanges,
  selectRefusedResults,
} from '../../../src/redux/selectors/sync-selectors';
import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);
let room;
let creator;
let coAdmin;
let attendee;

beforeEach(async () => {
  room = await openRoom({ adminCount: 2, attendeeCount: 1 });
  [creator, coAdmin, attendee] = room.phones;
  creator.setBluetooth(false);
});

const demoteCoAdmin = () => creator.setRole(coAdmin, 'attendee');

async function exportRefusedResult() {
  const [{ id }] = coAdmin.select(selectRefusedResults);
  await coAdmin.account.exports.exportRefusedResult(id);
  return coAdmin.parseSharedCsv().slice(1);
}

test('a refused change is rolled back and reported', async () => {
  await coAdmin.setInternet('offline');
  coAdmin.account.groups.updateGroup(room.groupId, {
    name: 'Chem',
    description: '',
  });
  expect(coAdmin.selectInGroup(selectGroup).name).toBe('Chem');
  await demoteCoAdmin();

  await room.syncPhone(coAdmin);

  expect(coAdmin.selectInGroup(selectGroup).name).toBe('Bio 101');
  expect(coAdmin.select(selectRefusedChanges)).toMatchObject([
    { changeType: 'updateGroup', refusal: 'notAdmin' },
  ]);
});

test('refused results stay on the phone and can be exported', async () => {
  await coAdmin.setInternet('offline');
  await room.waitFor(
    creator.account.groups.removeMember(room.groupId, coAdmin.userId),
  );
  await room.capture(coAdmin, [attendee]);

  await room.syncPhone(coAdmin);
  await coAdmin.restartApp();

  expect(await exportRefusedResult()).toEqual([
    [attendee.user.displayName, 'present', 'auto', ''],
  ]);
});

test('a lead who is demoted mid-round keeps what was confirmed', async () => {
  await coAdmin.startCapture();
  await room.waitUntilConfirmed([attendee]);

  await demoteCoAdmin();
  await room.runFor(3_000);

  expect(await exportRefusedResult()).toEqual([
    [attendee.user.displayName, 'present', 'auto', ''],
  ]);
});

test("a demoted admin's phone drops the other members' records", async () => {
  await room.capture(coAdmin, [attendee]);
  await room.waitUntilSent([coAdmin]);

  await demoteCoAdmin();
  await room.runFor(2_000);

  expect(coAdmin.selectInGroup(selectSheet, room.sessionId)).toBeUndefined();
});

test('a role change says that it needs a connection', async () => {
  await creator.setInternet('offline');

  await expect(demoteCoAdmin()).rejects.toMatchObject({
    name: 'ConnectionError',
  });
});

test('signing out mid-round keeps the confirmed check-ins for the next sign-in', async () => {
  await room.setInternet('offline');
  await coAdmin.startCapture();
  await room.waitUntilConfirmed([attendee]);
  await coAdmin.services.auth.signOut();

  await coAdmin.setInternet('online');
  await coAdmin.signIn();

  await room.expectValue(() => room.readCloudRecords(), {
    [attendee.userId]: 'present/auto',
  });
});

test('a refused result survives a later capture of the same session', async () => {
  await room.setInternet('offline', [coAdmin, attendee]);
  await room.capture(coAdmin, [attendee]);
  await attendee.kill();
  await demoteCoAdmin();
  await room.syncPhone(coAdmin);
  await creator.setRole(coAdmin, 'admin');
  await room.runFor(5_000);

  await room.capture(coAdmin, []);
  await room.waitUntilSent([coAdmin]);

  expect(await exportRefusedResult()).toEqual([
    [attendee.user.displayName, 'present', 'auto', ''],
  ]);
});
