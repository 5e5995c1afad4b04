import { z } from 'zod';
import {
  CAPTURE_WINDOW_MS,
  MAX_HOP_COUNT,
  MAX_KEY_GENERATION,
  MAX_MEMBER_NUMBER,
} from '../limits';

export const roundOffsetSchema = z.int().min(0).max(CAPTURE_WINDOW_MS);

/** A check-in whose proof an admin's phone has verified. */
export const heardCheckInSchema = z.strictObject({
  memberNumber: z.int().min(1).max(MAX_MEMBER_NUMBER),
  generation: z.int().min(0).max(MAX_KEY_GENERATION),
  hopCount: z.int().min(1).max(MAX_HOP_COUNT),
  /** Milliseconds into the round at which the member's phone made it. */
  sentOffsetMs: roundOffsetSchema,
  /** Milliseconds into the round at which the admin's phone received it. */
  receivedOffsetMs: roundOffsetSchema,
  /** True if the receiving phone confirms it to the member; it is then never judged again. */
  isConfirmed: z.boolean(),
});

export type HeardCheckIn = z.infer<typeof heardCheckInSchema>;
