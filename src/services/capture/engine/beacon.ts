import type { MeshCheckIn } from '../../../device/mesh-transport';
import type { GroupKeys } from '../../../domain/mesh/keys';
import { computeBeaconProof } from '../../../domain/mesh/proofs';
import { BEACON_TOLERANCE_MINUTES } from './engine-constants';

const MS_PER_MINUTE = 60_000;
const TIMESTAMP_MODULUS = 256;

function getEpochMinute(serverTime: number): number {
  return Math.floor(serverTime / MS_PER_MINUTE);
}

export function createBeacon(
  { groupId, memberNumber, generation }: GroupKeys,
  memberKey: string,
  serverTime: number,
): MeshCheckIn {
  const epochMinute = getEpochMinute(serverTime);
  return {
    kind: 'checkIn',
    groupId,
    roundId: null,
    hopCount: 1,
    memberNumber,
    generation,
    timestamp: epochMinute % TIMESTAMP_MODULUS,
    proof: computeBeaconProof(memberKey, epochMinute),
  };
}

/** Returns the epoch minute that `timestamp` names, or null if it is outside the tolerance. */
export function resolveBeaconMinute(
  timestamp: number,
  serverTime: number,
): number | null {
  const latestMinute = getEpochMinute(serverTime) + BEACON_TOLERANCE_MINUTES;
  const minutesBefore = (latestMinute - timestamp) % TIMESTAMP_MODULUS;
  return minutesBefore <= 2 * BEACON_TOLERANCE_MINUTES
    ? latestMinute - minutesBefore
    : null;
}
