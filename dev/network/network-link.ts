import type { EmulatorAddress } from '../../src/device/firebase-settings';

/**
 * `offline`: open connections are reset, and so is each new one.
 * `stalled`: connections open but pass no data until the link is online again.
 */
export type LinkMode = 'online' | 'offline' | 'stalled';

/** One phone's route to the emulators. */
export interface NetworkLink {
  readonly address: EmulatorAddress;
  setMode(mode: LinkMode): Promise<void>;
  /**
   * Lets the next callable request that contains `requestText` (a callable's name or a
   * command's type; '' matches any) reach the server, and drops its reply.
   */
  dropNextReply(requestText: string): Promise<void>;
  getDroppedReplyCount(): Promise<number>;
  close(): Promise<void>;
}
