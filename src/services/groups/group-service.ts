import type { Unsubscribe } from '../../device/subscription';
import type { GroupChanges } from '../../domain/api';
import {
  displayNameSchema,
  groupDetailsSchema,
  joinCodeSchema,
  type GroupDetails,
} from '../../domain/inputs';
import type { Role } from '../../domain/models';
import { selectRole } from '../../redux/selectors/group-selectors';
import { createRandomId, type AccountContext } from '../context';
import { logError } from '../errors';
import type { KeyService } from '../keys/key-service';
import { listenFromCursor } from '../sync/cloud-listeners';
import type { Outbox } from '../sync/outbox';
import { storeChanges } from '../sync/store-changes';

/** Methods that return a promise need a connection; the others go through the outbox. */
export interface GroupService {
  /** Resolves to the group's id, as does `joinGroup`. */
  createGroup(details: GroupDetails): Promise<string>;
  joinGroup(joinCode: string): Promise<string>;
  updateGroup(groupId: string, details: GroupDetails): void;
  regenerateJoinCode(groupId: string): Promise<void>;
  deleteGroup(groupId: string): Promise<void>;
  /** Adds someone who has no phone. */
  addMember(groupId: string, displayName: string): void;
  setRole(groupId: string, userId: string, role: Role): Promise<void>;
  removeMember(groupId: string, userId: string): Promise<void>;
  leaveGroup(groupId: string): Promise<void>;
  /** Loads the roster for an attendee, for as long as it is on screen. */
  watchRoster(groupId: string): Unsubscribe;
}

export function createGroupService(
  context: AccountContext,
  outbox: Outbox,
  keys: KeyService,
): GroupService {
  const { api, store } = context;
  // Kept until a creation is answered, so that trying again after a lost reply makes one group.
  const pendingGroupIds = new Map<string, string>();

  async function enterGroup(changes: GroupChanges): Promise<string> {
    await storeChanges(context, changes);
    // The next capture may be offline. A failure is retried in the background.
    await keys.ensureCurrent().catch(logError);
    return changes.group.id;
  }

  return {
    async createGroup(input) {
      const details = groupDetailsSchema.parse(input);
      const groupId =
        pendingGroupIds.get(details.name) ?? createRandomId(context);
      pendingGroupIds.set(details.name, groupId);
      await outbox.flush();
      const changes = await api.call('createGroup', { groupId, details });
      pendingGroupIds.delete(details.name);
      return enterGroup(changes);
    },
    async joinGroup(input) {
      const joinCode = joinCodeSchema.parse(input);
      await outbox.flush();
      return enterGroup(await api.call('joinGroup', { joinCode }));
    },
    updateGroup(groupId, input) {
      const details = groupDetailsSchema.parse(input);
      outbox.submit(groupId, { type: 'updateGroup', details });
    },
    async regenerateJoinCode(groupId) {
      const changes = await api.call('regenerateJoinCode', { groupId });
      await storeChanges(context, changes);
    },
    async deleteGroup(groupId) {
      await outbox.flush();
      await storeChanges(context, await api.call('deleteGroup', { groupId }));
    },
    addMember(groupId, input) {
      outbox.submit(groupId, {
        type: 'addMember',
        userId: createRandomId(context),
        displayName: displayNameSchema.parse(input),
      });
    },
    setRole: (groupId, userId, role) =>
      outbox.sendNow(groupId, { type: 'setRole', userId, role }),
    removeMember: (groupId, userId) =>
      outbox.sendNow(groupId, { type: 'removeMember', userId }),
    leaveGroup: groupId => outbox.sendNow(groupId, { type: 'leaveGroup' }),
    watchRoster: groupId =>
      selectRole(store.getState(), groupId) === 'attendee'
        ? listenFromCursor(context, groupId, 'memberships')
        : () => {},
  };
}
