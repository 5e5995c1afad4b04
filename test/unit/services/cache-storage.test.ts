import { MemoryStorage } from '../../../dev/stand-ins/memory-storage';
import { createCacheStorage } from '../../../src/services/storage/cache-storage';

const KEY = 'persist:cache';
const CACHE = {
  hasLoadedMemberships: true,
  ownMemberships: { first: { role: 'admin' }, second: { role: 'attendee' } },
  groups: { first: { cursors: { sheets: 1 } }, second: { cursors: {} } },
};

async function createFilledStorage() {
  const storage = new MemoryStorage();
  await createCacheStorage(storage).setItem(KEY, CACHE);
  return storage;
}

test('a later launch reads the cache as it was written', async () => {
  const storage = await createFilledStorage();

  expect(await createCacheStorage(storage).getItem(KEY)).toEqual(CACHE);
});

test('a change to one group rewrites no other group', async () => {
  const storage = await createFilledStorage();
  const cacheStorage = createCacheStorage(storage);
  const cache = await cacheStorage.getItem(KEY);
  const setSpy = jest.spyOn(storage, 'set');

  const groups = { ...cache.groups, second: { cursors: { records: 2 } } };
  await cacheStorage.setItem(KEY, { ...cache, groups });

  expect(setSpy.mock.calls.map(([key]) => key)).toEqual(['groups/second', KEY]);
});

test('an ended membership is kept without its documents', async () => {
  const storage = await createFilledStorage();
  const cache = {
    ...CACHE,
    ownMemberships: { ...CACHE.ownMemberships, second: { active: false } },
    groups: { first: CACHE.groups.first },
  };

  await createCacheStorage(storage).setItem(KEY, cache);

  expect(await createCacheStorage(storage).getItem(KEY)).toStrictEqual(cache);
});

test('an interrupted first write leaves whole groups, not marked as loaded', async () => {
  const storage = new MemoryStorage();
  jest.spyOn(storage, 'set').mockImplementationOnce((key, value) => {
    storage.entries.set(key, value);
    storage.isFull = true;
  });

  await expect(createCacheStorage(storage).setItem(KEY, CACHE)).rejects.toThrow(
    'full',
  );

  expect(await createCacheStorage(storage).getItem(KEY)).toEqual({
    ownMemberships: { first: CACHE.ownMemberships.first },
    groups: { first: CACHE.groups.first },
  });
});

test('removing the cache erases every group', async () => {
  const storage = await createFilledStorage();

  await createCacheStorage(storage).removeItem(KEY);

  expect(storage.getAllKeys()).toEqual([]);
});
