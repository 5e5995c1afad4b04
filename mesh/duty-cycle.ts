import {
  CONFIRMED_LISTENER_COUNT,
  DUTY_TERM_MS,
  LISTEN_WINDOW_MS,
  MAX_LISTEN_GAP_MS,
  MIN_CONFIRMED_GAP_MS,
  NEARBY_RELAY_RSSI_DBM,
  RANDOM_RELAY_COUNT,
  UNCONFIRMED_LISTENER_COUNT,
} from './constants';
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
      this.startGap(this.context.getRandomInRange(0, 1));
    }
  }

  stop(): void {
    this.timer.cancel();
    this.context.scanner.releaseScan(this);
  }

  isOnDuty(): boolean {
    return this.isInTerm;
  }

  recordRelayHeard(rssi: number | null): void {
    if (rssi !== null && rssi >= NEARBY_RELAY_RSSI_DBM) {
      this.nearbyRelayHeardAt = this.context.clock.getMonotonicTime();
    }
  }

  private chooseNextPhase(): void {
    const { clock, radio, getRandomInRange } = this.context;
    const silenceMs = clock.getMonotonicTime() - this.nearbyRelayHeardAt;
    const isNeeded = silenceMs > LISTEN_WINDOW_MS || this.isRandomlySelected();
    if (isNeeded && radio.getState().canAdvertise) {
      this.startTerm();
    } else {
      this.startGap(getJitterFactor(getRandomInRange));
    }
  }

  private isRandomlySelected(): boolean {
    const groupSize = this.inputs.getGroupSize();
    return this.context.getRandomInRange(0, groupSize) < RANDOM_RELAY_COUNT;
  }

  private startTerm(): void {
    this.isInTerm = true;
    this.scanFor(DUTY_TERM_MS * getJitterFactor(this.context.getRandomInRange));
    this.context.requestBurst();
  }

  private startGap(gapFactor: number): void {
    this.isInTerm = false;
    const gapMs = this.getMeanGapMs() * gapFactor;
    if (gapMs <= 0) {
      this.scanFor(LISTEN_WINDOW_MS);
      return;
    }
    this.context.scanner.releaseScan(this);
    this.timer.schedule(() => this.scanFor(LISTEN_WINDOW_MS), gapMs);
  }

  private getMeanGapMs(): number {
    const { inputs } = this;
    if (inputs.isAwaitingConfirmation()) {
      return computeGapMs(inputs.getPendingCount(), UNCONFIRMED_LISTENER_COUNT);
    }
    const gapMs = computeGapMs(inputs.getGroupSize(), CONFIRMED_LISTENER_COUNT);
    return Math.max(gapMs, MIN_CONFIRMED_GAP_MS);
  }

  private scanFor(durationMs: number): void {
    this.context.scanner.acquireScan(this, () =>
      this.timer.schedule(() => this.chooseNextPhase(), durationMs),
    );
  }
}
