import { Refusal } from '../../domain/refusal';
import { createDefaultDetails } from '../../domain/session';
import { selectNeedsPrimer } from '../../redux/selectors/device-selectors';
import { selectLiveRound } from '../../redux/selectors/round-selectors';
import type { AccountContext } from '../context';
import { MissingKeysError, StorageError } from '../errors';
import type { UnsentResults } from '../export/unsent-results';
import type { KeyService } from '../keys/key-service';
import type { SessionService } from '../sessions/session-service';
import type { Outbox } from '../sync/outbox';
import { startBeacons } from './beacon';
import { startCheckInUploader } from './check-in-uploader';
import { createRoundEngine } from './engine/round-engine';
import { reconcileHeardRounds } from './heard-rounds';
import { createLeadJournal } from './lead-journal';
import { createLeadRounds } from './lead-rounds';
import { createRoundHost } from './round-host';

export interface CaptureService {
  /**
   * Resolves once the round is on the air: at once offline, within 2 s otherwise. Rejects
   * with the refusal `captureInProgress` if the group has a live round to join instead.
   */
  startCapture(groupId: string, sessionId: string): Promise<void>;
  /** Makes a session and starts it. Resolves to the session's id. */
  countNow(groupId: string): Promise<string>;
  /** The lead closes the group's live round; a co-admin asks the lead to. */
  endCapture(groupId: string): void;
  /** Closes every round that this phone leads. */
  endOwnRounds(): void;
  /** "I'm here", for a phone that cannot scan. */
  announcePresence(groupId: string): void;
}

interface CaptureDependencies {
  keys: KeyService;
  outbox: Outbox;
  sessions: SessionService;
  unsentResults: UnsentResults;
}

export function createCaptureService(
  context: AccountContext,
  { keys, outbox, sessions, unsentResults }: CaptureDependencies,
): CaptureService {
  const { clock, device, scope, store, tables } = context;
  const journal = createLeadJournal(context, outbox, unsentResults);
  const engine = createRoundEngine({
    transport: device.mesh,
    clock: device.clock,
    host: createRoundHost(context, outbox, journal),
  });
  scope.addCleanup(() => engine.dispose());

  // Opening the radio raises the iOS prompt, which must follow the primer.
  function updateEngineGroups(): void {
    const needsPrimer = selectNeedsPrimer(store.getState());
    engine.setGroups(needsPrimer ? [] : keys.listGroupKeys());
  }
  scope.addCleanup(keys.onChange(updateEngineGroups));
  scope.watch(selectNeedsPrimer, updateEngineGroups);

  const leadRounds = createLeadRounds(context, {
    engine,
    journal,
    keys,
    outbox,
  });
  const announcePresence = startBeacons(context, engine, keys);
  startCheckInUploader(context, outbox);
  reconcileHeardRounds(context, engine);

  function assertCanStart(groupId: string): void {
    const round = selectLiveRound(store.getState(), groupId);
    if (round) {
      throw new Refusal('captureInProgress', `round ${round.roundId} is live`);
    }
    if (!keys.hasAdminKeys(groupId)) {
      throw new MissingKeysError(groupId);
    }
  }

  return {
    announcePresence,
    async startCapture(groupId, sessionId) {
      assertCanStart(groupId);
      await leadRounds.startRound(groupId, sessionId);
    },
    async countNow(groupId) {
      assertCanStart(groupId);
      const sessionId = sessions.createSession(
        groupId,
        createDefaultDetails(clock.getServerTime(), device.getTimeZone()),
      );
      try {
        await leadRounds.startRound(groupId, sessionId);
        return sessionId;
      } catch (error) {
        if (error instanceof Refusal && error.code === 'captureInProgress') {
          const options = { isRecordLossConfirmed: false };
          sessions.deleteSession(groupId, sessionId, options);
        }
        throw error;
      }
    },
    endCapture(groupId) {
      const round = selectLiveRound(store.getState(), groupId);
      if (!round) {
        return;
      }
      const { roundId, sessionId } = round;
      const ownRound = tables.get('leadRounds', roundId);
      if (ownRound) {
        leadRounds.endRound(ownRound);
        if (tables.get('leadRounds', roundId)) {
          throw new StorageError(`The close of round ${roundId} is not stored`);
        }
        return;
      }
      // The lead may be within reach of only one of the radio and the cloud.
      engine.endRound({ groupId, roundId });
      const cached = store.getState().cache.groups[groupId];
      if (cached?.sessions[sessionId]?.rounds[roundId]) {
        outbox.submit(groupId, { type: 'stopRound', sessionId, roundId });
      }
    },
    endOwnRounds: () => tables.list('leadRounds').forEach(leadRounds.endRound),
  };
}
