import type { AccountContext } from '../context';
import { createStoredValue } from '../storage/stored-value';

/** Longer than a round, and than the time for which a beacon's check-in is accepted. */
const CLAIM_LIFETIME_MS = 10 * 60 * 1000;

interface Claim {
  subjectId: string;
  userId: string;
  steadyClaimedAt: number;
}

/**
 * Lets one install answer for one account only. The subject is a round, or a group for a
 * phone that cannot hear rounds. Claims belong to the install, so they outlast a sign-out.
 */
export function claimAnswer(
  { clock, device, userId }: AccountContext,
  subjectId: string,
): boolean {
  const stored = createStoredValue<Claim[]>(device.storage, 'claims');
  const steadyTime = clock.getSteadyTime();
  const claims = (stored.read() ?? []).filter(
    claim => steadyTime - claim.steadyClaimedAt < CLAIM_LIFETIME_MS,
  );
  const isTaken = claims.some(
    claim => claim.subjectId === subjectId && claim.userId !== userId,
  );
  if (!isTaken) {
    stored.tryWrite([
      ...claims,
      { subjectId, userId, steadyClaimedAt: steadyTime },
    ]);
  }
  return !isTaken;
}
