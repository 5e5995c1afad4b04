import { AUTO_PRESENT } from '../../../src/domain/attendance/mark';
import {
  parseSealedResult,
  sealResult,
} from '../../../src/domain/mesh/sealed-result';
import { selectQueuedCommands } from '../../../src/redux/selectors/sync-selectors';
import { createEmulatorCloud } from '../../support/room/emulator-cloud';
import { createRoomFactory, OUT_OF_RANGE } from '../../support/room/test-room';

const openRoom = createRoomFactory(createEmulatorCloud);

async function captureWithoutLeadUpload() {
  const room = await openRoom({ adminCount: 2, attendeeCount: 3 });
  const [lead, otherAdmin] = room.admins;
  const [carrier, absentee, markedByHand] = room.attendees;
  [otherAdmin, absentee, markedByHand].forEach(phone =>
    phone.setPosition(OUT_OF_RANGE),
  );
  await room.setInternet('offline', [lead, carrier]);
  await lead.startCapture();
  lead.setStatus(markedByHand, 'present');
  room.skipTime(20_000);
  lead.endCapture();
  room.skipTime(30_000);
  return { room, otherAdmin, carrier, absentee, markedByHand };
}

test("one attendee's upload brings the records to the other admin", async () => {
  const { room, otherAdmin, carrier, absentee, markedByHand } =
    await captureWithoutLeadUpload();

  await carrier.setInternet('online');

  await room.expectValue(() => otherAdmin.getRecords(), {
    [carrier.userId]: 'present/auto',
    [absentee.userId]: 'absent/auto',
    [markedByHand.userId]: 'present/manual',
  });
});

test('an altered result is refused', async () => {
  const { room, otherAdmin, carrier } = await captureWithoutLeadUpload();
  const [{ id, command }] = carrier.select(selectQueuedCommands);
  const storageKey = carrier.storage.getAllKeys().find(key => key.endsWith(id));
  await carrier.kill();
  const altered = sealResult(
    {
      ...parseSealedResult(command.sealedResult),
      marks: Array(5).fill(AUTO_PRESENT),
    },
    '00'.repeat(32),
  );
  const entryText = carrier.storage.getString(storageKey);
  carrier.storage.set(
    storageKey,
    entryText.replace(command.sealedResult, altered),
  );

  await carrier.openApp();
  await room.syncPhone(carrier);

  expect(await room.readCloudRecords()).toEqual({});
  expect(otherAdmin.getPhase()).toBe('scheduled');
});
