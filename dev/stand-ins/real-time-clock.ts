import { VirtualClock } from '../radio/virtual-clock';

const TICK_INTERVAL_MS = 5;

/**
 * A virtual clock that follows real time; `advance` skips ahead of it. Each timer runs at
 * its exact virtual due time, so a busy machine does not distort the simulated radio.
 */
export class RealTimeClock extends VirtualClock {
  private lastTickAt = performance.now();
  private readonly interval = setInterval(
    () => this.handleTick(),
    TICK_INTERVAL_MS,
  );
  /** While true, time moves only in `advance`. */
  isPaused = false;

  constructor() {
    super(Date.now());
  }

  /** Releases the interval, which would keep a Node process alive. */
  dispose(): void {
    clearInterval(this.interval);
  }

  private handleTick(): void {
    const elapsedMs = performance.now() - this.lastTickAt;
    this.lastTickAt += elapsedMs;
    if (!this.isPaused) {
      this.advance(elapsedMs);
    }
  }
}
