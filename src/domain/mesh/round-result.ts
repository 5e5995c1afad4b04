import type { Mark } from '../attendance/mark';

/** What the lead announces by radio when a round closes. */
export interface RoundResult {
  sessionId: string;
  roundId: string;
  /** Epoch milliseconds in the lead's estimate of server time. */
  startedAt: number;
  durationMs: number;
  leadNumber: number;
  /** Indexed by member number minus one. Members past the end are unknown to the lead. */
  marks: readonly Mark[];
}
