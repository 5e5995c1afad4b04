import type { Clock } from '../src/device/clock';
import type { MeshCheckIn, MeshStop } from '../src/device/mesh-transport';
import {
  RELAY_ATTEMPT_COUNT,
  RELAY_BACKLOG_COUNT,
  RELAY_DELAY_MS,
  RELAY_QUEUE_CAPACITY,
  RELAY_RETRY_MS,
} from './constants';
import type { RandomRange } from './random-range';

/** A frame that travels toward the lead. */
export type UplinkFrame = MeshCheckIn | MeshStop;

export function incrementHopCount(frame: UplinkFrame): UplinkFrame {
  return { ...frame, hopCount: frame.hopCount + 1 };
}

interface Entry {
  /** The received copy with the lowest hop count. */
  frame: UplinkFrame;
  /** Lowest first: when any phone last relayed it, or a random negative number if none has. */
  priority: number;
  dueAt: number;
  remainingAttemptCount: number;
}

/** Frames waiting to be relayed. Keyed by proof, so a forgery cannot displace the real check-in. */
export class RelayQueue {
  private readonly clock: Clock;
  private readonly getRandomInRange: RandomRange;
  private readonly entries = new Map<string, Entry>();

  constructor(clock: Clock, getRandomInRange: RandomRange) {
    this.clock = clock;
    this.getRandomInRange = getRandomInRange;
  }

  hasBacklog(): boolean {
    return this.entries.size >= RELAY_BACKLOG_COUNT;
  }

  addFrame(frame: UplinkFrame): void {
    const entry = this.entries.get(frame.proof);
    if (!entry) {
      this.insertEntry(frame);
    } else if (frame.hopCount <= entry.frame.hopCount) {
      entry.frame = frame;
      entry.remainingAttemptCount = RELAY_ATTEMPT_COUNT;
    }
  }

  /** Moves a frame that another phone has just relayed to the back of the queue. */
  deferIfRelayed(frame: UplinkFrame): void {
    const entry = this.entries.get(frame.proof);
    if (entry && frame.hopCount > 1) {
      entry.priority = this.clock.getMonotonicTime();
    }
  }

  removeFrames(predicate: (frame: UplinkFrame) => boolean): void {
    for (const [proof, { frame }] of this.entries) {
      if (predicate(frame)) {
        this.entries.delete(proof);
      }
    }
  }

  /** Returns the least recently relayed frame, with its hop count raised. */
  takeNextFrame(): UplinkFrame | null {
    const now = this.clock.getMonotonicTime();
    const [entry] = [...this.entries.values()]
      .filter(({ dueAt }) => dueAt <= now)
      .sort((first, second) => first.priority - second.priority);
    if (!entry) {
      return null;
    }
    entry.priority = now;
    entry.dueAt = now + RELAY_RETRY_MS;
    entry.remainingAttemptCount -= 1;
    if (entry.remainingAttemptCount === 0) {
      this.entries.delete(entry.frame.proof);
    }
    return incrementHopCount(entry.frame);
  }

  private insertEntry(frame: UplinkFrame): void {
    const [oldestProof] = this.entries.keys();
    if (oldestProof && this.entries.size >= RELAY_QUEUE_CAPACITY) {
      this.entries.delete(oldestProof);
    }
    const now = this.clock.getMonotonicTime();
    this.entries.set(frame.proof, {
      frame,
      priority: frame.hopCount > 1 ? now : this.getRandomInRange(-1, 0),
      dueAt: now + RELAY_DELAY_MS,
      remainingAttemptCount: RELAY_ATTEMPT_COUNT,
    });
  }
}
