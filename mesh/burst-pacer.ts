import type { MeshContext } from './mesh-context';
import { getJitterFactor } from './random-range';
import { Timer } from './timer';

/** Paces the bursts of a frame that this phone originates. */
export class BurstPacer {
  private readonly context: MeshContext;
  private readonly getIntervalMs: () => number;
  private readonly timer: Timer;
  private isDue = false;

  constructor(context: MeshContext, getIntervalMs: () => number) {
    this.context = context;
    this.getIntervalMs = getIntervalMs;
    this.timer = new Timer(context.clock);
  }

  scheduleBurst(delayMs: number): void {
    this.timer.schedule(() => {
      this.isDue = true;
      this.context.requestBurst();
    }, delayMs);
  }

  /** Returns true if a burst is due, and then schedules the next. */
  claimDueBurst(): boolean {
    if (!this.isDue) {
      return false;
    }
    this.isDue = false;
    const jitterFactor = getJitterFactor(this.context.getRandomInRange);
    this.scheduleBurst(this.getIntervalMs() * jitterFactor);
    return true;
  }

  stop(): void {
    this.isDue = false;
    this.timer.cancel();
  }
}
