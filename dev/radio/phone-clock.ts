import type { CancelTimer, Clock } from '../../src/device/clock';

/** One phone's view of a shared timeline, with its own wall-clock error, boot and timers. */
export class PhoneClock implements Clock {
  private readonly timeline: Clock;
  private wallErrorMs: number;
  private bootCount = 0;
  private bootedAt = 0;
  private isSuspended = false;
  private readonly pendingTimers = new Set<CancelTimer>();
  private readonly overdueCallbacks = new Set<() => void>();

  constructor(timeline: Clock, wallErrorMs = 0) {
    this.timeline = timeline;
    this.wallErrorMs = wallErrorMs;
  }

  getWallTime(): number {
    return this.timeline.getWallTime() + this.wallErrorMs;
  }

  getMonotonicTime(): number {
    return this.timeline.getMonotonicTime() - this.bootedAt;
  }

  getBootId(): string {
    return `${this.timeline.getBootId()}-${this.bootCount}`;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const runCallback = () => {
      if (this.isSuspended) {
        this.overdueCallbacks.add(runCallback);
        return;
      }
      this.overdueCallbacks.delete(runCallback);
      this.pendingTimers.delete(cancelTimer);
      callback();
    };
    const cancelTimelineTimer = this.timeline.setTimer(runCallback, delayMs);
    const cancelTimer = () => {
      if (this.pendingTimers.delete(cancelTimer)) {
        this.overdueCallbacks.delete(runCallback);
        cancelTimelineTimer();
      }
    };
    this.pendingTimers.add(cancelTimer);
    return cancelTimer;
  }

  getPendingTimerCount(): number {
    return this.pendingTimers.size;
  }

  setWallError(wallErrorMs: number): void {
    this.wallErrorMs = wallErrorMs;
  }

  /** Timers that fall due while suspended run on resuming, as in a backgrounded app. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    if (!isSuspended) {
      this.overdueCallbacks.forEach(runCallback => runCallback());
    }
  }

  /** Drops every timer, as killing the app does. */
  cancelAllTimers(): void {
    this.pendingTimers.forEach(cancelTimer => cancelTimer());
  }

  /** Drops every timer, restarts monotonic time at 0 and changes the boot id. */
  reboot(): void {
    this.cancelAllTimers();
    this.bootCount += 1;
    this.bootedAt = this.timeline.getMonotonicTime();
  }
}
