import { selectIsUnsynced } from '../../../src/redux/selectors/session-selectors';
import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);

describe('when the lead cannot scan', () => {
  async function countNowThroughCoAdmin() {
    const room = await openRoom({ adminCount: 3, attendeeCount: 1 });
    const [creator, coAdmin, otherAdmin, attendee] = room.phones;
    creator.setBluetooth(false);
    await otherAdmin.kill();
    const lead = await room.addPhone(creator.user, { model: 'android11' });
    await room.setInternet('offline', [lead, coAdmin, attendee]);
    const sessionId = await lead.countNow();
    await room.waitUntilConfirmed([attendee]);
    lead.endCapture();
    await room.runFor(70_000);
    const expected = { [attendee.userId]: 'present/auto' };
    return { room, creator, otherAdmin, lead, coAdmin, sessionId, expected };
  }

  test('the co-admin shows whom it counted as present, offline', async () => {
    const { coAdmin, sessionId, expected } = await countNowThroughCoAdmin();

    expect(coAdmin.getRecords(sessionId)).toEqual(expected);
  });

  test("the co-admin's check-ins wait for the lead if the seal has gone stale", async () => {
    const { room, creator, otherAdmin, lead, coAdmin, sessionId, expected } =
      await countNowThroughCoAdmin();
    await creator.setRole(otherAdmin, 'attendee');

    await coAdmin.setInternet('online');
    await room.runFor(5_000);
    await room.syncPhone(lead);

    await room.expectValue(() => room.readCloudRecords(sessionId), expected);
  });
});

describe('when the lead never returns', () => {
  async function loseLeadAfterOneCheckIn() {
    const room = await openRoom({ adminCount: 2, attendeeCount: 1 });
    const [lead, coAdmin, attendee] = room.phones;
    await lead.startCapture();
    await room.runFor(15_000);
    await lead.kill();
    await coAdmin.setInternet('offline');
    await room.runFor(150_000);
    return { room, coAdmin, attendee };
  }

  test('a co-admin who closes the round offline keeps the check-ins that it heard', async () => {
    const { coAdmin, attendee } = await loseLeadAfterOneCheckIn();

    coAdmin.closeOverdueSession();

    expect(coAdmin.getRecords()).toEqual({ [attendee.userId]: 'present/auto' });
  });

  test('"Not yet synced" clears once that close has reached the cloud', async () => {
    const { room, coAdmin, attendee } = await loseLeadAfterOneCheckIn();
    coAdmin.closeOverdueSession();

    await room.syncPhone(coAdmin);

    await room.expectValue(
      () => attendee.selectInGroup(selectIsUnsynced),
      false,
    );
  });
});
