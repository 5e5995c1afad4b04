import type {
  MeshCall,
  MeshRole,
  MeshRound,
} from '../src/device/mesh-transport';
import { MAX_HOP_COUNT } from '../src/domain/limits';
import type { PartialResult } from '../src/domain/mesh/partial-result';
import { BurstPacer } from './burst-pacer';
import {
  BRIDGE_QUEUE_CAPACITY,
  CHECK_IN_SPREAD_MS,
  DUTY_SLOTS,
  MIN_CHECK_IN_INTERVAL_MS,
} from './constants';
import { Downlink } from './downlink';
import { DutyCycle } from './duty-cycle';
import type { DecodedFrame, Frame } from './frame';
import type { MeshContext } from './mesh-context';
import { RelayQueue, type UplinkFrame } from './relay-queue';

export interface RoundChannelOptions {
  context: MeshContext;
  call: MeshCall;
  role: MeshRole;
  onCaptureClosed(): void;
  onDisposed(): void;
}

/** Decides what this phone sends, and when it listens, for one round. */
export class RoundChannel implements MeshRound {
  readonly groupId: string;
  readonly roundId: string;
  readonly result: PartialResult;
  private readonly options: RoundChannelOptions;
  private readonly context: MeshContext;
  private readonly downlink: Downlink;
  private readonly dutyCycle: DutyCycle;
  private readonly relayQueue: RelayQueue;
  private readonly pacer: BurstPacer;
  private ownFrame: UplinkFrame | null = null;
  private bridgeQueue: Frame[] = [];
  private slotIndex = 0;
  private isClosed = false;

  constructor(options: RoundChannelOptions) {
    const { context, call } = options;
    const downlink = new Downlink(context.clock, call);
    this.groupId = call.groupId;
    this.roundId = call.roundId;
    this.result = downlink.result;
    this.options = options;
    this.context = context;
    this.downlink = downlink;
    this.relayQueue = new RelayQueue(context.clock, context.getRandomInRange);
    this.pacer = new BurstPacer(context, () =>
      Math.max(this.getSpreadMs(), MIN_CHECK_IN_INTERVAL_MS),
    );
    this.dutyCycle = new DutyCycle(context, {
      getGroupSize: () => downlink.getGroupSize(),
      getPendingCount: () => downlink.getPendingCount(),
      isAwaitingConfirmation: () => !this.isClosed && !this.isOwnConfirmed,
    });
  }
  private isOwnConfirmed = false;

  start(): void {
    if (this.options.role === 'attendee') {
      this.dutyCycle.start();
    } else {
      this.context.scanner.acquireScan(this);
    }
  }

  isCapturing(): boolean {
    return !this.isClosed;
  }

  isConfirmed(memberNumber: number): boolean {
    return this.downlink.pages.hasMember(memberNumber);
  }

  confirmMembers(memberNumbers: readonly number[]): void {
    memberNumbers.forEach(number => this.downlink.confirmMember(number));
    this.dropConfirmedFrames();
    this.context.requestBurst();
  }

  /** The first bursts of a room are spread over the start of the round. */
  setOwnFrame(frame: UplinkFrame | null): void {
    this.ownFrame = frame;
    if (frame && !this.isClosed) {
      const remainingMs = this.getSpreadMs() - this.downlink.getElapsedMs();
      this.pacer.scheduleBurst(this.context.getRandomInRange(0, remainingMs));
    } else {
      this.pacer.stop();
    }
  }

  requestStop(proof: string): void {
    const { groupId, roundId } = this;
    this.setOwnFrame({ kind: 'stop', groupId, roundId, hopCount: 1, proof });
  }

  closeCapture(): void {
    this.isClosed = true;
    this.bridgeQueue = [];
    this.setOwnFrame(null);
    this.options.onCaptureClosed();
    this.updateResultScan();
  }

  announceResult(sealedResult: string): void {
    this.downlink.setResult(sealedResult);
    this.updateResultScan();
    this.context.requestBurst();
  }

  dispose(): void {
    this.pacer.stop();
    this.options.onDisposed();
    this.dutyCycle.stop();
    this.context.scanner.releaseScan(this);
  }

  /** Returns true if the frame added to the pages or the result. */
  receiveFrame(
    { frame, isFromIos }: DecodedFrame,
    rssi: number | null,
  ): boolean {
    if (frame.hopCount > 1) {
      this.dutyCycle.recordRelayHeard(rssi);
    }
    if (frame.kind === 'checkIn' || frame.kind === 'stop') {
      this.observeUplinkFrame(frame);
      return false;
    }
    // The lead is the source of this data, so it accepts none from the air.
    if (this.options.role === 'lead' || !this.downlink.mergeFrame(frame)) {
      return false;
    }
    if (frame.kind !== 'call' && isFromIos) {
      this.bridgeFrame(this.downlink.createChunkFrame(frame.kind, frame.index));
    }
    this.dropConfirmedFrames();
    this.updateResultScan();
    this.context.requestBurst();
    return true;
  }

  bridgeCall(): void {
    this.bridgeFrame(this.downlink.createCall());
  }

  private bridgeFrame(frame: Frame | null): void {
    if (
      frame &&
      this.context.radio.platform === 'android' &&
      !this.isOnDuty() &&
      this.bridgeQueue.length < BRIDGE_QUEUE_CAPACITY
    ) {
      this.bridgeQueue.push(frame);
      this.context.requestBurst();
    }
  }

  relayFrame(frame: UplinkFrame): void {
    // When the lead cannot scan, the target is a co-admin at an unknown distance.
    const remainingHops = this.options.call.canLeadScan
      ? this.downlink.getHopsToLead()
      : 1;
    if (
      this.isOnDuty() &&
      frame.hopCount + remainingHops <= MAX_HOP_COUNT &&
      !this.isFrameConfirmed(frame)
    ) {
      this.relayQueue.addFrame(frame);
      this.context.requestBurst();
    }
  }

  takeBluetoothFrame(): Frame | null {
    if (this.pacer.takeBurst()) {
      return this.ownFrame;
    }
    if (!this.isOnDuty()) {
      return this.bridgeQueue.shift() ?? null;
    }
    return this.isClosed
      ? this.downlink.takeNextChunk('result')
      : this.takeDutyFrame();
  }

  takeNetworkFrame(): Frame | null {
    return this.ownFrame;
  }

  private takeDutyFrame(): Frame | null {
    for (let attempt = 0; attempt < DUTY_SLOTS.length; attempt += 1) {
      const slot = DUTY_SLOTS[this.slotIndex];
      this.slotIndex = (this.slotIndex + 1) % DUTY_SLOTS.length;
      const frame =
        slot === 'call'
          ? this.downlink.createCall()
          : slot === 'page'
            ? this.downlink.takeNextChunk('page')
            : this.relayQueue.takeNextFrame();
      if (frame) {
        return frame;
      }
    }
    return null;
  }

  private observeUplinkFrame(frame: UplinkFrame): void {
    if (frame.hopCount > 1) {
      this.relayQueue.deferFrame(frame);
    }
    if (frame.kind === 'stop') {
      if (this.options.role !== 'lead') {
        this.relayFrame(frame);
      }
    } else if (this.isConfirmed(frame.memberNumber)) {
      // The sender has missed the page.
      this.downlink.confirmMember(frame.memberNumber);
    }
  }

  private dropConfirmedFrames(): void {
    this.relayQueue.removeFrames(frame => this.isFrameConfirmed(frame));
    if (this.ownFrame && this.isFrameConfirmed(this.ownFrame)) {
      this.isOwnConfirmed = true;
      this.setOwnFrame(null);
    }
  }

  private updateResultScan(): void {
    if (!this.isClosed) {
      return;
    }
    if (this.result.getSealedResult() === null) {
      this.context.scanner.acquireScan(this);
    } else {
      this.context.scanner.releaseScan(this);
    }
  }

  private isFrameConfirmed(frame: UplinkFrame): boolean {
    return frame.kind === 'checkIn' && this.isConfirmed(frame.memberNumber);
  }

  private isOnDuty(): boolean {
    return this.options.role !== 'attendee' || this.dutyCycle.isOnDuty();
  }

  private getSpreadMs(): number {
    return this.ownFrame?.kind === 'checkIn'
      ? this.downlink.getPendingCount() * CHECK_IN_SPREAD_MS
      : 0;
  }
}
