import type { MeshCall, MeshMessage } from '../../../device/mesh-transport';
import type { Unsubscribe } from '../../../device/subscription';
import { CAPTURE_WINDOW_MS } from '../../../domain/limits';
import type { GroupKeys } from '../../../domain/mesh/keys';
import type { ActiveRound, ActiveRoundOptions } from './active-round';
import { createBeacon } from './beacon';
import {
  MAX_FINISHED_ROUND_COUNT,
  MAX_ROUNDS_PER_GROUP,
} from './engine-constants';
import { FollowerRound } from './follower-round';
import { createCall, LeadRound } from './lead-round';
import type {
  LeadRoundOptions,
  RoundEngine,
  RoundEngineOptions,
  RoundRef,
} from './round-engine-types';

function getRoundKey({ groupId, roundId }: RoundRef): string {
  return `${groupId}/${roundId}`;
}

class MeshRoundEngine implements RoundEngine {
  private readonly options: RoundEngineOptions;
  private readonly unsubscribe: Unsubscribe;
  private keysByGroupId = new Map<string, GroupKeys>();
  /** Oldest first. */
  private rounds: readonly ActiveRound[] = [];
  private finishedRoundKeys: readonly string[] = [];
  private readonly beaconCancellers = new Map<string, () => void>();
  private isActive = false;

  constructor(options: RoundEngineOptions) {
    this.options = options;
    this.unsubscribe = options.transport.onReceive(message =>
      this.routeMessage(message),
    );
  }

  setGroups(groups: readonly GroupKeys[]): void {
    this.keysByGroupId = new Map(groups.map(keys => [keys.groupId, keys]));
    this.options.transport.setGroups(groups);
    for (const round of this.rounds) {
      const keys = this.keysByGroupId.get(round.ref.groupId);
      if (keys) {
        round.setKeys(keys);
      } else if (round instanceof FollowerRound) {
        round.closeRound();
        this.removeRound(round.ref);
      }
    }
    for (const groupId of this.beaconCancellers.keys()) {
      if (!this.hasMemberKey(groupId)) {
        this.stopBeacon(groupId);
      }
    }
  }

  leadRound(leadOptions: LeadRoundOptions): void {
    const keys = this.keysByGroupId.get(leadOptions.groupId);
    const adminSecret = keys?.adminSecrets[0];
    if (!keys || !adminSecret) {
      throw new Error(
        `leadRound: setGroups gave no admin secret for groupId ${leadOptions.groupId}`,
      );
    }
    const call = createCall(leadOptions, adminSecret, this.options);
    // After a relaunch, this phone may have heard its own call from a relay.
    this.removeRound(call);
    const round = new LeadRound(this.getRoundOptions(call, keys), adminSecret);
    this.addRound(round);
    round.confirmMembers(leadOptions.storedMemberNumbers);
    round.closeIfOverdue();
  }

  endRound(ref: RoundRef): void {
    this.findRound(ref)?.requestEnd();
  }

  confirmMembers(ref: RoundRef, memberNumbers: readonly number[]): void {
    const round = this.findRound(ref);
    if (round instanceof LeadRound) {
      round.confirmMembers(memberNumbers);
    }
  }

  markRoundClosed(ref: RoundRef): void {
    const round = this.findRound(ref);
    if (round instanceof FollowerRound) {
      round.closeRound();
    }
  }

  startBeacon(groupId: string, durationMs: number): void {
    if (!this.hasMemberKey(groupId)) {
      return;
    }
    const { transport, clock, host } = this.options;
    this.beaconCancellers.get(groupId)?.();
    let burstCount = 0;
    const cancelAdvert = transport.startBeacon(() => {
      // With no call to name the lead's secret version, the bursts cycle through all of them.
      const keys = this.keysByGroupId.get(groupId);
      const memberKey = keys?.memberKeys[burstCount % keys.memberKeys.length];
      burstCount += 1;
      return keys && memberKey
        ? createBeacon(keys, memberKey.key, host.getServerTime())
        : null;
    });
    const cancelTimer = clock.setTimer(
      () => this.stopBeacon(groupId),
      durationMs,
    );
    this.beaconCancellers.set(groupId, () => {
      cancelAdvert();
      cancelTimer();
    });
    this.reportActivity();
  }

  stopBeacon(groupId: string): void {
    this.beaconCancellers.get(groupId)?.();
    this.beaconCancellers.delete(groupId);
    this.reportActivity();
  }

  dispose(): void {
    this.unsubscribe();
    this.rounds.forEach(round => this.removeRound(round.ref));
    this.setGroups([]);
  }

  private routeMessage(message: MeshMessage): void {
    const { groupId, roundId } = message;
    if (message.kind === 'call' && !this.findRound(message)) {
      this.followCall(message);
    }
    for (const round of this.rounds) {
      const isAddressed = roundId === null || roundId === round.ref.roundId;
      if (isAddressed && round.ref.groupId === groupId) {
        round.receiveMessage(message);
      }
    }
  }

  private followCall(call: MeshCall): void {
    const { groupId, roundId } = call;
    const keys = this.keysByGroupId.get(groupId);
    const isOver =
      call.elapsedMs >= CAPTURE_WINDOW_MS ||
      this.finishedRoundKeys.includes(getRoundKey(call)) ||
      this.options.host.isRoundClosed({ groupId, roundId });
    if (keys && !isOver && this.reserveCapacity(groupId)) {
      const round = new FollowerRound(this.getRoundOptions(call, keys));
      this.addRound(round);
      round.answerCall();
    }
  }

  /** At the limit, evicts the group's oldest closed round. Returns false if all are open. */
  private reserveCapacity(groupId: string): boolean {
    const rounds = this.rounds.filter(round => round.ref.groupId === groupId);
    if (rounds.length < MAX_ROUNDS_PER_GROUP) {
      return true;
    }
    const closedRound = rounds.find(round => round.isClosed());
    if (closedRound) {
      this.finishRound(closedRound.ref);
    }
    return closedRound !== undefined;
  }

  private getRoundOptions(call: MeshCall, keys: GroupKeys): ActiveRoundOptions {
    const onFinished = (ref: RoundRef) => this.finishRound(ref);
    return { ...this.options, call, keys, onFinished };
  }

  private findRound({ groupId, roundId }: RoundRef): ActiveRound | undefined {
    return this.rounds.find(
      ({ ref }) => ref.groupId === groupId && ref.roundId === roundId,
    );
  }

  private addRound(round: ActiveRound): void {
    this.rounds = [...this.rounds, round];
    this.reportActivity();
  }

  private finishRound(ref: RoundRef): void {
    const roundKeys = [...this.finishedRoundKeys, getRoundKey(ref)];
    this.finishedRoundKeys = roundKeys.slice(-MAX_FINISHED_ROUND_COUNT);
    this.removeRound(ref);
  }

  private removeRound(ref: RoundRef): void {
    const round = this.findRound(ref);
    this.rounds = this.rounds.filter(other => other !== round);
    round?.dispose();
    this.reportActivity();
  }

  private hasMemberKey(groupId: string): boolean {
    return Boolean(this.keysByGroupId.get(groupId)?.memberKeys.length);
  }

  private reportActivity(): void {
    const isActive = this.rounds.length > 0 || this.beaconCancellers.size > 0;
    if (isActive !== this.isActive) {
      this.isActive = isActive;
      this.options.host.onActiveChange(isActive);
    }
  }
}

export function createRoundEngine(options: RoundEngineOptions): RoundEngine {
  return new MeshRoundEngine(options);
}
