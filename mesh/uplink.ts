import { BurstPacer } from './burst-pacer';
import {
  FAST_CHECK_IN_SPREAD_MS,
  FIRST_CHECK_IN_SPREAD_MS,
  MIN_CHECK_IN_INTERVAL_MS,
  STEADY_CHECK_IN_SPREAD_MS,
} from './constants';
import type { Downlink } from './downlink';
import type { MeshContext } from './mesh-context';
import { RelayQueue, type UplinkFrame } from './relay-queue';

/** The frames that this phone sends toward the lead, its own and others', until they are confirmed. */
export class Uplink {
  readonly relayQueue: RelayQueue;
  private readonly context: MeshContext;
  private readonly downlink: Downlink;
  private readonly pacer: BurstPacer;
  private ownFrame: UplinkFrame | null = null;

  constructor(context: MeshContext, downlink: Downlink) {
    this.context = context;
    this.downlink = downlink;
    this.relayQueue = new RelayQueue(context.clock, context.getRandomInRange);
    this.pacer = new BurstPacer(context, () => this.getIntervalMs());
  }

  getOwnFrame(): UplinkFrame | null {
    return this.ownFrame;
  }

  /** First bursts are spread over the start of the round; a late arrival sends at once. */
  setOwnFrame(frame: UplinkFrame | null): void {
    this.ownFrame = frame;
    if (frame) {
      const spreadMs = this.getContenderCount() * FIRST_CHECK_IN_SPREAD_MS;
      const remainingMs = spreadMs - this.downlink.getElapsedMs();
      this.pacer.scheduleBurst(this.context.getRandomInRange(0, remainingMs));
    } else {
      this.pacer.stop();
    }
  }

  repeatOwnFrameSoon(): void {
    if (this.ownFrame) {
      const { getRandomInRange } = this.context;
      this.pacer.scheduleBurst(getRandomInRange(0, MIN_CHECK_IN_INTERVAL_MS));
    }
  }

  takeDueOwnFrame(): UplinkFrame | null {
    return this.pacer.claimDueBurst() ? this.ownFrame : null;
  }

  isFrameConfirmed(frame: UplinkFrame): boolean {
    return (
      frame.kind === 'checkIn' && this.downlink.isConfirmed(frame.memberNumber)
    );
  }

  dropConfirmedFrames(): void {
    this.relayQueue.removeFrames(frame => this.isFrameConfirmed(frame));
    if (this.ownFrame && this.isFrameConfirmed(this.ownFrame)) {
      this.setOwnFrame(null);
    }
  }

  clear(): void {
    this.relayQueue.removeFrames(() => true);
    this.setOwnFrame(null);
  }

  private getIntervalMs(): number {
    const spreadMs = this.downlink.isInFastPhase()
      ? FAST_CHECK_IN_SPREAD_MS
      : STEADY_CHECK_IN_SPREAD_MS;
    const intervalMs = this.getContenderCount() * spreadMs;
    return Math.max(intervalMs, MIN_CHECK_IN_INTERVAL_MS);
  }

  /** A stop does not wait for pending check-ins. */
  private getContenderCount(): number {
    return this.ownFrame?.kind === 'stop' ? 0 : this.downlink.getPendingCount();
  }
}
