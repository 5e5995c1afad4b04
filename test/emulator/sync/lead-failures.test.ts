import { millisecondsInHour } from 'date-fns/constants';
import { createEmulatorCloud } from '../../support/room/emulator-cloud';
import { createRoomFactory, OUT_OF_RANGE } from '../../support/room/test-room';

const openRoom = createRoomFactory(createEmulatorCloud);

describe("the lead's app is killed at 60 s", () => {
  async function killLeadAfterOneCheckIn() {
    const room = await openRoom();
    const [lead] = room.admins;
    const [early, late] = room.attendees;
    await room.setInternet('offline');
    late.setPosition(OUT_OF_RANGE);
    await lead.startCapture();
    room.skipTime(60_000);
    expect(early.getCheckInState()).toBe('confirmed');
    await lead.kill();
    early.setPosition(OUT_OF_RANGE);
    late.setPosition([2, 0]);
    return { room, lead, early, late };
  }

  test('relaunched at 90 s, the round resumes and ends at 150 s', async () => {
    const { room, lead, early, late } = await killLeadAfterOneCheckIn();
    room.skipTime(30_000);

    await lead.openApp();
    room.skipTime(59_000);
    expect(lead.getPhase()).toBe('capturing');
    room.skipTime(1_100);
    expect(lead.getPhase()).toBe('closed');

    await room.syncPhone(lead);
    expect(await room.readCloudRecords()).toEqual({
      [early.userId]: 'present/auto',
      [late.userId]: 'present/auto',
    });
  });

  test('relaunched an hour later, everyone confirmed is present', async () => {
    const { room, lead, early, late } = await killLeadAfterOneCheckIn();
    await Promise.all([early.kill(), late.kill()]);
    room.skipTime(millisecondsInHour);
    lead.clock.reboot();

    await lead.openApp();

    await room.syncPhone(lead);
    expect(await room.readCloudRecords()).toEqual({
      [early.userId]: 'present/auto',
      [late.userId]: 'absent/auto',
    });
  });
});

describe('the lead starts online, then loses the connection', () => {
  async function runRoundAfterDisconnect() {
    const room = await openRoom({ adminCount: 2 });
    const [lead, otherAdmin] = room.admins;
    const [present, absentee] = room.attendees;
    otherAdmin.setPosition(OUT_OF_RANGE);
    absentee.setPosition(OUT_OF_RANGE);
    await lead.startCapture();
    await room.waitUntil(() =>
      room.phones.every(phone => phone.getLiveRound()),
    );
    await lead.setInternet('offline');
    await room.waitUntilConfirmed([present]);
    // Out of range of the result, so that no peer uploads it.
    present.setPosition([0, 5_000]);
    room.skipTime(150_000);
    return { room, otherAdmin, present, absentee };
  }

  /** The emulator's clock cannot be advanced, so the stored round is moved back instead. */
  async function backdateCloudRound(room, durationMs) {
    const reference = room.cloud.server.collections.sessions.doc(
      room.sessionId,
    );
    const [round] = Object.values((await reference.get()).data().rounds);
    await reference.update({
      [`rounds.${round.id}.startedAt`]: round.startedAt - durationMs,
    });
  }

  test('nobody is told "Absent" and the session waits for results', async () => {
    const { otherAdmin, present, absentee } = await runRoundAfterDisconnect();

    expect(present.listNotificationTitles()).toEqual(['Present']);
    expect(absentee.listNotificationTitles()).toEqual([]);
    expect(absentee.getPhase()).toBe('overdue');
    expect(otherAdmin.getPhase()).toBe('overdue');
  });

  test('the next session can start once the window has passed', async () => {
    const { room, otherAdmin } = await runRoundAfterDisconnect();
    await backdateCloudRound(room, 150_000);
    const nextSessionId = room.sessionIds[1];

    await otherAdmin.startCapture(nextSessionId);

    await room.expectValue(async () => {
      const [session] = await room.readCloud('sessions', 'id', nextSessionId);
      return session.state;
    }, 'capturing');
  });
});

describe.each([
  ['lead', 0],
  ['attendee', 1],
])("the %s's clock", (_role, phoneIndex) => {
  test.each([
    ['is an hour fast', millisecondsInHour, millisecondsInHour],
    ['is an hour slow', -millisecondsInHour, -millisecondsInHour],
    ['jumps forward mid-round', 0, millisecondsInHour],
    ['jumps back mid-round', 0, -millisecondsInHour],
  ])(
    '%s: the round lasts 150 s with the same records',
    async (_name, initialErrorMs, laterErrorMs) => {
      const room = await openRoom();
      const [lead, present, absentee] = room.phones;
      const wrongPhone = room.phones[phoneIndex];
      absentee.setPosition(OUT_OF_RANGE);
      await room.setInternet('offline');
      await wrongPhone.kill();
      wrongPhone.clock.setWallError(initialErrorMs);
      wrongPhone.clock.reboot();
      await wrongPhone.openApp();

      await lead.startCapture();
      room.skipTime(500);
      wrongPhone.clock.setWallError(laterErrorMs);
      room.skipTime(148_000);
      expect([lead.getPhase(), present.getPhase()]).toEqual([
        'capturing',
        'capturing',
      ]);
      room.skipTime(1_600);
      expect(lead.getPhase()).toBe('closed');
      room.skipTime(10_000);

      await room.syncPhone(lead);
      const [session] = await room.readCloud('sessions', 'id', room.sessionId);
      expect(session.captureEndsAt - session.captureStartedAt).toBe(150_000);
      expect(Math.abs(Date.now() - session.closedAt)).toBeLessThan(120_000);
      expect(present.getOwnStatus()).toBe('present');
      expect(await room.readCloudRecords()).toEqual({
        [present.userId]: 'present/auto',
        [absentee.userId]: 'absent/auto',
      });
      expect(present.listNotificationTitles()).toEqual(['Present']);
    },
  );
});
