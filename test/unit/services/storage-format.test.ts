import { selectGroupSummaries } from '../../../src/redux/selectors/group-selectors';
import { selectOwnStatistics } from '../../../src/redux/selectors/statistics-selectors';
import storageV1 from '../../fixtures/storage-v1.json';
import { createMemoryCloud } from '../../support/room/memory-cloud';
import { TestRoom } from '../../support/room/test-room';

// The fixture holds a synced session with a queued edit, a queued round and a running round.
async function restorePhone({ storage, keychain }) {
  const room = new TestRoom(createMemoryCloud());
  room.skipTime(600_000);
  const phone = await room.createPhone();
  await phone.setInternet('offline');
  Object.entries(storage).forEach(entry => phone.storage.entries.set(...entry));
  Object.entries(keychain).forEach(entry =>
    phone.keychain.entries.set(...entry),
  );
  return phone;
}

test("version 1 of an admin's cache, outbox and running round opens whole", async () => {
  const phone = await restorePhone(storageV1.admin);

  await phone.openApp();

  const [{ group }] = phone.select(selectGroupSummaries);
  await phone.account.exports.exportGroup(group.id);
  expect(phone.parseSharedCsv().slice(1)).toEqual([
    ['Ben Carter', 'P', 'P', 'P', '100.0'],
    ['Chloe Nguyen', 'P', 'A', 'A', '33.3'],
  ]);
});

test("version 1 of an attendee's results opens whole", async () => {
  const phone = await restorePhone(storageV1.attendee);

  await phone.openApp();

  expect(phone.select(selectOwnStatistics)).toMatchObject([
    { presentCount: 3, absentCount: 0 },
  ]);
});

test('storage of a later version is refused and left untouched', async () => {
  const storage = { ...storageV1.admin.storage, formatVersion: '2' };
  const phone = await restorePhone({ storage, keychain: {} });

  await expect(phone.openApp()).rejects.toThrow('format version is 2');

  expect(Object.fromEntries(phone.storage.entries)).toEqual(storage);
});
