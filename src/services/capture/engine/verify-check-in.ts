import type { MeshCheckIn } from '../../../device/mesh-transport';
import { MAX_MEMBER_NUMBER } from '../../../domain/limits';
import { deriveMemberKey, type VersionedKey } from '../../../domain/mesh/keys';
import {
  computeBeaconProof,
  computeCheckInProof,
} from '../../../domain/mesh/proofs';
import { resolveBeaconMinute } from './beacon';
import type { Roster } from './round-engine-types';

export interface VerificationContext {
  roster: Roster;
  adminSecrets: readonly VersionedKey[];
  roundSecret: string;
  serverTime: number;
}

function isEligible(checkIn: MeshCheckIn, roster: Roster): boolean {
  const { memberNumber, generation, roundId } = checkIn;
  if (memberNumber < 1 || memberNumber > MAX_MEMBER_NUMBER) {
    return false;
  }
  const entry = roster.get(memberNumber);
  if (!entry || generation > entry.generation) {
    // The server issued this key after the roster was last synced.
    return true;
  }
  const isBeacon = roundId === null;
  return (
    generation === entry.generation &&
    entry.isAttendee &&
    !(isBeacon && entry.canScan)
  );
}

function computeExpectedProof(
  { roundId, timestamp }: MeshCheckIn,
  memberKey: string,
  { roundSecret, serverTime }: VerificationContext,
): string | null {
  if (roundId !== null) {
    return computeCheckInProof(memberKey, roundSecret, timestamp);
  }
  const minute = resolveBeaconMinute(timestamp, serverTime);
  return minute === null ? null : computeBeaconProof(memberKey, minute);
}

/** Tries each retained secret, because the member's keys may be older than the admin's. */
export function verifyCheckIn(
  checkIn: MeshCheckIn,
  context: VerificationContext,
): boolean {
  const { memberNumber, generation, proof } = checkIn;
  return (
    isEligible(checkIn, context.roster) &&
    context.adminSecrets.some(({ key }) => {
      const memberKey = deriveMemberKey(key, memberNumber, generation);
      return proof === computeExpectedProof(checkIn, memberKey, context);
    })
  );
}
