import type { MeshCheckIn, MeshMessage } from '../../../device/mesh-transport';
import type { Unsubscribe } from '../../../device/subscription';
import type { GroupKeys } from '../../../domain/mesh/keys';
import { isAutomaticAbsent } from '../../../domain/mesh/partial-result';
import {
  computeCheckInProof,
  computeStopProof,
  selectKey,
} from '../../../domain/mesh/proofs';
import {
  hasValidSeal,
  parseSealedResult,
} from '../../../domain/mesh/sealed-result';
import { ActiveRound, type ActiveRoundOptions } from './active-round';
import type { CheckInState } from './round-engine-types';

interface OwnCheckIn {
  memberKey: string;
  proof: string;
  cancelAdvert: Unsubscribe;
}

function isAdmin(keys: GroupKeys): boolean {
  return keys.adminSecrets.length > 0;
}

/** A round that another phone leads, as an attendee or a co-admin takes part in it. */
export class FollowerRound extends ActiveRound {
  private ownCheckIn: OwnCheckIn | null = null;
  private checkInState: CheckInState | null = null;
  private hasReportedMark = false;
  private hasReportedResult = false;

  constructor(options: ActiveRoundOptions) {
    super(options, isAdmin(options.keys) ? 'coAdmin' : 'attendee');
  }

  answerCall(): void {
    const { sessionHint, elapsedMs } = this.call;
    this.host.onRoundHeard({ ...this.ref, sessionHint, elapsedMs });
    this.updateOwnCheckIn();
  }

  setKeys(keys: GroupKeys): void {
    this.keys = keys;
    this.updateOwnCheckIn();
  }

  requestEnd(): void {
    const { versionHint, roundSecret } = this.call;
    const adminSecret = selectKey(this.keys.adminSecrets, versionHint);
    if (adminSecret && !this.isClosed()) {
      this.meshRound.requestStop(
        computeStopProof(adminSecret.key, roundSecret),
      );
    }
  }

  closeRound(): void {
    if (!this.isClosed()) {
      this.closeCapture();
      this.host.onRoundEnded(this.ref);
    }
  }

  protected handleMessage(message: MeshMessage): void {
    if (message.kind === 'resultUpdate') {
      this.closeRound();
      this.reportOwnMark();
      this.reportSealedResult();
    }
    if (this.isClosed()) {
      return;
    }
    if (message.kind === 'checkIn') {
      this.handleCheckIn(message);
    } else if (message.kind === 'pageUpdate') {
      this.handlePageUpdate();
    }
  }

  private handlePageUpdate(): void {
    if (isAdmin(this.keys)) {
      const memberNumbers = [...this.host.getRoster(this.ref.groupId).keys()];
      this.host.onPagedMembers(
        this.ref,
        memberNumbers.filter(number => this.meshRound.isConfirmed(number)),
      );
    } else if (this.meshRound.isConfirmed(this.keys.memberNumber)) {
      this.setCheckInState('confirmed');
    }
  }

  private handleCheckIn(checkIn: MeshCheckIn): void {
    if (checkIn.proof === this.ownCheckIn?.proof) {
      // The local network also reports this phone's own frame, with a hop count of 1.
      if (checkIn.hopCount > 1) {
        this.setCheckInState('relayed');
      }
      return;
    }
    if (isAdmin(this.keys)) {
      this.acceptCheckIn(checkIn, !this.call.canLeadScan);
    }
    this.transport.relay(checkIn);
  }

  private updateOwnCheckIn(): void {
    const memberKey = selectKey(this.keys.memberKeys, this.call.versionHint);
    if (
      this.isClosed() ||
      this.checkInState === 'confirmed' ||
      memberKey?.key === this.ownCheckIn?.memberKey
    ) {
      return;
    }
    this.ownCheckIn?.cancelAdvert();
    this.ownCheckIn = null;
    if (memberKey && this.host.claimRound(this.ref)) {
      this.ownCheckIn = this.advertiseCheckIn(memberKey.key);
      this.setCheckInState('searching');
    }
  }

  private advertiseCheckIn(memberKey: string): OwnCheckIn {
    const timestamp = Math.floor(this.getElapsedMs() / 1000);
    const { roundSecret } = this.call;
    const proof = computeCheckInProof(memberKey, roundSecret, timestamp);
    const cancelAdvert = this.transport.advertise({
      kind: 'checkIn',
      ...this.ref,
      hopCount: 1,
      memberNumber: this.keys.memberNumber,
      generation: this.keys.generation,
      timestamp,
      proof,
    });
    return { memberKey, proof, cancelAdvert };
  }

  private setCheckInState(state: CheckInState): void {
    if (state !== this.checkInState && this.checkInState !== 'confirmed') {
      this.checkInState = state;
      this.host.onCheckInStateChange(this.ref, state);
    }
  }

  private reportOwnMark(): void {
    const mark = this.meshRound.result.getMark(this.keys.memberNumber);
    if (!mark || this.hasReportedMark || isAdmin(this.keys)) {
      return;
    }
    // A lead that cannot scan does not know whom its co-admins have counted.
    if (this.call.canLeadScan || !isAutomaticAbsent(mark)) {
      this.hasReportedMark = true;
      this.host.onOwnMark(this.ref, mark);
    }
  }

  private reportSealedResult(): void {
    const sealedResult = this.meshRound.result.getSealedResult();
    if (
      sealedResult &&
      !this.hasReportedResult &&
      this.verifyResult(sealedResult)
    ) {
      this.hasReportedResult = true;
      this.host.onSealedResult(this.ref, sealedResult);
    }
  }

  /** An attendee has no admin secret, so the server verifies the seal of its upload. */
  private verifyResult(sealedResult: string): boolean {
    if (parseSealedResult(sealedResult)?.roundId !== this.ref.roundId) {
      return false;
    }
    return (
      !isAdmin(this.keys) ||
      this.keys.adminSecrets.some(({ key }) => hasValidSeal(sealedResult, key))
    );
  }
}
