import type { Clock } from '../src/device/clock';
import type { MeshCall } from '../src/device/mesh-transport';
import { CAPTURE_WINDOW_MS, MAX_HOP_COUNT } from '../src/domain/limits';
import {
  PartialResult,
  splitSealedResult,
} from '../src/domain/mesh/partial-result';
import { ChunkSchedule } from './chunk-schedule';
import { FAST_PHASE_MS_PER_MEMBER, MIN_FAST_PHASE_MS } from './constants';
import type { ChunkFrame } from './frame';
import { getPageIndex, PageSet } from './page-set';

type ChunkKind = ChunkFrame['kind'];
type Carrier = 'bluetooth' | 'network';

function createSchedules(): Record<Carrier, ChunkSchedule> {
  return { bluetooth: new ChunkSchedule(), network: new ChunkSchedule() };
}

/** This phone's copy of the data that spreads from the lead: the call, pages and result. */
export class Downlink {
  readonly result = new PartialResult();
  private readonly pages = new PageSet();
  private readonly stores = { page: this.pages, result: this.result };
  private readonly schedules = {
    page: createSchedules(),
    result: createSchedules(),
  };
  private readonly clock: Clock;
  private readonly call: MeshCall;
  private readonly startedAt: number;
  private hopsToLead: number;
  private lowestPendingCount: number;

  constructor(clock: Clock, call: MeshCall) {
    this.clock = clock;
    this.call = call;
    this.startedAt = clock.getMonotonicTime() - call.elapsedMs;
    this.hopsToLead = call.hopCount;
    this.lowestPendingCount = call.pendingCount;
  }

  getElapsedMs(): number {
    return this.clock.getMonotonicTime() - this.startedAt;
  }

  getHopsToLead(): number {
    return this.hopsToLead;
  }

  getConfirmedCount(): number {
    return this.pages.getMemberCount();
  }

  getPendingCount(): number {
    const isLead = this.hopsToLead === 0;
    return isLead
      ? this.call.pendingCount - this.getConfirmedCount()
      : this.lowestPendingCount;
  }

  /** A lower bound: a phone that opens late has seen only some of the pages. */
  getGroupSize(): number {
    return Math.max(this.call.pendingCount, this.getConfirmedCount());
  }

  isInFastPhase(): boolean {
    const durationMs = this.getGroupSize() * FAST_PHASE_MS_PER_MEMBER;
    return this.getElapsedMs() < Math.max(durationMs, MIN_FAST_PHASE_MS);
  }

  isLeadAndroid(): boolean {
    return !this.call.isLeadIos;
  }

  isConfirmed(memberNumber: number): boolean {
    return this.pages.hasMember(memberNumber);
  }

  confirmMember(memberNumber: number): void {
    if (!this.isConfirmed(memberNumber)) {
      this.pages.addMember(memberNumber);
      this.repeatConfirmation(memberNumber);
    }
  }

  /** Gives priority to the page of a confirmed member, whose phone has not seen it. */
  repeatConfirmation(memberNumber: number): void {
    if (this.isConfirmed(memberNumber)) {
      this.prioritizeChunk('page', getPageIndex(memberNumber));
    }
  }

  setResult(sealedResult: string): void {
    splitSealedResult(sealedResult).forEach((chunk, index) =>
      this.addChunk('result', index, chunk),
    );
  }

  mergeCall({ hopCount, pendingCount }: MeshCall): void {
    this.hopsToLead = Math.min(this.hopsToLead, hopCount);
    this.lowestPendingCount = Math.min(this.lowestPendingCount, pendingCount);
  }

  /** Returns true if the frame added to the pages or the result. */
  mergeChunk({ hopCount, kind, index, chunk }: ChunkFrame): boolean {
    this.hopsToLead = Math.min(this.hopsToLead, hopCount);
    return this.addChunk(kind, index, chunk);
  }

  /** Returns null at the hop limit and after the deadline. */
  createCall(): MeshCall | null {
    const elapsedMs = this.getElapsedMs();
    const hopCount = this.hopsToLead + 1;
    if (hopCount > MAX_HOP_COUNT || elapsedMs >= CAPTURE_WINDOW_MS) {
      return null;
    }
    const pendingCount = this.getPendingCount();
    return { ...this.call, hopCount, elapsedMs, pendingCount };
  }

  /** Chunks have no hop limit; their hop count only tells the receiver its distance. */
  createChunkFrame(kind: ChunkKind, index: number): ChunkFrame | null {
    const { groupId, roundId } = this.call;
    const hopCount = Math.min(this.hopsToLead + 1, MAX_HOP_COUNT);
    const chunk = this.stores[kind].getChunk(index);
    return chunk ? { kind, groupId, roundId, hopCount, index, chunk } : null;
  }

  takeNextChunk(kind: ChunkKind, carrier: Carrier): ChunkFrame | null {
    const index = this.schedules[kind][carrier].takeNextIndex();
    return index === undefined ? null : this.createChunkFrame(kind, index);
  }

  private addChunk(kind: ChunkKind, index: number, chunk: string): boolean {
    const isNew = this.stores[kind].addChunk(index, chunk);
    if (isNew) {
      this.prioritizeChunk(kind, index);
    }
    return isNew;
  }

  private prioritizeChunk(kind: ChunkKind, index: number): void {
    this.schedules[kind].bluetooth.prioritizeIndex(index);
    this.schedules[kind].network.prioritizeIndex(index);
  }
}
