import type { Unsubscribe } from '../../device/subscription';
import type { Command, IssuedCommand } from '../../domain/commands/command';
import { Refusal } from '../../domain/refusal';
import { applyLocally } from '../../redux/overlay/outbox-overlay';
import { selectQueuedStates } from '../../redux/selectors/group-state-selectors';
import { selectOutbox } from '../../redux/selectors/sync-selectors';
import { statusChanged } from '../../redux/slices/status-slice';
import type {
  CommandEntry,
  OutboxEntry,
  ProfileFields,
} from '../../redux/slices/table-rows';
import { createRandomId, type AccountContext } from '../context';
import { createEmitter } from '../emitter';
import { ConnectionError } from '../errors';
import { createRetryingTask } from './retrying-task';
import { storeChanges } from './store-changes';

/** Called before the entry leaves the outbox. `refusal` is null if it was accepted. */
type SettleHandler = (entry: OutboxEntry, refusal: Refusal | null) => void;

/** The queue of changes: stored, shown at once, sent in order and retried until answered. */
export interface Outbox {
  /** Queues a command that passes its checks on this phone; otherwise throws a Refusal. */
  submit(groupId: string, command: Command): CommandEntry;
  /** Queues a command unchecked, for captured data that only the server may turn down. */
  enqueue(groupId: string, command: Command): CommandEntry;
  enqueueProfile(fields: ProfileFields): void;
  /** Sends the queue, then a command that needs a connection and is never queued. */
  sendNow(groupId: string, command: Command): Promise<void>;
  /** Resolves once the queue is empty; rejects with a ConnectionError if sending fails. */
  flush(): Promise<void>;
  onSettled(handler: SettleHandler): Unsubscribe;
}

export function createOutbox(context: AccountContext): Outbox {
  const { api, backend, clock, store, tables, userId } = context;
  const settlements = createEmitter<Parameters<SettleHandler>>();
  const getEntries = () => selectOutbox(store.getState());
  const getNextSequence = () => (getEntries().at(-1)?.sequence ?? 0) + 1;

  function createEntry(groupId: string, command: Command): CommandEntry {
    return {
      kind: 'command',
      id: createRandomId(context),
      sequence: getNextSequence(),
      issuedAt: clock.getServerTime(),
      unverifiedOffsetMs: clock.isCalibrated() ? null : clock.getOffset(),
      groupId,
      command,
    };
  }

  async function sendCommand(entry: CommandEntry): Promise<void> {
    const { id, groupId, issuedAt, command, unverifiedOffsetMs } = entry;
    const issued: IssuedCommand = { id, groupId, issuedAt, command };
    // With the entry's own offset, so that the server sees the error in the entry's times.
    const sentAt =
      unverifiedOffsetMs === null
        ? null
        : clock.getSteadyTime() + unverifiedOffsetMs;
    const request = { ...issued, sentAt };
    await storeChanges(context, await api.call('runCommand', request));
  }

  async function sendEntry(entry: OutboxEntry): Promise<Refusal | null> {
    try {
      await (entry.kind === 'command'
        ? sendCommand(entry)
        : api.runRequest(() => backend.updateUser(userId, entry.fields)));
      return null;
    } catch (error) {
      if (error instanceof Refusal) {
        return error;
      }
      if (error instanceof ConnectionError) {
        store.dispatch(statusChanged({ isServerReachable: false }));
      }
      throw error;
    }
  }

  async function sendOldestEntry(): Promise<void> {
    const [entry] = getEntries();
    if (entry) {
      const refusal = await sendEntry(entry);
      settlements.emit(entry, refusal);
      tables.remove('outbox', [entry.id]);
      store.dispatch(statusChanged({ isServerReachable: true }));
    }
  }

  const sender = createRetryingTask(
    context,
    () => getEntries().length > 0,
    sendOldestEntry,
  );

  function addEntry<Entry extends OutboxEntry>(entry: Entry): Entry {
    tables.put('outbox', entry);
    sender.trigger();
    return entry;
  }

  return {
    submit(groupId, command) {
      const state = selectQueuedStates(store.getState())[groupId];
      if (!state) {
        throw new Refusal('notMember', `group ${groupId} is not on this phone`);
      }
      const entry = createEntry(groupId, command);
      applyLocally(state, entry, userId);
      return addEntry(entry);
    },
    enqueue: (groupId, command) => addEntry(createEntry(groupId, command)),
    enqueueProfile(fields) {
      const id = createRandomId(context);
      addEntry({ kind: 'profile', id, sequence: getNextSequence(), fields });
    },
    async sendNow(groupId, command) {
      await sender.run();
      await sendCommand(createEntry(groupId, command));
    },
    flush: sender.run,
    onSettled: settlements.subscribe,
  };
}
