import {
  CONFIRMED_LISTENER_COUNT,
  DUTY_TERM_MS,
  LISTEN_WINDOW_MS,
  LOW_TRAFFIC_REPORT_COUNT,
  MAX_LISTEN_GAP_MS,
  MIN_CONFIRMED_GAP_MS,
  NEARBY_RELAY_RSSI_DBM,
  RANDOM_RELAY_COUNT,
  UNCONFIRMED_LISTENER_COUNT,
} from './constants';
import type { Frame } from './frame';
import type { MeshContext } from './mesh-context';
import { getJitterFactor } from './random-range';
import { Timer } from './timer';

export interface DutyInputs {
  getGroupSize(): number;
  getPendingCount(): number;
  isAwaitingConfirmation(): boolean;
}

/** The gap between windows at which `listenerCount` of `phoneCount` phones listen at once. */
function computeGapMs(phoneCount: number, listenerCount: number): number {
  const gapMs = LISTEN_WINDOW_MS * (phoneCount / listenerCount - 1);
  return Math.min(gapMs, MAX_LISTEN_GAP_MS);
}

/**
 * An attendee's listening windows and relay duty. After each window or term,
 * the phone takes a term of duty if it heard no relay nearby, or at random;
 * otherwise it stops scanning until its next window.
 */
export class DutyCycle {
  private readonly context: MeshContext;
  private readonly inputs: DutyInputs;
  private readonly timer: Timer;
  private isInTerm = false;
  private nearbyRelayHeardAt = -Infinity;
  private checkInReportCount = 0;

  constructor(context: MeshContext, inputs: DutyInputs) {
    this.context = context;
    this.inputs = inputs;
    this.timer = new Timer(context.clock);
  }

  /** A whole room hears the call at once, so the first window has a random phase. */
  start(): void {
    if (this.isRandomlySelected()) {
      this.startTerm();
    } else {
      const { getRandomInRange } = this.context;
      this.startGap(getRandomInRange(0, this.getUnconfirmedGapMs()));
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
    if (frame.hopCount === 1) {
      this.checkInReportCount += frame.kind === 'checkIn' ? 1 : 0;
    } else if (rssi !== null && rssi >= NEARBY_RELAY_RSSI_DBM) {
      this.nearbyRelayHeardAt = this.context.clock.getMonotonicTime();
    }
  }

  private startNextPhase(): void {
    const { clock, radio, getRandomInRange } = this.context;
    const isCovered =
      clock.getMonotonicTime() - this.nearbyRelayHeardAt <= LISTEN_WINDOW_MS;
    const { canAdvertise } = radio.getState();
    if (canAdvertise && (!isCovered || this.isRandomlySelected())) {
      this.startTerm();
    } else {
      this.startGap(this.getMeanGapMs() * getJitterFactor(getRandomInRange));
    }
  }

  private isRandomlySelected(): boolean {
    const groupSize = this.inputs.getGroupSize();
    return this.context.getRandomInRange(0, groupSize) < RANDOM_RELAY_COUNT;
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
    this.checkInReportCount = 0;
    this.context.scanner.acquireScan(this, () =>
      this.timer.schedule(() => this.startNextPhase(), durationMs),
    );
  }

  private getMeanGapMs(): number {
    if (!this.inputs.isAwaitingConfirmation()) {
      const groupSize = this.inputs.getGroupSize();
      const gapMs = computeGapMs(groupSize, CONFIRMED_LISTENER_COUNT);
      return Math.max(gapMs, MIN_CONFIRMED_GAP_MS);
    }
    // Low traffic means that most pending members are absent, so few phones compete to scan.
    return this.checkInReportCount < LOW_TRAFFIC_REPORT_COUNT
      ? 0
      : this.getUnconfirmedGapMs();
  }

  private getUnconfirmedGapMs(): number {
    const pendingCount = this.inputs.getPendingCount();
    return computeGapMs(pendingCount, UNCONFIRMED_LISTENER_COUNT);
  }
}
