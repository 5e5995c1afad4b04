import type { IssuedCommand } from './command';

/** A smaller difference may be a slow request rather than a wrong clock. */
const CLOCK_SKEW_TOLERANCE_MS = 60_000;

export interface CommandContext {
  commandId: string;
  actorId: string;
  /** False when a phone applies the command ahead of the server. */
  isAuthoritative: boolean;
  now: number;
  /** When the user acted, in server time. */
  issuedAt: number;
  /** Converts a time in the command to server time, never later than `now`. */
  correctTime(time: number): number;
}

/**
 * `sentAt` is the uploader's clock at the moment of sending, `now` the server's. It is null
 * if that clock was calibrated, so that a delayed request is not taken for a wrong clock.
 */
export function createServerContext(
  issued: IssuedCommand,
  actorId: string,
  sentAt: number | null,
  now: number,
): CommandContext {
  const differenceMs = now - (sentAt ?? now);
  const skewMs =
    Math.abs(differenceMs) > CLOCK_SKEW_TOLERANCE_MS ? differenceMs : 0;
  const correctTime = (time: number) => Math.min(time + skewMs, now);
  return {
    commandId: issued.id,
    actorId,
    isAuthoritative: true,
    now,
    issuedAt: correctTime(issued.issuedAt),
    correctTime,
  };
}

export function createLocalContext(
  issued: IssuedCommand,
  actorId: string,
): CommandContext {
  return {
    commandId: issued.id,
    actorId,
    isAuthoritative: false,
    now: issued.issuedAt,
    issuedAt: issued.issuedAt,
    correctTime: time => time,
  };
}
