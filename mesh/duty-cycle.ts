import { MAX_MEMBERS_PER_GROUP } from '../src/domain/limits';
import {
  CONFIRMED_LISTENER_COUNT,
  DUTY_TERM_MS,
  LISTEN_WINDOW_MS,
  LOW_TRAFFIC_DUTY_WEIGHT,
  LOW_TRAFFIC_SENDER_COUNT,
  MAX_LISTEN_GAP_MS,
  MIN_CONFIRMED_GAP_MS,
  NEARBY_RELAY_RSSI_DBM,
  RANDOM_DUTY_WEIGHT,
  UNCONFIRMED_LISTENER_COUNT,
} from './constants';
import type { Downlink } from './downlink';
import type { Frame } from './frame';
import type { MeshContext } from './mesh-context';
import { getJitterFactor } from './random-range';
import { Timer } from './timer';
import type { Uplink } from './uplink';

/** The gap between windows at which `listenerCount` of `phoneCount` phones listen at once. */
function computeGapMs(phoneCount: number, listenerCount: number): number {
  const gapMs = LISTEN_WINDOW_MS * (phoneCount / listenerCount - 1);
  return Math.min(gapMs, MAX_LISTEN_GAP_MS);
}

/**
 * An attendee's listening windows and relay duty. After each window or term,
 * the phone takes a term of duty if it is a bottleneck, if it heard no relay
 * nearby, or at random. Otherwise it stops scanning until its next window.
 */
export class DutyCycle {
  private readonly context: MeshContext;
  private readonly downlink: Downlink;
  private readonly uplink: Uplink;
  private readonly timer: Timer;
  private isInTerm = false;
  private nearbyRelayHeardAt = -Infinity;
  // What this phone has heard directly during the current window or term.
  private hasHeardLead = false;
  private readonly senderNumbers = new Set<number>();

  constructor(context: MeshContext, downlink: Downlink, uplink: Uplink) {
    this.context = context;
    this.downlink = downlink;
    this.uplink = uplink;
    this.timer = new Timer(context.clock);
  }

  /** A whole room hears the call at once, so the first window has a random phase. */
  start(): void {
    if (this.isRandomlySelected()) {
      this.startTerm();
    } else {
      const { getRandomInRange } = this.context;
      this.startGap(getRandomInRange(0, this.getHighTrafficGapMs()));
    }
  }

  stop(): void {
    this.timer.cancel();
    this.context.scanner.releaseScan(this);
  }

  isOnDuty(): boolean {
    return this.isInTerm;
  }

  recordReport(frame: Frame, rssi: number | null): void {
    if (frame.hopCount > 1) {
      if (rssi !== null && rssi >= NEARBY_RELAY_RSSI_DBM) {
        this.nearbyRelayHeardAt = this.context.clock.getMonotonicTime();
      }
    } else if (frame.kind === 'checkIn') {
      if (this.senderNumbers.size < MAX_MEMBERS_PER_GROUP) {
        this.senderNumbers.add(frame.memberNumber);
      }
    } else if (frame.kind !== 'stop') {
      this.hasHeardLead = true;
    }
  }

  private startNextStep(): void {
    const { radio, getRandomInRange } = this.context;
    if (this.hasLowTraffic()) {
      this.uplink.repeatOwnFrameSoon();
    }
    const isSelected =
      this.isBottleneck() ||
      this.isNeededForCoverage() ||
      this.isRandomlySelected();
    if (isSelected && radio.getState().canAdvertise) {
      this.startTerm();
    } else {
      const meanGapMs = this.uplink.getOwnFrame()
        ? this.getUnconfirmedGapMs()
        : this.getConfirmedGapMs();
      this.startGap(meanGapMs * getJitterFactor(getRandomInRange));
    }
  }

  /** The fast phase is excluded, because every relay has a backlog then. */
  private isBottleneck(): boolean {
    return (
      this.isInTerm &&
      this.hasHeardLead &&
      this.uplink.relayQueue.hasBacklog() &&
      !this.downlink.isInFastPhase()
    );
  }

  /** High traffic means that many phones are deciding at once, so each is less likely to be needed. */
  private isNeededForCoverage(): boolean {
    const { clock, getRandomInRange } = this.context;
    return (
      clock.getMonotonicTime() - this.nearbyRelayHeardAt > LISTEN_WINDOW_MS &&
      getRandomInRange(0, this.senderNumbers.size) < LOW_TRAFFIC_SENDER_COUNT
    );
  }

  /** A covered phone may still be the only link to someone, so every phone gets turns. */
  private isRandomlySelected(): boolean {
    const { radio, getRandomInRange } = this.context;
    const confirmedCount = this.downlink.getConfirmedCount();
    const chance =
      this.hasLowTraffic() && confirmedCount > 0
        ? LOW_TRAFFIC_DUTY_WEIGHT / confirmedCount
        : RANDOM_DUTY_WEIGHT[radio.platform] / this.downlink.getGroupSize();
    return getRandomInRange(0, 1) < chance;
  }

  /** If true, the pending members are absent or far away, and pacing by their number only adds delay. */
  private hasLowTraffic(): boolean {
    return this.senderNumbers.size < LOW_TRAFFIC_SENDER_COUNT;
  }

  private startTerm(): void {
    this.isInTerm = true;
    const jitterFactor = getJitterFactor(this.context.getRandomInRange);
    this.startScan(DUTY_TERM_MS * jitterFactor);
    this.context.requestBurst();
  }

  private startGap(gapMs: number): void {
    this.isInTerm = false;
    if (gapMs <= 0) {
      this.startScan(LISTEN_WINDOW_MS);
      return;
    }
    this.context.scanner.releaseScan(this);
    this.timer.schedule(() => this.startScan(LISTEN_WINDOW_MS), gapMs);
  }

  private startScan(durationMs: number): void {
    this.hasHeardLead = false;
    this.senderNumbers.clear();
    this.context.scanner.acquireScan(this, () =>
      this.timer.schedule(() => this.startNextStep(), durationMs),
    );
  }

  private getUnconfirmedGapMs(): number {
    return this.hasLowTraffic() ? 0 : this.getHighTrafficGapMs();
  }

  /** A scanning iPhone uses up scan responses that an Android lead and its bridges need. */
  private getHighTrafficGapMs(): number {
    const { downlink, context } = this;
    return downlink.isLeadAndroid() && context.radio.platform === 'ios'
      ? computeGapMs(downlink.getPendingCount(), UNCONFIRMED_LISTENER_COUNT)
      : 0;
  }

  private getConfirmedGapMs(): number {
    const { downlink, context } = this;
    const isBridge =
      downlink.isLeadAndroid() && context.radio.platform === 'android';
    if (isBridge && downlink.isInFastPhase()) {
      return 0;
    }
    const groupSize = downlink.getGroupSize();
    const gapMs = computeGapMs(groupSize, CONFIRMED_LISTENER_COUNT);
    return Math.max(gapMs, MIN_CONFIRMED_GAP_MS);
  }
}
