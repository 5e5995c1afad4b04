import type {
  MeshCall,
  MeshMessage,
  MeshStop,
} from '../../../device/mesh-transport';
import { getSessionHint } from '../../../domain/ids';
import type { GroupKeys, VersionedKey } from '../../../domain/mesh/keys';
import { computeStopProof, getVersionHint } from '../../../domain/mesh/proofs';
import { getRoundId } from '../../../domain/mesh/round-secret';
import { sealResult } from '../../../domain/mesh/sealed-result';
import { ActiveRound, type ActiveRoundOptions } from './active-round';
import type {
  LeadRoundOptions,
  RoundEngineOptions,
} from './round-engine-types';

export function createCall(
  { groupId, sessionId, roundSecret, elapsedMs }: LeadRoundOptions,
  adminSecret: VersionedKey,
  { host, transport }: RoundEngineOptions,
): MeshCall {
  const rosterEntries = [...host.getRoster(groupId).values()];
  return {
    kind: 'call',
    groupId,
    roundId: getRoundId(roundSecret),
    hopCount: 0,
    roundSecret,
    sessionHint: getSessionHint(sessionId),
    elapsedMs,
    pendingCount: rosterEntries.filter(entry => entry.isAttendee).length,
    versionHint: getVersionHint(adminSecret.version),
    canLeadScan: transport.state().canScan,
  };
}

/** A round that this phone started. */
export class LeadRound extends ActiveRound {
  private readonly initialSecretVersion: number;
  private adminSecret: VersionedKey;
  private isCloseStored = false;

  constructor(options: ActiveRoundOptions, adminSecret: VersionedKey) {
    super(options, 'lead');
    this.initialSecretVersion = adminSecret.version;
    this.adminSecret = adminSecret;
  }

  /** A lead that loses the admin role finishes the round with the keys that it had. */
  setKeys(keys: GroupKeys): void {
    const [adminSecret] = keys.adminSecrets;
    if (adminSecret) {
      this.keys = keys;
      this.adminSecret = adminSecret;
    }
  }

  confirmMembers(memberNumbers: readonly number[]): void {
    memberNumbers.forEach(number => this.storedMemberNumbers.add(number));
    this.meshRound.confirmMembers(memberNumbers);
  }

  requestEnd(): void {
    this.closeRound();
  }

  /** If `host.closeRound` throws, the next call retries it with the same duration. */
  closeRound(): void {
    if (this.isCloseStored) {
      return;
    }
    const durationMs = this.closeCapture();
    const result = this.host.closeRound(this.ref, durationMs);
    this.isCloseStored = true;
    if (this.getRemainingResultMs(durationMs) > 0) {
      this.meshRound.announceResult(sealResult(result, this.adminSecret.key));
    }
  }

  protected handleMessage(message: MeshMessage): void {
    if (this.isClosed()) {
      return;
    }
    if (message.kind === 'checkIn') {
      this.acceptCheckIn(message, true);
    } else if (message.kind === 'stop' && this.verifyStop(message)) {
      this.closeRound();
    }
  }

  /** Former admins hold the older secrets, so those cannot stop a round. */
  private verifyStop({ proof }: MeshStop): boolean {
    return this.keys.adminSecrets.some(
      ({ version, key }) =>
        version >= this.initialSecretVersion &&
        proof === computeStopProof(key, this.call.roundSecret),
    );
  }
}
