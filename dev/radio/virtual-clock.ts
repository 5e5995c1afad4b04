import type { CancelTimer, Clock } from '../../src/device/clock';

const DEFAULT_WALL_TIME = Date.UTC(2027, 0, 11, 9);

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock whose time moves only in `advance`. Timers with equal due times run in creation order. */
export class VirtualClock implements Clock {
  private now = 0;
  /** Sorted by descending due time, so the next timer is the last element. */
  private readonly timers: Timer[] = [];
  private readonly initialWallTime: number;

  constructor(initialWallTime = DEFAULT_WALL_TIME) {
    this.initialWallTime = initialWallTime;
  }

  getWallTime(): number {
    return this.initialWallTime + Math.floor(this.now);
  }

  getMonotonicTime(): number {
    return this.now;
  }

  getBootId(): string {
    return 'virtual';
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueAt: this.now + Math.max(0, delayMs), callback };
    this.timers.splice(this.findFirstIndexDueBy(timer.dueAt), 0, timer);
    return () => {
      const fromIndex = this.findFirstIndexDueBy(timer.dueAt);
      const index = this.timers.indexOf(timer, fromIndex);
      if (index >= 0) {
        this.timers.splice(index, 1);
      }
    };
  }

  /** Moves time forward by `durationMs` and runs each timer that falls due, at its due time. */
  advance(durationMs: number): void {
    const endAt = this.now + durationMs;
    let timer = this.timers.at(-1);
    while (timer && timer.dueAt <= endAt) {
      this.timers.pop();
      this.now = timer.dueAt;
      timer.callback();
      timer = this.timers.at(-1);
    }
    this.now = endAt;
  }

  getPendingTimerCount(): number {
    return this.timers.length;
  }

  private findFirstIndexDueBy(time: number): number {
    let low = 0;
    let high = this.timers.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.timers[middle]!.dueAt > time) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
