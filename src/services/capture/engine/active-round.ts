import type { CancelTimer, Clock } from '../../../device/clock';
import type {
  MeshCall,
  MeshCheckIn,
  MeshMessage,
  MeshRole,
  MeshRound,
  MeshTransport,
} from '../../../device/mesh-transport';
import { CAPTURE_WINDOW_MS } from '../../../domain/limits';
import type { GroupKeys } from '../../../domain/mesh/keys';
import { RESULT_WINDOW_MS } from './engine-constants';
import type {
  RoundEngineOptions,
  RoundHost,
  RoundRef,
} from './round-engine-types';
import { verifyCheckIn } from './verify-check-in';

export interface ActiveRoundOptions extends RoundEngineOptions {
  call: MeshCall;
  keys: GroupKeys;
  /** The result window is over. */
  onFinished(round: RoundRef): void;
}

/** What every role shares: the capture window, the result window and storing check-ins. */
export abstract class ActiveRound {
  readonly ref: RoundRef;
  protected readonly transport: MeshTransport;
  protected readonly host: RoundHost;
  protected readonly call: MeshCall;
  protected readonly meshRound: MeshRound;
  protected readonly storedMemberNumbers = new Set<number>();
  protected keys: GroupKeys;
  private readonly clock: Clock;
  private readonly onFinished: (round: RoundRef) => void;
  private readonly startedAt: number;
  private durationMs: number | null = null;
  private cancelTimer: CancelTimer;

  constructor(options: ActiveRoundOptions, role: MeshRole) {
    const { transport, clock, call } = options;
    this.ref = { groupId: call.groupId, roundId: call.roundId };
    this.transport = transport;
    this.host = options.host;
    this.call = call;
    this.keys = options.keys;
    this.clock = clock;
    this.onFinished = options.onFinished;
    this.startedAt = clock.getMonotonicTime() - call.elapsedMs;
    this.meshRound = transport.openRound(call, role);
    this.cancelTimer = clock.setTimer(
      () => this.closeRound(),
      Math.max(0, CAPTURE_WINDOW_MS - call.elapsedMs),
    );
  }

  abstract setKeys(keys: GroupKeys): void;
  /** The user has tapped "End now". */
  abstract requestEnd(): void;
  /** Safe to repeat. */
  abstract closeRound(): void;
  protected abstract handleMessage(message: MeshMessage): void;

  isClosed(): boolean {
    return this.durationMs !== null;
  }

  receiveMessage(message: MeshMessage): void {
    this.closeIfOverdue();
    this.handleMessage(message);
  }

  /** The deadline timer fires late after the app has been in the background. */
  closeIfOverdue(): void {
    if (!this.isClosed() && this.getElapsedMs() >= CAPTURE_WINDOW_MS) {
      this.closeRound();
    }
  }

  dispose(): void {
    this.cancelTimer();
    this.meshRound.dispose();
  }

  protected getElapsedMs(): number {
    return Math.round(this.clock.getMonotonicTime() - this.startedAt);
  }

  /** Starts the result window, once, and returns the duration of the capture. */
  protected closeCapture(): number {
    if (this.durationMs === null) {
      this.durationMs = Math.min(this.getElapsedMs(), CAPTURE_WINDOW_MS);
      this.meshRound.closeCapture();
      this.cancelTimer();
      this.cancelTimer = this.clock.setTimer(
        () => this.onFinished(this.ref),
        this.getRemainingResultMs(this.durationMs),
      );
    }
    return this.durationMs;
  }

  protected getRemainingResultMs(durationMs: number): number {
    return Math.max(0, durationMs + RESULT_WINDOW_MS - this.getElapsedMs());
  }

  /** Verifies and stores a check-in and only then, if `isConfirmed`, confirms it. */
  protected acceptCheckIn(checkIn: MeshCheckIn, isConfirmed: boolean): void {
    const { memberNumber, generation, hopCount, roundId, timestamp } = checkIn;
    if (this.storedMemberNumbers.has(memberNumber) || !this.isValid(checkIn)) {
      return;
    }
    const receivedOffsetMs = Math.min(this.getElapsedMs(), CAPTURE_WINDOW_MS);
    const sentOffsetMs =
      roundId === null
        ? receivedOffsetMs
        : Math.min(timestamp * 1000, receivedOffsetMs);
    try {
      this.host.storeCheckIn(this.ref, {
        memberNumber,
        generation,
        hopCount,
        sentOffsetMs,
        receivedOffsetMs,
        isConfirmed,
      });
    } catch {
      // The member stays unconfirmed and repeats the check-in, which retries the write.
      return;
    }
    this.storedMemberNumbers.add(memberNumber);
    if (isConfirmed) {
      this.meshRound.confirmMembers([memberNumber]);
    }
  }

  private isValid(checkIn: MeshCheckIn): boolean {
    return verifyCheckIn(checkIn, {
      roster: this.host.getRoster(this.ref.groupId),
      adminSecrets: this.keys.adminSecrets,
      roundSecret: this.call.roundSecret,
      serverTime: this.host.getServerTime(),
    });
  }
}
