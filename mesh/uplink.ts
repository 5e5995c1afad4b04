import { BurstPacer } from './burst-pacer';
import { CHECK_IN_SPREAD_MS, MIN_CHECK_IN_INTERVAL_MS } from './constants';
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
    this.pacer = new BurstPacer(context, () =>
      Math.max(this.getSpreadMs(), MIN_CHECK_IN_INTERVAL_MS),
    );
  }

  getOwnFrame(): UplinkFrame | null {
    return this.ownFrame;
  }

  /** First bursts are spread over the start of the round; a late arrival sends at once. */
  setOwnFrame(frame: UplinkFrame | null): void {
    this.ownFrame = frame;
    if (frame) {
      const remainingMs = this.getSpreadMs() - this.downlink.getElapsedMs();
      this.pacer.scheduleBurst(this.context.getRandomInRange(0, remainingMs));
    } else {
      this.pacer.stop();
    }
  }

  takeDueOwnFrame(): UplinkFrame | null {
    return this.pacer.takeBurst() ? this.ownFrame : null;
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

  private getSpreadMs(): number {
    return this.ownFrame?.kind === 'checkIn'
      ? this.downlink.getPendingCount() * CHECK_IN_SPREAD_MS
      : 0;
  }
}
