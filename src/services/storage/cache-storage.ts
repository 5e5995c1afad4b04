import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '../../device/storage';
import type { Membership } from '../../domain/models';
import type { CachedGroup, CacheState } from '../../redux/slices/cache-slice';
import { clearStorage, createScopedStorage } from './scoped-storage';
import { createStoredValue } from './stored-value';

/** One value, so that a crash cannot separate the documents from their cursors or the role. */
interface StoredGroup {
  ownMembership: Membership;
  /** Absent once the membership has ended. */
  cached?: CachedGroup;
}

type GroupFields = Pick<CacheState, 'ownMemberships' | 'groups'>;

/**
 * A redux-persist engine for the unserialized cache. Each group has its own key, so a write
 * costs the size of the changed group and not of all of them.
 */
export function createCacheStorage(storage: KeyValueStorage): Storage {
  const groupStorage = createScopedStorage(storage, 'groups');
  const writtenGroups = new Map<string, StoredGroup>();

  function readGroups(): GroupFields {
    const fields: GroupFields = { ownMemberships: {}, groups: {} };
    for (const groupId of groupStorage.getAllKeys()) {
      const stored = createStoredValue<StoredGroup>(
        groupStorage,
        groupId,
      ).read()!;
      writtenGroups.set(groupId, stored);
      fields.ownMemberships[groupId] = stored.ownMembership;
      if (stored.cached) {
        fields.groups[groupId] = stored.cached;
      }
    }
    return fields;
  }

  function writeChangedGroups({ ownMemberships, groups }: GroupFields): void {
    for (const [groupId, ownMembership] of Object.entries(ownMemberships)) {
      const stored = { ownMembership, cached: groups[groupId] };
      const written = writtenGroups.get(groupId);
      if (
        written?.ownMembership !== ownMembership ||
        written.cached !== stored.cached
      ) {
        createStoredValue(groupStorage, groupId).write(stored);
        writtenGroups.set(groupId, stored);
      }
    }
  }

  return {
    async getItem(key: string) {
      const otherFields = createStoredValue<object>(storage, key).read();
      return { ...otherFields, ...readGroups() };
    },
    async setItem(key: string, state: CacheState) {
      const { ownMemberships, groups, ...otherFields } = state;
      writeChangedGroups({ ownMemberships, groups });
      // Last, so that `hasLoadedMemberships` is never stored ahead of the memberships.
      createStoredValue(storage, key).write(otherFields);
    },
    async removeItem(key: string) {
      storage.remove(key);
      clearStorage(groupStorage);
      writtenGroups.clear();
    },
  };
}
