import type {
  MeshCall,
  MeshRole,
  MeshRound,
} from '../src/device/mesh-transport';
import { MAX_HOP_COUNT } from '../src/domain/limits';
import type { PartialResult } from '../src/domain/mesh/partial-result';
import {
  createFastBurst,
  createSteadyBurst,
  type Burst,
  type BurstSource,
} from './burst';
import { DUTY_SLOTS } from './constants';
import { Downlink } from './downlink';
import { DutyCycle } from './duty-cycle';
import type { ChunkFrame, Frame } from './frame';
import type { MeshContext } from './mesh-context';
import { incrementHopCount, type UplinkFrame } from './relay-queue';
import { Uplink } from './uplink';

export interface RoundChannelOptions {
  context: MeshContext;
  call: MeshCall;
  role: MeshRole;
  onChunkAdded(kind: ChunkFrame['kind']): void;
  onCaptureClosed(): void;
  onDisposed(): void;
}

/** Decides what this phone sends, and when it listens, for one round. */
export class RoundChannel implements MeshRound, BurstSource {
  readonly groupId: string;
  readonly roundId: string;
  readonly result: PartialResult;
  private readonly options: RoundChannelOptions;
  private readonly context: MeshContext;
  private readonly downlink: Downlink;
  private readonly uplink: Uplink;
  private readonly dutyCycle: DutyCycle;
  private bridgedFrame: Frame | null = null;
  private slotIndex = 0;
  private isClosed = false;

  constructor(options: RoundChannelOptions) {
    const { context, call } = options;
    this.groupId = call.groupId;
    this.roundId = call.roundId;
    this.options = options;
    this.context = context;
    this.downlink = new Downlink(context.clock, call);
    this.result = this.downlink.result;
    this.uplink = new Uplink(context, this.downlink);
    this.dutyCycle = new DutyCycle(context, this.downlink, this.uplink);
  }

  start(): void {
    if (this.options.role === 'attendee') {
      this.dutyCycle.start();
      this.bridgeFrame(this.options.call, this.downlink.createCall());
    } else {
      this.context.scanner.acquireScan(this);
    }
  }

  isCapturing(): boolean {
    return !this.isClosed;
  }

  isConfirmed(memberNumber: number): boolean {
    return this.downlink.isConfirmed(memberNumber);
  }

  confirmMembers(memberNumbers: readonly number[]): void {
    memberNumbers.forEach(number => this.downlink.confirmMember(number));
    this.uplink.dropConfirmedFrames();
    this.context.requestBurst();
  }

  setOwnFrame(frame: UplinkFrame | null): void {
    this.uplink.setOwnFrame(this.isClosed ? null : frame);
  }

  requestStop(proof: string): void {
    const { groupId, roundId } = this;
    this.setOwnFrame({ kind: 'stop', groupId, roundId, hopCount: 1, proof });
  }

  closeCapture(): void {
    this.isClosed = true;
    this.uplink.clear();
    this.options.onCaptureClosed();
    this.updateResultScan();
  }

  announceResult(sealedResult: string): void {
    this.downlink.setResult(sealedResult);
    this.updateResultScan();
    this.context.requestBurst();
  }

  dispose(): void {
    this.uplink.clear();
    this.options.onDisposed();
    this.dutyCycle.stop();
    this.context.scanner.releaseScan(this);
  }

  receiveFrame(frame: Frame, rssi: number | null): void {
    this.dutyCycle.recordReport(frame, rssi);
    if (frame.kind === 'checkIn') {
      this.downlink.repeatConfirmation(frame.memberNumber);
    }
    // The lead is the end of the uplink and the only source of the downlink.
    if (this.options.role === 'lead') {
      return;
    }
    switch (frame.kind) {
      case 'call':
        return this.downlink.mergeCall(frame);
      case 'checkIn':
        return this.uplink.relayQueue.deferIfRelayed(frame);
      case 'stop':
        return this.relayFrame(frame);
      case 'page':
      case 'result':
        return this.receiveChunk(frame);
    }
  }

  relayFrame(frame: UplinkFrame): void {
    // When the lead cannot scan, the target is a co-admin at an unknown distance.
    const remainingHopCount = this.options.call.canLeadScan
      ? this.downlink.getHopsToLead()
      : 1;
    if (
      frame.hopCount + remainingHopCount > MAX_HOP_COUNT ||
      this.uplink.isFrameConfirmed(frame) ||
      this.isClosed
    ) {
      return;
    }
    if (this.downlink.isLeadAndroid()) {
      this.bridgeFrame(frame, incrementHopCount(frame));
    }
    if (this.isOnDuty()) {
      this.uplink.relayQueue.addFrame(frame);
      this.context.requestBurst();
    }
  }

  takeBurst(): Burst | null {
    const frame =
      this.uplink.takeDueOwnFrame() ??
      this.takeBridgedFrame() ??
      (this.isOnDuty() ? this.takeDutyFrame() : null);
    if (!frame) {
      return null;
    }
    return this.downlink.isInFastPhase()
      ? createFastBurst(frame, this.context)
      : createSteadyBurst(frame, this.context);
  }

  /** Every peer on a network receives a frame directly, so attendees repeat nothing there. */
  takeNetworkFrame(): Frame | null {
    const ownFrame = this.uplink.getOwnFrame();
    if (ownFrame || this.options.role === 'attendee') {
      return ownFrame;
    }
    const kind = this.isClosed ? 'result' : 'page';
    return this.downlink.takeNextChunk(kind, 'network');
  }

  private receiveChunk(frame: ChunkFrame): void {
    if (!this.downlink.mergeChunk(frame)) {
      return;
    }
    const { kind, index } = frame;
    this.uplink.dropConfirmedFrames();
    this.bridgeFrame(frame, this.downlink.createChunkFrame(kind, index));
    this.updateResultScan();
    this.context.requestBurst();
    this.options.onChunkAdded(kind);
  }

  /**
   * Only one or two Androids get a report of an iPhone's packet, however many scan.
   * Those that do forward it once, even off duty, in an advert that all phones can hear.
   */
  private bridgeFrame(received: Frame, forwarded: Frame | null): void {
    const isAndroid = this.context.radio.platform === 'android';
    const isIosOriginal = received.isFromIos && received.hopCount === 1;
    // After the fast phase, bridging could starve the duty slots, which forward the same frames.
    const hasCapacity = !this.isOnDuty() || this.downlink.isInFastPhase();
    if (isAndroid && isIosOriginal && hasCapacity) {
      this.bridgedFrame = forwarded;
      this.context.requestBurst();
    }
  }

  private takeBridgedFrame(): Frame | null {
    const frame = this.bridgedFrame;
    this.bridgedFrame = null;
    return frame;
  }

  private takeDutyFrame(): Frame | null {
    if (this.isClosed) {
      return this.downlink.takeNextChunk('result', 'bluetooth');
    }
    let frame: Frame | null = null;
    for (let count = 0; !frame && count < DUTY_SLOTS.length; count += 1) {
      frame = this.takeNextSlotFrame();
    }
    return frame;
  }

  private takeNextSlotFrame(): Frame | null {
    const slot = DUTY_SLOTS[this.slotIndex];
    this.slotIndex = (this.slotIndex + 1) % DUTY_SLOTS.length;
    if (slot === 'call') {
      return this.downlink.createCall();
    }
    return slot === 'page'
      ? this.downlink.takeNextChunk('page', 'bluetooth')
      : this.uplink.relayQueue.takeNextFrame();
  }

  private isOnDuty(): boolean {
    return this.options.role !== 'attendee' || this.dutyCycle.isOnDuty();
  }

  /** After the close, scans continuously until the whole result has arrived. */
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
}
