import type { LocalNetwork } from '../../mesh/local-network';
import type { ServiceUuid } from '../../mesh/radio';
import { Timer } from '../../mesh/timer';
import type { Clock } from '../../src/device/clock';

/** mDNS probes for 750 ms before it announces a name (RFC 6762). */
const DISCOVERY_DELAY_MS = 1_000;

/** One phone's interface to a WiFi network whose interfaces are all in `peers`. */
export class SimulatedNetwork implements LocalNetwork {
  private readonly peers: Set<SimulatedNetwork>;
  private readonly announceTimer: Timer;
  private readonly queryTimer: Timer;
  private publishedFrame: ServiceUuid | null = null;
  private onFrame: ((frame: ServiceUuid) => void) | null = null;

  constructor(clock: Clock, peers: Set<SimulatedNetwork>) {
    this.peers = peers;
    this.announceTimer = new Timer(clock);
    this.queryTimer = new Timer(clock);
  }

  publish(frame: ServiceUuid): void {
    this.publishedFrame = frame;
    this.announceTimer.schedule(
      () => this.peers.forEach(peer => this.sendFrameTo(peer)),
      DISCOVERY_DELAY_MS,
    );
  }

  unpublish(): void {
    this.publishedFrame = null;
    this.announceTimer.cancel();
  }

  startBrowsing(onFrame: (frame: ServiceUuid) => void): void {
    this.onFrame = onFrame;
    this.queryTimer.schedule(
      () => this.peers.forEach(peer => peer.sendFrameTo(this)),
      DISCOVERY_DELAY_MS,
    );
  }

  stopBrowsing(): void {
    this.onFrame = null;
    this.queryTimer.cancel();
  }

  getPublishedFrame(): ServiceUuid | null {
    return this.publishedFrame;
  }

  setConnected(isConnected: boolean): void {
    if (!isConnected) {
      this.peers.delete(this);
      return;
    }
    this.peers.add(this);
    if (this.publishedFrame) {
      this.publish(this.publishedFrame);
    }
    if (this.onFrame) {
      this.startBrowsing(this.onFrame);
    }
  }

  private sendFrameTo(receiver: SimulatedNetwork): void {
    const areConnected = this.peers.has(this) && this.peers.has(receiver);
    if (areConnected && receiver !== this && this.publishedFrame) {
      receiver.onFrame?.(this.publishedFrame);
    }
  }
}
