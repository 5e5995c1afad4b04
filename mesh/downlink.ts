import type { Clock } from '../src/device/clock';
import type { MeshCall } from '../src/device/mesh-transport';
import { CAPTURE_WINDOW_MS, MAX_HOP_COUNT } from '../src/domain/limits';
import {
  PartialResult,
  splitSealedResult,
} from '../src/domain/mesh/partial-result';
import { ChunkSchedule } from './chunk-schedule';
import type { ChunkFrame } from './frame';
import { getPageIndex, PageSet } from './page-set';

/** What this phone knows of the data that spreads from the lead: the call, pages and result. */
export class Downlink {
  readonly pages = new PageSet();
  readonly result = new PartialResult();
  private readonly stores = { page: this.pages, result: this.result };
  private readonly schedules = {
    page: new ChunkSchedule(),
    result: new ChunkSchedule(),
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

  getPendingCount(): number {
    return this.hopsToLead === 0
      ? this.call.pendingCount - this.pages.getMemberCount()
      : this.lowestPendingCount;
  }

  /** A lower bound: a phone that opens late has seen only some of the pages. */
  getGroupSize(): number {
    return Math.max(this.call.pendingCount, this.pages.getMemberCount());
  }

  /** Returns true if the frame added to the pages or the result. */
  mergeFrame(frame: MeshCall | ChunkFrame): boolean {
    this.hopsToLead = Math.min(this.hopsToLead, frame.hopCount);
    if (frame.kind === 'call') {
      this.lowestPendingCount = Math.min(
        this.lowestPendingCount,
        frame.pendingCount,
      );
      return false;
    }
    return this.addChunk(frame.kind, frame.index, frame.chunk);
  }

  /** Also gives the member's page priority, whether or not the bit was set before. */
  confirmMember(memberNumber: number): void {
    if (!this.pages.hasMember(memberNumber)) {
      this.pages.addMember(memberNumber);
    }
    this.schedules.page.prioritizeIndex(getPageIndex(memberNumber));
  }

  setResult(sealedResult: string): void {
    splitSealedResult(sealedResult).forEach((chunk, index) =>
      this.addChunk('result', index, chunk),
    );
  }

  createCall(): MeshCall | null {
    const elapsedMs = this.getElapsedMs();
    const hopCount = this.hopsToLead + 1;
    if (hopCount > MAX_HOP_COUNT || elapsedMs >= CAPTURE_WINDOW_MS) {
      return null;
    }
    const pendingCount = this.getPendingCount();
    return { ...this.call, hopCount, elapsedMs, pendingCount };
  }

  takeNextChunk(kind: ChunkFrame['kind']): ChunkFrame | null {
    const index = this.schedules[kind].takeNextIndex();
    return index === undefined ? null : this.createChunkFrame(kind, index);
  }

  createChunkFrame(kind: ChunkFrame['kind'], index: number): ChunkFrame | null {
    const { groupId, roundId } = this.call;
    const hopCount = Math.min(this.hopsToLead + 1, MAX_HOP_COUNT);
    const chunk = this.stores[kind].getChunk(index);
    return chunk ? { kind, groupId, roundId, hopCount, index, chunk } : null;
  }

  private addChunk(
    kind: ChunkFrame['kind'],
    index: number,
    chunk: string,
  ): boolean {
    const isNew = this.stores[kind].addChunk(index, chunk);
    if (isNew) {
      this.schedules[kind].prioritizeIndex(index);
    }
    return isNew;
  }
}
