import {
  FAST_BURST_MS,
  MAX_STEADY_BURST_MS,
  MIN_STEADY_BURST_MS,
  RESULT_BURST_PERIOD,
} from './constants';
import type { Frame } from './frame';
import type { MeshContext } from './mesh-context';

/** One frame, advertised for `durationMs`. */
export interface Burst {
  frame: Frame;
  durationMs: number;
}

/** A round or a beacon. */
export interface BurstSource {
  isCapturing(): boolean;
  takeBurst(): Burst | null;
}

export function createFastBurst(frame: Frame, { radio }: MeshContext): Burst {
  const { ownCheckIn, other } = FAST_BURST_MS[radio.platform];
  const isOwnCheckIn = frame.kind === 'checkIn' && frame.hopCount === 1;
  return { frame, durationMs: isOwnCheckIn ? ownCheckIn : other };
}

export function createSteadyBurst(
  frame: Frame,
  { getRandomInRange }: MeshContext,
): Burst {
  const durationMs = getRandomInRange(MIN_STEADY_BURST_MS, MAX_STEADY_BURST_MS);
  return { frame, durationMs };
}

/** Serves a phone's sources round-robin, with most bursts going to open captures. */
export class BurstScheduler {
  /** In order of insertion, so least recently served first. */
  readonly sources = new Set<BurstSource>();
  private burstCount = 0;

  takeBurst(): Burst | null {
    const prefersCapture = this.burstCount % RESULT_BURST_PERIOD !== 0;
    const preferredSources = [...this.sources].filter(
      source => source.isCapturing() === prefersCapture,
    );
    for (const source of new Set([...preferredSources, ...this.sources])) {
      const burst = source.takeBurst();
      if (burst) {
        this.burstCount += 1;
        this.sources.delete(source);
        this.sources.add(source);
        return burst;
      }
    }
    return null;
  }
}
