import { selectIsCountedPhone } from '../../../src/redux/selectors/device-selectors';
import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);

async function switchAccount(room, phone, user) {
  await phone.services.auth.signOut();
  await phone.signIn(user);
  await room.waitUntilLoaded(phone);
}

describe("an account's second phone", () => {
  async function signInOnSecondPhone() {
    const room = await openRoom({ attendeeCount: 1 });
    const [lead, oldPhone] = room.phones;
    await oldPhone.setInternet('offline');
    return {
      room,
      lead,
      oldPhone,
      newPhone: await room.addPhone(oldPhone.user),
    };
  }

  test('is not counted until it is claimed', async () => {
    const { room, lead, oldPhone, newPhone } = await signInOnSecondPhone();
    oldPhone.setBluetooth(false);

    await lead.startCapture();
    await room.runFor(20_000);

    expect(newPhone.select(selectIsCountedPhone)).toBe(false);
    expect(lead.getLiveCount().checkInCount).toBe(0);
  });

  test('once claimed, ends the counting of the old phone', async () => {
    const { room, lead, newPhone } = await signInOnSecondPhone();
    await room.waitFor(newPhone.account.keys.claimPhone());
    newPhone.setBluetooth(false);

    await lead.startCapture();
    await room.runFor(20_000);

    expect(lead.getLiveCount().checkInCount).toBe(0);
  });

  test('once claimed, shows as a new phone the first time only', async () => {
    const { room, lead, newPhone } = await signInOnSecondPhone();
    await room.waitFor(newPhone.account.keys.claimPhone());
    const flags = [];

    for (const sessionId of room.sessionIds) {
      await lead.startCapture(sessionId);
      await room.runFor(20_000);
      flags.push(lead.getLiveCount().arrivals[0].isNewPhone);
      lead.endCapture();
    }

    expect(flags).toEqual([true, false]);
  });
});

test('one install answers a round for one account, across a sign-out', async () => {
  const room = await openRoom({ attendeeCount: 1 });
  const [lead, phone] = room.phones;
  const absentFriend = await room.createMember();
  await lead.startCapture();
  await room.waitUntilConfirmed([phone]);

  await switchAccount(room, phone, absentFriend);
  await room.runFor(20_000);

  expect(phone.getCheckInState()).toBe('blocked');
  expect(lead.getLiveCount().checkInCount).toBe(1);
});

describe('a phone with Android 11', () => {
  async function addOldPhone() {
    const room = await openRoom({ attendeeCount: 0 });
    const phone = await room.addPhone(await room.createMember(), {
      model: 'android11',
    });
    await room.runFor(1_000);
    return { room, lead: room.admins[0], phone };
  }

  test('is counted by itself while the cloud says that capture is open', async () => {
    const { room, lead } = await addOldPhone();

    await lead.startCapture();

    await room.expectValue(() => lead.getLiveCount().checkInCount, 1);
  });

  test('is counted offline after "I\'m here"', async () => {
    const { room, lead, phone } = await addOldPhone();
    await room.setInternet('offline');
    await lead.startCapture();

    phone.account.capture.announcePresence(room.groupId);

    await room.expectValue(() => lead.getLiveCount().checkInCount, 1);
  });

  test('is counted when it joins the group mid-round', async () => {
    const room = await openRoom({ attendeeCount: 0 });
    const [lead] = room.admins;
    const phone = await room.addPhone(await room.createUser(), {
      model: 'android11',
    });
    await lead.startCapture();

    await phone.joinGroup();

    await room.expectValue(() => lead.getLiveCount().checkInCount, 1);
  });

  test('is counted in a second offline round by a lead who has never synced it', async () => {
    const room = await openRoom({ attendeeCount: 0 });
    const [lead] = room.admins;
    await lead.setInternet('offline');
    const phone = await room.addPhone(await room.createMember(), {
      model: 'android11',
    });
    const checkInCounts = [];

    for (const sessionId of room.sessionIds) {
      await lead.startCapture(sessionId);
      phone.account.capture.announcePresence(room.groupId);
      await room.runFor(40_000);
      checkInCounts.push(lead.getLiveCount().checkInCount);
      lead.endCapture();
    }

    expect(checkInCounts).toEqual([1, 1]);
  });

  test('cannot announce a second account', async () => {
    const { room, phone } = await addOldPhone();
    phone.account.capture.announcePresence(room.groupId);

    await switchAccount(room, phone, await room.createMember());

    expect(() => phone.account.capture.announcePresence(room.groupId)).toThrow(
      'Another account',
    );
  });
});
