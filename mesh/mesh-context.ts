import type { Clock } from '../src/device/clock';
import type { Radio } from './radio';
import type { RandomRange } from './random-range';
import type { Scanner } from './scanner';

/** What the parts of one phone's transport share. */
export interface MeshContext {
  clock: Clock;
  radio: Pick<Radio, 'platform' | 'getState'>;
  scanner: Scanner;
  getRandomInRange: RandomRange;
  /** Tells the advertiser that a frame may be ready to send. */
  requestBurst(): void;
}
